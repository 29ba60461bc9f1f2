import { Skia } from '@shopify/react-native-skia';
import { createOverlayPainter, createPainter } from '@svs/paint';
import { Asset } from 'expo-asset';

import { FONT_ASSETS } from './font-assets';

export const framePainter = createPainter(Skia);

export const overlayPainter = createOverlayPainter(Skia, async (file) => {
  // On a phone this only gives the bundled file a path that Skia can open.
  const asset = await Asset.fromModule(FONT_ASSETS[file]).downloadAsync();
  return Skia.Data.fromURI(asset.localUri ?? asset.uri);
});
