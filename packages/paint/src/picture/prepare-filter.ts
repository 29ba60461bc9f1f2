import type { SkRuntimeEffect, SkShader } from '@shopify/react-native-skia';
import { filterCube } from '@svs/edit';

import { program } from './programs';
import { imageOfBitmap, smoothShader, type SkiaApi } from './skia-api';

/** Values that a worklet may capture: `effect.makeShaderWithChildren(uniforms, [frame, cube])`. */
export interface PreparedFilter {
  effect: SkRuntimeEffect;
  uniforms: number[];
  cube: SkShader;
  dispose(): void;
}

/** The shader and cube that the preview uses for a filter, or null if it changes nothing. */
export function prepareFilter(
  skia: SkiaApi,
  filterId: string | null,
  strength = 1,
): PreparedFilter | null {
  const bitmap = filterCube(filterId, strength);
  if (!bitmap) return null;
  const image = imageOfBitmap(skia, bitmap);
  const cube = smoothShader(image);
  image.dispose();
  const effect = program(skia, 'cube');
  return { effect, uniforms: [bitmap.height], cube, dispose: () => cube.dispose() };
}
