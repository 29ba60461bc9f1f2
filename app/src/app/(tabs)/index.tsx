import { Page } from '@/components/page';

export default function HomeTab() {
  return <Page tab title="Home" />;
}
