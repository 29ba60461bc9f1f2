import { withSkia } from '@/components/with-skia';

export default withSkia(() =>
  import('@/features/posting/publish/publish-screen').then((loaded) => loaded.PublishScreen),
);
