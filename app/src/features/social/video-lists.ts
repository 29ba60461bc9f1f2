import type { Category, FeedTab, SearchResults, Video } from '@svs/api';
import type { InfiniteData } from '@tanstack/react-query';

import { apiGet, queryClient } from '@/features/session';

import { changeCachedItems, itemsOf, pagedQuery } from './paged-query';

/** Every cached video is in a paged list under this key, so that one change reaches them all. */
export const VIDEOS = 'videos';

/** Rows of three, with none left short. */
const GRID_PAGE_SIZE = 24;

/** Names a grid, in a form that a link can carry to the player. */
export type VideoGridName = { ownerId: string } | { q: string; category?: Category };

/** A creator's grid has no `users`. */
type GridPage = Omit<SearchResults, 'users'> & Partial<SearchResults>;

export const feedKey = (tab: FeedTab) => [VIDEOS, 'feed', tab];

export function gridQuery(grid: VideoGridName) {
  const path = 'ownerId' in grid ? '/videos' : '/search';
  return pagedQuery<GridPage>([VIDEOS, 'grid', grid], path, { ...grid, limit: GRID_PAGE_SIZE });
}

export const oneVideoQuery = (id: string): ReturnType<typeof gridQuery> => ({
  ...pagedQuery<GridPage>([VIDEOS, 'one', id], '/videos'),
  queryFn: async ({ signal }) => ({
    items: [await apiGet<Video>(`/videos/${encodeURIComponent(id)}`, undefined, signal)],
    nextCursor: null,
  }),
});

/** A `refetchInterval` that follows the owner's videos until each has an outcome. */
export function whileUnfinished({ state }: { state: { data?: InfiniteData<GridPage> } }) {
  const statuses = itemsOf(state.data).map((video) => video.status);
  if (statuses.includes('processing')) return 1_000;
  return statuses.includes('uploading') && 3_000;
}

export const changeCachedVideo = (id: string, changes: (video: Video) => Partial<Video>) =>
  changeCachedItems<Video>([VIDEOS], (video) =>
    video.id === id ? { ...video, ...changes(video) } : video,
  );

export const dropCachedVideos = (gone: (video: Video) => boolean) =>
  changeCachedItems<Video>([VIDEOS], (video) => (gone(video) ? null : video));

export const refreshGridOf = (ownerId: string) =>
  queryClient.invalidateQueries({ queryKey: gridQuery({ ownerId }).queryKey });
