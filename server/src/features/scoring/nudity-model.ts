import { SAMPLE_SIZE } from '@svs/render';
import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import { load } from 'nsfwjs/core';
import { MobileNetV2Model } from 'nsfwjs/models/mobilenet_v2';

import type { FrameScorer } from './picture-score';

/** "Sexy" covers swimwear, dance and the gym, so by itself it stays below the review threshold. */
const CLASS_WEIGHTS: Record<string, number> = { Porn: 1, Hentai: 1, Sexy: 0.4 };

/** The weights come inside the nsfwjs package: nothing is fetched, and no frame leaves the machine. */
export async function loadNudityModel(): Promise<FrameScorer> {
  tf.enableProdMode();
  if (!(await tf.setBackend('wasm'))) throw new Error('TensorFlow has no WebAssembly backend.');
  const model = await load('MobileNetV2', { modelDefinitions: [MobileNetV2Model] });
  return async (rgb) => {
    const image = tf.tensor3d(rgb, [SAMPLE_SIZE, SAMPLE_SIZE, 3], 'int32');
    const classes = await model.classify(image).finally(() => image.dispose());
    const weighted = classes.map((each) => each.probability * (CLASS_WEIGHTS[each.className] ?? 0));
    return Math.min(
      1,
      weighted.reduce((sum, part) => sum + part),
    );
  };
}
