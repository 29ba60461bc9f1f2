import type { QueueItem } from '@svs/api';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Tappable } from '@/components/tappable';
import { RADIUS, SPACE } from '@/constants/design-tokens';
import { Avatar, ServerPicture } from '@/features/social/pictures';
import { atHandle } from '@/features/social/wording';
import { usePalette } from '@/hooks/use-palette';

import { reasonName } from './reason-chips';

const THUMBNAIL = { width: 56, height: 80 };

export const titleOf = ({ targetType, user }: QueueItem): string =>
  ({ video: 'Video by', comment: 'Comment by', user: 'Profile of' })[targetType] +
  ` ${atHandle(user)}`;

export const wordsOf = ({ video, comment, user }: QueueItem): string =>
  video?.caption ?? comment?.text ?? [user.displayName, user.bio].filter(Boolean).join('\n');

function standingOf({ video, moderationScore: score }: QueueItem): string | null {
  if (!video) return null;
  const state = { live: 'Still live', removed: 'Removed automatically' }[video.status as string];
  return `${state ?? 'Under review'} · ${score === null ? 'No score' : `Score ${score.toFixed(2)}`}`;
}

/** Why an item is in the queue: its reports by reason, most first, and its automated score. */
export function Evidence({ item }: { item: QueueItem }) {
  const counts = Object.entries(item.reasonCounts)
    .sort(([, a], [, b]) => b - a)
    .map(([reason, count]) => `${reasonName(reason)} ${count}`);
  const unreported = item.comment ? 'Has a word from the review list' : 'No reports';
  return (
    <View>
      <AppText variant="note" tone="warning" style={styles.reasons}>
        {counts.join(' · ') || unreported}
      </AppText>
      {item.video && (
        <AppText variant="note" tone="muted">
          {standingOf(item)}
        </AppText>
      )}
    </View>
  );
}

export function QueueCard({ item, onPress }: { item: QueueItem; onPress: () => void }) {
  const palette = usePalette();
  return (
    <Tappable style={[styles.card, { backgroundColor: palette.card }]} onPress={onPress}>
      {item.video ? (
        <View style={[styles.cover, { backgroundColor: palette.raised }]}>
          <ServerPicture url={item.video.coverUrl} />
        </View>
      ) : (
        <Avatar user={item.user} size={THUMBNAIL.width} />
      )}
      <View style={styles.words}>
        <AppText variant="label" numberOfLines={1}>
          {titleOf(item)}
        </AppText>
        {wordsOf(item) !== '' && (
          <AppText variant="detail" numberOfLines={2}>
            {wordsOf(item)}
          </AppText>
        )}
        <Evidence item={item} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: 12,
    borderRadius: RADIUS.card,
  },
  cover: { ...THUMBNAIL, overflow: 'hidden', borderRadius: RADIUS.thumbnail },
  words: { flex: 1, gap: SPACE.hair },
  reasons: { fontWeight: '600' },
});
