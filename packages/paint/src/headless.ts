import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web/index.js';
import startCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';

import type { SkiaApi } from './picture/skia-api';

let loading: Promise<SkiaApi> | undefined;

/** The app's own Skia API in Node, drawing on the CPU. It loads once. */
export const loadHeadlessSkia = (): Promise<SkiaApi> =>
  // The package declares its types once for each of its builds.
  (loading ??= startCanvasKit().then((canvasKit) => JsiSkApi(canvasKit) as unknown as SkiaApi));
