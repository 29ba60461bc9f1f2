import type { CommentOrder, Video, VideoComment } from '@svs/api';
import { useInfiniteQuery } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useState } from 'react';

import { askFirst } from '@/components/ask-first';
import { Chip, ChipStrip } from '@/components/chip';
import { EmptyState } from '@/components/screen-states';
import { Sheet } from '@/components/sheet';
import { ReportSheet } from '@/features/moderation/report-sheet';
import { useOwnUser } from '@/features/session';
import { PagedList } from '@/features/social/paged-list';
import { openProfile } from '@/features/social/person-row';
import { countOf } from '@/utils/readouts';

import { CommentComposer } from './comment-composer';
import { commentsQuery, deleteComment, usePostComment } from './comment-queries';
import { CommentRow } from './comment-row';
import { useUnsentComment } from './unsent-comments';

interface CommentsSheetProps {
  video: Video;
  visible: boolean;
  onClose: () => void;
}

async function askToDelete(comment: VideoComment): Promise<void> {
  const question = { title: 'Delete your comment?', message: comment.text, agreeLabel: 'Delete' };
  if (await askFirst({ ...question, destructive: true })) await deleteComment(comment);
}

export function CommentsSheet({ video, visible, onClose }: CommentsSheetProps) {
  const userId = useOwnUser()?.id;
  const [sort, setSort] = useState<CommentOrder>('newest');
  const { text, setText, clearSent } = useUnsentComment(video.id, userId);
  const [report, setReport] = useState({ targetId: '', visible: false });
  const query = useInfiniteQuery({ ...commentsQuery(video.id, sort), enabled: visible });
  const post = usePostComment(video.id);
  const send = () => {
    setSort('newest');
    // A failure shows through `post.error`.
    post.mutateAsync(text).then(
      () => clearSent(text),
      () => {},
    );
  };

  if (!video.commentsEnabled) {
    return (
      <Sheet visible={visible} title="Comments" onClose={onClose}>
        <EmptyState icon={MessageCircleOff} title="Comments are off for this video" />
      </Sheet>
    );
  }
  const title = video.commentCount > 0 ? countOf(video.commentCount, 'comment') : 'Comments';
  return (
    <Sheet tall visible={visible} title={title} onClose={onClose}>
      <ChipStrip>
        <Chip
          role="tab"
          label="Newest"
          selected={sort === 'newest'}
          onPress={() => setSort('newest')}
        />
        <Chip role="tab" label="Top" selected={sort === 'top'} onPress={() => setSort('top')} />
      </ChipStrip>
      <PagedList
        key={sort}
        query={query}
        empty={<EmptyState icon={MessageCircle} title="No comments yet" message="Be the first." />}
        renderItem={({ item }) => (
          <CommentRow
            comment={item}
            own={item.authorId === userId}
            onAuthor={() => {
              onClose();
              openProfile(item.authorId);
            }}
            onAct={() =>
              item.authorId === userId
                ? void askToDelete(item)
                : setReport({ targetId: item.id, visible: true })
            }
          />
        )}
      />
      {video.status === 'live' && (
        <CommentComposer
          text={text}
          sending={post.isPending}
          failure={post.error?.message}
          onChange={setText}
          onSend={send}
        />
      )}
      <ReportSheet
        key={report.targetId}
        target={{ targetType: 'comment', targetId: report.targetId }}
        visible={report.visible}
        onClose={() => setReport({ ...report, visible: false })}
      />
    </Sheet>
  );
}
