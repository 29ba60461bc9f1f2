// Safari lacks this symbol. If mediabunny made it after Skia had loaded, nothing could be disposed.
(Symbol as { dispose?: symbol }).dispose ??= Symbol('Symbol.dispose');

export async function skiaReady(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
}
