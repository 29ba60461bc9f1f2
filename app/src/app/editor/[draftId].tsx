import { withSkia } from '@/components/with-skia';

export default withSkia(async () => (await import('@/features/editor/editor-screen')).EditorScreen);
