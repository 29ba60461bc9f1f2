import type { Video } from '@svs/api';
import type { PropsWithChildren } from 'react';

import { FailedState, LoadingState } from '@/components/screen-states';
import { useOnline } from '@/features/session';
import type { PagedQuery } from '@/features/social/paged-query';
import { offlineFailure } from '@/utils/call-failure';

export function loadMore(query: PagedQuery<Video>): void {
  if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
}

/** What follows the last video: why there is no more yet or, once the list is whole, `children`. */
export function ListEnding({ query, children }: PropsWithChildren<{ query: PagedQuery<Video> }>) {
  const online = useOnline();
  const retry = () => (query.hasNextPage ? loadMore(query) : void query.refetch());
  if (!online) return <FailedState error={offlineFailure()} onRetry={retry} />;
  if (query.isError && !query.isFetching)
    return <FailedState error={query.error} onRetry={retry} />;
  return query.isPending || query.hasNextPage ? <LoadingState /> : children;
}
