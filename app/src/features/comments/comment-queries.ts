import type { CommentOrder, LikeState, Page, VideoComment } from '@svs/api';
import { useMutation } from '@tanstack/react-query';

import { api, queryClient } from '@/features/session';
import { withLike } from '@/features/social/like-queue';
import { changeCachedItems, pagedQuery } from '@/features/social/paged-query';
import { changeCachedVideo } from '@/features/social/video-lists';
import { showFailure } from '@/features/social/wording';

const commentsKey = (videoId: string) => ['comments', videoId];

export const commentsQuery = (videoId: string, sort: CommentOrder) =>
  pagedQuery<Page<VideoComment>>([...commentsKey(videoId), sort], `/videos/${videoId}/comments`, {
    sort,
  });

const addToCount = (videoId: string, step: number) =>
  changeCachedVideo(videoId, ({ commentCount }) => ({ commentCount: commentCount + step }));

const refreshComments = (videoId: string) =>
  queryClient.invalidateQueries({ queryKey: commentsKey(videoId) });

export const usePostComment = (videoId: string) =>
  useMutation({
    mutationFn: (text: string) => api.post('/comments', { videoId, text }),
    onMutate: () => addToCount(videoId, 1),
    onError: () => addToCount(videoId, -1),
    onSuccess: () => refreshComments(videoId),
  });

function changeCachedComment({ id, videoId }: VideoComment, changes: LikeState | null): void {
  changeCachedItems<VideoComment>(commentsKey(videoId), (comment) =>
    comment.id === id ? changes && { ...comment, ...changes } : comment,
  );
}

export async function deleteComment(comment: VideoComment): Promise<void> {
  addToCount(comment.videoId, -1);
  try {
    await api.delete(`/comments/${comment.id}`);
    changeCachedComment(comment, null);
  } catch (error) {
    addToCount(comment.videoId, 1);
    showFailure(error);
  }
}

export function useCommentLike(comment: VideoComment) {
  const like = useMutation({
    scope: { id: comment.id },
    mutationFn: (liked: boolean) =>
      api<LikeState>(`/comments/${comment.id}/like`, { method: liked ? 'POST' : 'DELETE' }),
    onSuccess: ({ data }) => changeCachedComment(comment, data),
    onError: showFailure,
  });
  const shown = withLike(comment, like.isPending ? like.variables : comment.liked);
  return { ...shown, toggle: () => like.mutate(!shown.liked) };
}
