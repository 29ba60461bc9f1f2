import { whenNeeded } from '@/components/lazy-parts';

export default whenNeeded(async () => (await import('@/features/on-demand')).camera().CameraScreen);
