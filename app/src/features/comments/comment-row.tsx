import type { VideoComment } from '@svs/api';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import Trash from 'lucide-react-native/icons/trash';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { Tappable } from '@/components/tappable';
import { SPACE, TOUCH_TARGET_PT } from '@/constants/design-tokens';
import { Avatar } from '@/features/social/pictures';
import { atHandle, shortCount, timeAgo } from '@/features/social/wording';
import { usePalette } from '@/hooks/use-palette';

import { useCommentLike } from './comment-queries';

interface CommentRowProps {
  comment: VideoComment;
  own: boolean;
  onAuthor: () => void;
  /** Delete for an own comment, and Report for any other. */
  onAct: () => void;
}

export function CommentRow({ comment, own, onAuthor, onAct }: CommentRowProps) {
  const palette = usePalette();
  const { liked, likeCount, toggle } = useCommentLike(comment);
  const author = atHandle(comment.author);
  return (
    <View style={styles.row}>
      <Tappable role="link" aria-label={author} style={styles.target} onPress={onAuthor}>
        <Avatar user={comment.author} size={36} />
      </Tappable>
      <Pressable
        tabIndex={-1}
        style={styles.words}
        onLongPress={onAct}
        // A browser would take the lifting finger for a tap on the sheet that has just opened.
        onTouchEnd={(touch) => touch.cancelable && touch.preventDefault()}>
        <View style={styles.byline}>
          <AppText variant="note" tone="muted" numberOfLines={1} style={styles.author}>
            {author}
          </AppText>
          <AppText variant="note" tone="muted">
            {timeAgo(comment.createdAt)}
          </AppText>
        </View>
        <AppText variant="detail" selectable={false}>
          {comment.text}
        </AppText>
      </Pressable>
      <Tappable
        aria-label={`${liked ? 'Unlike' : 'Like'} comment, ${likeCount}`}
        style={styles.target}
        onPress={toggle}>
        <Heart
          size={18}
          color={liked ? palette.accent : palette.muted}
          fill={liked ? palette.accent : 'none'}
        />
        {likeCount > 0 && (
          <AppText variant="tiny" tone="muted">
            {shortCount(likeCount)}
          </AppText>
        )}
      </Tappable>
      <IconButton
        icon={own ? Trash : Flag}
        label={own ? 'Delete comment' : 'Report comment'}
        size={34}
        iconColor={palette.muted}
        onPress={onAct}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', padding: SPACE.sm, paddingLeft: 12 },
  target: {
    width: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.hair,
  },
  words: { flex: 1, minHeight: TOUCH_TARGET_PT, gap: SPACE.hair, paddingLeft: SPACE.sm },
  byline: { flexDirection: 'row', gap: SPACE.sm },
  author: { flexShrink: 1, fontWeight: '600' },
});
