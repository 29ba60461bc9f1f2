import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web/index.js';
import type StartCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';
import { createRequire } from 'node:module';

import type { SkiaApi } from './picture/skia-api';

// Importing it would have Node scan all of it for exports first.
const startCanvasKit: typeof StartCanvasKit = createRequire(import.meta.url)(
  'canvaskit-wasm/bin/full/canvaskit.js',
);

let loading: Promise<SkiaApi> | undefined;

/** The app's own Skia API in Node, drawing on the CPU. It loads once. */
export const loadHeadlessSkia = (): Promise<SkiaApi> =>
  // The package declares its types once for each of its builds.
  (loading ??= startCanvasKit().then((canvasKit) => JsiSkApi(canvasKit) as unknown as SkiaApi));
