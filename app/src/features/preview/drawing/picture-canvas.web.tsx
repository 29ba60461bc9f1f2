import type { SkPicture } from '@shopify/react-native-skia';
import type { CanvasKit, SkPicture as KitPicture, Surface } from 'canvaskit-wasm';
import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';

import { heightFor } from './paint-frame';
import type { PictureCanvasProps, PictureOutlet } from './screen';
import { hasWebGl } from './web-gl';

/** Skia's default of 256 MB would fill with video frames that are never drawn twice. */
const TEXTURE_BUDGET_BYTES = 48 * 1024 * 1024;

/**
 * Skia's own web view always draws at full resolution, needs WebGL, and marks sRGB colours as
 * Display P3, which shows them more saturated than the posted video. So this drives CanvasKit itself.
 */
function openOutlet(holder: HTMLElement, onLost: () => void): PictureOutlet & { close(): void } {
  const kit = (globalThis as unknown as { CanvasKit: CanvasKit }).CanvasKit;
  const canvas = document.createElement('canvas');
  canvas.style.cssText = 'display:block;width:100%;height:100%';
  canvas.addEventListener('webglcontextlost', onLost);
  holder.append(canvas);

  const handle = hasWebGl() ? kit.GetWebGLContext(canvas, { antialias: 0, depth: 0 }) : 0;
  const context = handle ? kit.MakeWebGLContext(handle) : null;
  context?.setResourceCacheLimitBytes(TEXTURE_BUDGET_BYTES);
  let surface: Surface | null = null;

  return {
    present(picture: SkPicture, widthPx) {
      if (!surface || canvas.width !== widthPx) {
        surface?.dispose();
        canvas.width = widthPx;
        canvas.height = Math.round(heightFor(widthPx));
        surface = context
          ? kit.MakeOnScreenGLSurface(context, canvas.width, canvas.height, kit.ColorSpace.SRGB)
          : kit.MakeSWCanvasSurface(canvas);
      }
      const target = surface?.getCanvas();
      target?.clear(kit.TRANSPARENT);
      target?.drawPicture((picture as unknown as { ref: KitPicture }).ref);
      surface?.flush();
      picture.dispose();
    },
    close() {
      canvas.removeEventListener('webglcontextlost', onLost);
      canvas.remove();
      surface?.dispose();
      if (!context) return;
      context.releaseResourcesAndAbandonContext();
      context.delete();
      kit.deleteContext(handle);
      // A page may have only a few contexts, and this one would count until it is collected.
      canvas.getContext('webgl2')?.getExtension('WEBGL_lose_context')?.loseContext();
    },
  };
}

export function PictureCanvas({ ref, onLost }: PictureCanvasProps) {
  const holder = useRef<HTMLDivElement>(null);
  const outlet = useRef<ReturnType<typeof openOutlet>>(null);

  const closeOutlet = useCallback(() => {
    outlet.current?.close();
    outlet.current = null;
  }, []);
  useEffect(() => closeOutlet, [closeOutlet]);

  useImperativeHandle(
    ref,
    () => ({
      present(picture, widthPx) {
        if (!holder.current) return picture.dispose();
        // A canvas whose context is lost is replaced at the next picture.
        outlet.current ??= openOutlet(holder.current, () => {
          closeOutlet();
          onLost();
        });
        outlet.current.present(picture, widthPx);
      },
    }),
    [closeOutlet, onLost],
  );

  return <div ref={holder} style={{ position: 'absolute', inset: 0 }} />;
}
