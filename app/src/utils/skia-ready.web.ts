// Safari lacks this symbol. If mediabunny made it after Skia had loaded, nothing could be disposed.
(Symbol as { dispose?: symbol }).dispose ??= Symbol('Symbol.dispose');

let loading: Promise<void> | null = null;

async function loadCanvasKit(): Promise<void> {
  const { default: start } = await import('canvaskit-wasm/bin/full/canvaskit');
  const CanvasKit = await start({ locateFile: (file) => `/${file}` });
  Object.assign(globalThis, { CanvasKit });
}

/** What Skia's `LoadSkiaWeb` does, except that a download that failed can be tried again. */
export const skiaReady = (): Promise<void> =>
  (loading ??= loadCanvasKit().catch((error: unknown) => {
    loading = null;
    throw error;
  }));
