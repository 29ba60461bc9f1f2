import type { UserSummary } from '@svs/api';
import { useInfiniteQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';

import { Button } from '@/components/button';
import { Page } from '@/components/page';
import { EmptyState } from '@/components/screen-states';
import { AccountGate } from '@/features/session';
import { PagedList } from '@/features/social/paged-list';
import { PersonRow } from '@/features/social/person-row';

import { blockedQuery, useBlocking } from './ties';

const TITLE = 'Blocked accounts';

function BlockedRow({ user }: { user: UserSummary }) {
  const { isPending, mutate } = useBlocking(user.id);
  return (
    <PersonRow
      user={user}
      detail={user.displayName}
      trailing={
        <Button pill kind="second" label="Unblock" busy={isPending} onPress={() => mutate(false)} />
      }
    />
  );
}

function BlockedList() {
  return (
    <PagedList
      query={useInfiniteQuery(blockedQuery)}
      renderItem={({ item }) => <BlockedRow user={item} />}
      empty={
        <EmptyState
          icon={Ban}
          title="You haven't blocked anyone"
          message="To block someone, open the menu on their profile."
        />
      }
    />
  );
}

export const BlockedScreen = () => (
  <AccountGate title={TITLE} purpose="see who you blocked">
    <Page title={TITLE}>
      <BlockedList />
    </Page>
  </AccountGate>
);
