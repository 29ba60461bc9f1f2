import type { Page } from '@svs/api';
import {
  infiniteQueryOptions,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { apiGet, queryClient } from '@/features/session';

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

/** The options for any list of the API. */
export const pagedQuery = <Reply extends Page<unknown>>(
  queryKey: QueryKey,
  path: string,
  params?: object,
) =>
  infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      apiGet<Reply>(path, { ...params, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
  });

/** An item that moved between two requests can be on both pages, and is shown once. */
export function itemsOf<Item extends { id: string }>(data?: InfiniteData<Page<Item>>): Item[] {
  const all = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(all.map((item) => [item.id, item])).values()];
}

/** Changes the items of every cached list under a key. Returning null drops one. */
export function changeCachedItems<Item>(queryKey: QueryKey, change: (item: Item) => Item | null) {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.flatMap((item) => change(item) ?? []),
        })),
      },
  );
}

/** A screen that was left mounted behind another catches up when it is shown again. */
export function useRefetchOnReturn(refetch: (options: { cancelRefetch: false }) => unknown): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
