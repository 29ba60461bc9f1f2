export { OverlayStage } from './stage/overlay-stage';
export { StickerSheet } from './stickers/sticker-sheet';
export { TextComposer } from './text/text-composer';
