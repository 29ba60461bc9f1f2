import { captionParts, type Video, type VideoStatus } from '@svs/api';
import { router } from 'expo-router';
import Music from 'lucide-react-native/icons/music';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Tappable } from '@/components/tappable';
import { DARK, SPACE, TOUCH_TARGET_PT } from '@/constants/design-tokens';
import { openProfile } from '@/features/social/person-row';
import { Avatar } from '@/features/social/pictures';
import { StatusBadge } from '@/features/social/video-grid';
import { atHandle } from '@/features/social/wording';

import { overPicture } from './over-picture';

const FOLDED_LINES = 2;
const OPEN_LINES = 12;

const STATUS_NOTES: Partial<Record<VideoStatus, string>> = {
  underReview: 'Nobody else can watch it until a moderator has.',
  removed: 'It breaks the rules, so nobody else can watch it.',
};

function searchFor(q: string): void {
  const open = router.canDismiss() ? router.dismissTo : router.navigate;
  open({ pathname: '/discover', params: { q } });
}

function Caption({ text }: { text: string }) {
  const [open, setOpen] = useState(false);
  return (
    <AppText
      variant="detail"
      numberOfLines={open ? OPEN_LINES : FOLDED_LINES}
      style={overPicture}
      onPress={() => setOpen(!open)}>
      {captionParts(text).map((part, index) =>
        part.hashtag === undefined ? (
          part.text
        ) : (
          <Text key={index} role="link" style={styles.hashtag} onPress={() => searchFor(part.text)}>
            {part.text}
          </Text>
        ),
      )}
    </AppText>
  );
}

/** Who made a video, what they said about it, and its sound. */
export function VideoWords({ video }: { video: Video }) {
  const { creator, caption, sound, status } = video;
  return (
    <View style={styles.words}>
      {status in STATUS_NOTES && (
        <>
          <StatusBadge status={status} />
          <AppText variant="note" style={overPicture}>
            {STATUS_NOTES[status]}
          </AppText>
        </>
      )}
      <Tappable
        role="link"
        aria-label={atHandle(creator)}
        style={[styles.line, styles.creator]}
        onPress={() => openProfile(creator.id)}>
        <Avatar user={creator} size={32} />
        <AppText variant="strong" numberOfLines={1} style={styles.oneLine}>
          {atHandle(creator)}
        </AppText>
      </Tappable>
      {caption !== '' && <Caption key={video.id} text={caption} />}
      <View style={styles.line}>
        <Music size={14} color={DARK.text} />
        <AppText variant="note" numberOfLines={1} style={styles.oneLine}>
          {sound ? [sound.title, sound.artist].filter(Boolean).join(' · ') : 'Original sound'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: SPACE.xs, pointerEvents: 'box-none' },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  creator: { alignSelf: 'flex-start', maxWidth: '100%', minHeight: TOUCH_TARGET_PT },
  oneLine: { ...overPicture, flexShrink: 1 },
  hashtag: { fontWeight: '700' },
});
