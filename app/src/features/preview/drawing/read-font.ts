import { Skia } from '@shopify/react-native-skia';
import type { ReadFont } from '@svs/paint';
import { Asset } from 'expo-asset';

import { FONT_ASSETS } from './font-assets';

export const readFont: ReadFont = async (file) => {
  // On a phone this only gives the bundled file a path that Skia can open.
  const asset = await Asset.fromModule(FONT_ASSETS[file]).downloadAsync();
  return Skia.Data.fromURI(asset.localUri ?? asset.uri);
};
