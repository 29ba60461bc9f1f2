import { Page } from '@/components/page';

export default function InboxTab() {
  return <Page tab title="Inbox" />;
}
