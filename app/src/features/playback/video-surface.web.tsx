import { useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';

import { claimEarly } from './early-video';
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

/** It makes its own element, so that one which is already loading can take that one's place. */
function surfaceIn(holder: HTMLElement, onFirstFrame: () => void): Surface {
  function mount(element: HTMLVideoElement): HTMLVideoElement {
    element.loop = element.playsInline = element.disablePictureInPicture = true;
    element.muted = useSilenced.getState().silenced;
    element.preload = 'auto';
    element.style.cssText = 'display:block;width:100%;height:100%;object-fit:inherit';
    element.onloadeddata = onFirstFrame;
    holder.replaceChildren(element);
    if (element.readyState >= element.HAVE_CURRENT_DATA) onFirstFrame();
    return element;
  }
  let video = mount(document.createElement('video'));
  let loadingSince: number | undefined;

  return {
    async load(url) {
      const early = url === null ? null : claimEarly(url);
      loadingSince = early?.openedAt;
      if (early) return void (video = mount(early.element));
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
        loadingSince,
      };
    },
  };
}

/** expo-video's web player starts whatever it loads, and cannot tell when a browser refuses sound. */
export function VideoSurface({ ref, fit, onFirstFrame }: VideoSurfaceProps) {
  const holder = useRef<HTMLDivElement>(null);
  const silenced = useSilenced((state) => state.silenced);
  const announce = useRef(onFirstFrame);
  useEffect(() => {
    announce.current = onFirstFrame;
  });
  useImperativeHandle(ref, () => surfaceIn(holder.current!, () => announce.current()), []);
  useLayoutEffect(() => {
    holder.current!.querySelector('video')!.muted = silenced;
  }, [silenced]);
  return <div ref={holder} style={{ position: 'absolute', inset: 0, objectFit: fit }} />;
}
