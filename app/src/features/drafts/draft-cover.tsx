import { segmentIndexAtFrame, nearestFrame, segmentSpans, sourceTimeMs } from '@svs/edit';
import { StyleSheet, View } from 'react-native';

import { DARK, RADIUS } from '@/constants/design-tokens';
import { ClipThumbnail } from '@/features/media';

import type { Draft } from './draft-format';

/** The footage at the draft's cover moment. It is unedited, so that a list never waits for Skia. */
export function DraftCover({ draft }: { draft: Draft | undefined }) {
  const spans = draft ? segmentSpans(draft.edit) : [];
  const index = segmentIndexAtFrame(spans, nearestFrame(draft?.details.coverMs ?? 0));
  const [segment, span] = [draft?.edit.segments[index], spans[index]];
  if (!draft || !segment || !span) return <View style={styles.cover} />;
  return (
    <ClipThumbnail
      uri={segment.uri}
      kind={draft.sources[segment.uri]?.kind}
      atMs={Math.round(Math.min(segment.endMs, sourceTimeMs(segment, span, draft.details.coverMs)))}
      style={styles.cover}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: 44, height: 60, borderRadius: RADIUS.thumbnail, backgroundColor: DARK.raised },
});
