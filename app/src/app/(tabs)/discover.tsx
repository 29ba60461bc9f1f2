import { Page } from '@/components/page';

export default function DiscoverTab() {
  return <Page tab title="Discover" />;
}
