import { SAMPLE_SIZE } from '@svs/render';
import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import { load } from 'nsfwjs/core';
import { MobileNetV2Model } from 'nsfwjs/models/mobilenet_v2';

import type { FrameScorer } from './picture-score';

/** "Sexy" covers swimwear, dance and the gym, so by itself it stays below the review threshold. */
const CLASS_WEIGHTS: Record<string, number> = { Porn: 1, Hentai: 1, Sexy: 0.4 };

/** The model gives harmless but blurred pictures up to 0.89, so those reach review at most. */
const BLURRED_FRAME_CEILING = 0.8;
const EDGE_CONTRAST = 16;
const LEAST_EDGE_SHARE = 0.01;

/** Counts the pixels whose green stands out from their four neighbours'. */
export function isBlurred(rgb: Uint8Array): boolean {
  const row = SAMPLE_SIZE * 3;
  const at = (index: number) => rgb[index] ?? 0;
  let edges = 0;
  for (let y = 1; y < SAMPLE_SIZE - 1; y++) {
    for (let i = y * row + 4; i < (y + 1) * row - 3; i += 3) {
      const contrast = 4 * at(i) - at(i - 3) - at(i + 3) - at(i - row) - at(i + row);
      if (Math.abs(contrast) >= EDGE_CONTRAST) edges++;
    }
  }
  return edges < LEAST_EDGE_SHARE * SAMPLE_SIZE ** 2;
}

/** The weights come inside the nsfwjs package: nothing is fetched, and no frame leaves the machine. */
export async function loadNudityModel(): Promise<FrameScorer> {
  tf.enableProdMode();
  if (!(await tf.setBackend('wasm'))) throw new Error('TensorFlow has no WebAssembly backend.');
  const model = await load('MobileNetV2', { modelDefinitions: [MobileNetV2Model] });
  return async (rgb) => {
    const image = tf.tensor3d(rgb, [SAMPLE_SIZE, SAMPLE_SIZE, 3], 'int32');
    const classes = await model.classify(image).finally(() => image.dispose());
    const weighted = classes.map((each) => each.probability * (CLASS_WEIGHTS[each.className] ?? 0));
    const score = weighted.reduce((sum, part) => sum + part);
    return Math.min(score, isBlurred(rgb) ? BLURRED_FRAME_CEILING : 1);
  };
}
