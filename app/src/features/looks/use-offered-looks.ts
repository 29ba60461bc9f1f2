import type { LookList } from '@svs/api';
import type { Look } from '@svs/edit';
import { useQuery } from '@tanstack/react-query';

import { apiGet } from '@/features/session';

const FRESH_FOR_MS = 60 * 60 * 1000;

/** The looks that this app can preview and its server can render. Without a reply, all of ours. */
export function useOfferedLooks<Entry extends Look>(bundled: readonly Entry[]): readonly Entry[] {
  const { data: served } = useQuery({
    queryKey: ['effects'],
    queryFn: async ({ signal }) =>
      (await apiGet<LookList>('/effects', undefined, signal)).items.map(({ id }) => id),
    staleTime: FRESH_FOR_MS,
  });
  return served ? bundled.filter(({ id }) => served.includes(id)) : bundled;
}
