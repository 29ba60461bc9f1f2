import type { SkImage, SkShader } from '@shopify/react-native-skia';
import { boxOnto, inTurn, scaled, turned, type SegmentWindow } from '@svs/edit';

import type { Easel } from './easel';

/** A frame of footage at any size. Phones report a file's orientation without applying it. */
export interface SourceImage {
  image: SkImage;
  /** Degrees clockwise that it still has to turn to be upright. */
  rotation?: 0 | 90 | 180 | 270;
  /** Left to right, after that turn. */
  mirrored?: boolean;
}

const MIDDLE = { x: 0.5, y: 0.5 };

const oriented = (degrees: number, mirrored: boolean) =>
  inTurn(turned((degrees * Math.PI) / 180, MIDDLE), scaled(mirrored ? -1 : 1, 1, MIDDLE));

/** Does to an image what the server's decoder does to a file: turn, mirror, crop and scale. */
export function sourceShader(easel: Easel, source: SourceImage, window: SegmentWindow): SkShader {
  const { image, rotation = 0, mirrored = false } = source;
  return easel.laid(
    image,
    inTurn(
      [1 / image.width(), 0, 0, 1 / image.height(), 0, 0],
      oriented(rotation, mirrored),
      oriented(window.rotation, window.mirror),
      boxOnto(window.crop, { x: 0, y: 0, width: window.width, height: window.height }),
    ),
  );
}
