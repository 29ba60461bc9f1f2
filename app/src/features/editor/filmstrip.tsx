import type { SourceFacts, Stretch } from '@svs/edit';
import { StyleSheet } from 'react-native';

import { ClipThumbnail } from '@/features/media';

import { wholeNumbers } from './timeline/scale';

const FRAME_PT = 44;

interface FilmstripProps {
  uri: string;
  facts: SourceFacts | undefined;
  /** The source time at the strip's left edge. */
  originMs: number;
  /** The source times to draw. */
  drawn: Stretch;
  ptPerSourceMs: number;
}

/** Frames of a file, to scale. They are fixed to the footage, so a trim uncovers or hides them. */
export function Filmstrip({ uri, facts, originMs, drawn, ptPerSourceMs }: FilmstripProps) {
  const frameMs = FRAME_PT / ptPerSourceMs;
  // Powers of two let nearby zoom levels share their frames, so a pinch decodes few new ones.
  const gridMs = 2 ** Math.floor(Math.log2(frameMs));
  const lastMs = Math.max(0, (facts?.durationMs ?? 0) - gridMs / 2);
  return wholeNumbers(
    Math.floor(drawn.startMs / frameMs),
    Math.ceil(drawn.endMs / frameMs) - 1,
  ).map((frame) => (
    <ClipThumbnail
      key={frame}
      uri={uri}
      kind={facts?.kind}
      atMs={Math.min(Math.round((frame * frameMs) / gridMs), Math.floor(lastMs / gridMs)) * gridMs}
      style={[styles.frame, { left: (frame * frameMs - originMs) * ptPerSourceMs }]}
    />
  ));
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, bottom: 0, width: FRAME_PT, pointerEvents: 'none' },
});
