import { SAMPLE_SIZE } from '@svs/render';
import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import { load } from 'nsfwjs/core';
import { MobileNetV2Model } from 'nsfwjs/models/mobilenet_v2';

import { foldNormalization } from './fold-normalization';
import { hasNoShapes, isBlurred, withCleanBackdrop } from './frame-traits';
import type { FrameScorer } from './picture-score';
import { REVIEW_SCORE } from './verdict';

/** "Sexy" covers swimwear, dance and the gym, so by itself it stays below the review threshold. */
const CLASS_WEIGHTS: Record<string, number> = { Porn: 1, Hentai: 1, Sexy: 0.4 };

/** The model gives harmless but blurred pictures up to 0.89, so those reach review at most. */
const BLURRED_FRAME_CEILING = 0.8;

/** The weights come inside the nsfwjs package: nothing is fetched, and no frame leaves the machine. */
export async function loadNudityModel(): Promise<FrameScorer> {
  tf.enableProdMode();
  if (!(await tf.setBackend('wasm'))) throw new Error('TensorFlow has no WebAssembly backend.');
  const model = await load('MobileNetV2', { modelDefinitions: [MobileNetV2Model] });
  model.model = foldNormalization(model.model as tf.LayersModel);

  async function classify(rgb: Uint8Array): Promise<number> {
    const image = tf.tensor3d(rgb, [SAMPLE_SIZE, SAMPLE_SIZE, 3], 'int32');
    const classes = await model.classify(image).finally(() => image.dispose());
    const weighted = classes.map((each) => each.probability * (CLASS_WEIGHTS[each.className] ?? 0));
    return weighted.reduce((sum, part) => sum + part);
  }

  // The model takes grain on a plain surface for skin, and scores it up to 0.95.
  return async (rgb) => {
    if (hasNoShapes(rgb)) return 0;
    const score = await classify(rgb);
    if (score < REVIEW_SCORE) return score;
    const cleaned = withCleanBackdrop(rgb);
    const confirmed = cleaned === rgb ? score : await classify(cleaned);
    return Math.min(confirmed, isBlurred(rgb) ? BLURRED_FRAME_CEILING : 1);
  };
}
