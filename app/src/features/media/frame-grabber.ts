import type { ImageProps } from 'expo-image';
import { createVideoPlayer } from 'expo-video';

export type GrabbedFrame = ImageProps['source'];

export interface FrameGrabber {
  grab(atMs: number, longestSidePx: number): Promise<GrabbedFrame>;
  close(): void;
}

export async function openFrameGrabber(url: string): Promise<FrameGrabber> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(url);
  } catch (error) {
    player.release();
    throw error;
  }
  return {
    async grab(atMs, longestSidePx) {
      const size = { maxWidth: longestSidePx, maxHeight: longestSidePx };
      return (await player.generateThumbnailsAsync([atMs / 1000], size))[0];
    },
    close: () => player.release(),
  };
}
