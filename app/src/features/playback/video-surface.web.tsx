import { useImperativeHandle, useRef } from 'react';

import { useSilenced } from './playback-choices';
import type { Surface, VideoSurfaceProps } from './surface-type';

function start(video: HTMLVideoElement): void {
  video.play().catch((error: DOMException) => {
    // A pause or another video cuts a start short, and a broken file shows in `video.error`.
    if (error.name !== 'NotAllowedError' || video.muted) return;
    video.muted = true;
    useSilenced.setState({ silenced: true });
    start(video);
  });
}

const surfaceOf = (video: HTMLVideoElement): Surface => ({
  async load(url) {
    if (url) video.src = url;
    else video.removeAttribute('src');
    video.load();
  },
  play: () => start(video),
  pause: () => video.pause(),
  rewind() {
    video.currentTime = 0;
  },
  read() {
    const { error, readyState, currentTime, buffered } = video;
    const canPlay = readyState >= video.HAVE_FUTURE_DATA;
    return {
      state: error ? 'failed' : canPlay ? 'ready' : 'waiting',
      positionMs: currentTime * 1000,
      bufferedMs: buffered.length > 0 ? buffered.end(0) * 1000 : 0,
    };
  },
});

/** expo-video's web player starts whatever it loads, and cannot tell when a browser refuses sound. */
export function VideoSurface({ ref, fit, onFirstFrame }: VideoSurfaceProps) {
  const element = useRef<HTMLVideoElement>(null);
  const silenced = useSilenced((state) => state.silenced);
  useImperativeHandle(ref, () => surfaceOf(element.current!), []);
  return (
    <video
      ref={element}
      loop
      playsInline
      disablePictureInPicture
      muted={silenced}
      preload="auto"
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
      onLoadedData={onFirstFrame}
    />
  );
}
