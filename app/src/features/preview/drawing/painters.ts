import { Skia } from '@shopify/react-native-skia';
import { createOverlayPainter, createPainter } from '@svs/paint';

import { readFont } from './read-font';

export const framePainter = createPainter(Skia);
export const overlayPainter = createOverlayPainter(Skia, readFont);
