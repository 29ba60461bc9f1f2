import { Skia, type SkImage } from '@shopify/react-native-skia';
import type { SourceFacts } from '@svs/edit';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { VideoThumbnail } from 'expo-video';

import { openFrameGrabber } from '@/features/media/frame-grabber';

/** Gives upright frames of one photo or clip, held in ordinary memory. */
export interface StillReader {
  read(fileMs: number, longestSidePx: number): Promise<SkImage>;
  close(): void;
}

/** Skia cannot take a native image, nor read HEIC, so each one goes by way of a small file. */
async function skiaImageOf(
  source: string | VideoThumbnail,
  format: SaveFormat,
  width?: number,
): Promise<SkImage> {
  const work = ImageManipulator.manipulate(source);
  const rendered = await (width ? work.resize({ width }) : work).renderAsync();
  const { uri } = await rendered.saveAsync({ format, compress: 0.95 });
  rendered.release();
  work.release();
  const file = new File(uri);
  const bytes = Skia.Data.fromBytes(await file.bytes());
  file.delete();
  const image = Skia.Image.MakeImageFromEncoded(bytes);
  bytes.dispose();
  if (!image) throw new Error('The picture could not be decoded.');
  return image;
}

export async function openStillReader(url: string, facts?: SourceFacts): Promise<StillReader> {
  if (facts?.kind === 'photo') {
    const { width, height } = facts;
    const format = /\.jpe?g$/i.test(url) ? SaveFormat.JPEG : SaveFormat.PNG;
    const widthFor = (side: number) => width * Math.min(1, side / Math.max(width, height));
    return {
      read: (_fileMs, side) => skiaImageOf(url, format, Math.round(widthFor(side))),
      close() {},
    };
  }
  const grabber = await openFrameGrabber(url);
  return {
    async read(fileMs, side) {
      const thumbnail = (await grabber.grab(fileMs, side)) as VideoThumbnail;
      return skiaImageOf(thumbnail, SaveFormat.JPEG).finally(() => thumbnail.release());
    },
    close: grabber.close,
  };
}
