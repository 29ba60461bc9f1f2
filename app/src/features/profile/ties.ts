import type { Page, Profile, UserSummary, Video } from '@svs/api';
import { queryOptions, useMutation } from '@tanstack/react-query';

import { api, apiGet, queryClient } from '@/features/session';
import { changeCachedItems, pagedQuery } from '@/features/social/paged-query';
import { dropCachedVideos, feedKey, refreshGridOf, VIDEOS } from '@/features/social/video-lists';
import { showFailure } from '@/features/social/wording';

export const profileQuery = (id: string) =>
  queryOptions({
    queryKey: ['profile', id],
    queryFn: ({ signal }) => apiGet<Profile>(`/users/${encodeURIComponent(id)}`, undefined, signal),
  });

export const blockedQuery = pagedQuery<Page<UserSummary>>(['blocked'], '/me/blocks');

const sendTie = (tie: 'follow' | 'block', userId: string, wanted: boolean) =>
  wanted ? api.post(`/${tie}`, { userId }) : api.delete(`/${tie}/${userId}`);

/** Either tie changes which of the user's videos can be seen. */
const refreshAround = (userId: string) =>
  Promise.all([
    queryClient.invalidateQueries({ queryKey: profileQuery(userId).queryKey }),
    refreshGridOf(userId),
  ]);

/** Gives the profile as it will be once the server agrees, and as it was if the server refuses. */
export function useFollowing(profile: Profile) {
  const follow = useMutation({
    scope: { id: profile.id },
    mutationFn: (wanted: boolean) => sendTie('follow', profile.id, wanted),
    onError: showFailure,
    onSuccess(_reply, followingCreator) {
      changeCachedItems<Video>([VIDEOS], (video) => {
        if (video.ownerId !== profile.id) return video;
        return followingCreator || video.visibility === 'public'
          ? { ...video, followingCreator }
          : null;
      });
      void queryClient.resetQueries({ queryKey: feedKey('following') });
      return refreshAround(profile.id);
    },
  });
  const followed = follow.isPending ? follow.variables : profile.followed;
  const followerCount = profile.followerCount + Number(followed) - Number(profile.followed);
  return { shown: { ...profile, followed, followerCount }, toggle: () => follow.mutate(!followed) };
}

export const useBlocking = (userId: string) =>
  useMutation({
    mutationFn: (wanted: boolean) => sendTie('block', userId, wanted),
    onError: showFailure,
    onSuccess(_reply, blocked) {
      if (blocked) dropCachedVideos((video) => video.ownerId === userId);
      void queryClient.invalidateQueries({ queryKey: blockedQuery.queryKey });
      return refreshAround(userId);
    },
  });
