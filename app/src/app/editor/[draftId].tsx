import { withSkia } from '@/components/lazy-parts';

export default withSkia(async () => (await import('@/features/on-demand')).editor().EditorScreen);
