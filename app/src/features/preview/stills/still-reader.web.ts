import { Skia, type SkImage } from '@shopify/react-native-skia';
import type { SourceFacts } from '@svs/edit';

import { openFrameGrabber } from '@/features/media/frame-grabber';

import type { StillReader } from './still-reader';

/** By way of a canvas, since Skia would keep an image element as a texture that only WebGL can draw. */
async function skiaImageOf(url: string, longestSidePx: number): Promise<SkImage> {
  const whole = await createImageBitmap(await (await fetch(url)).blob());
  const scale = Math.min(1, longestSidePx / Math.max(whole.width, whole.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(whole.width * scale));
  canvas.height = Math.max(1, Math.round(whole.height * scale));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context) context.imageSmoothingQuality = 'high';
  context?.drawImage(whole, 0, 0, canvas.width, canvas.height);
  whole.close();
  return Skia.Image.MakeImageFromNativeBuffer(canvas);
}

export async function openStillReader(url: string, facts?: SourceFacts): Promise<StillReader> {
  if (facts?.kind === 'photo') return { read: (_ms, side) => skiaImageOf(url, side), close() {} };
  const grabber = await openFrameGrabber(url);
  return {
    async read(fileMs, side) {
      const { uri } = (await grabber.grab(fileMs, side)) as { uri: string };
      return skiaImageOf(uri, side);
    },
    close: grabber.close,
  };
}
