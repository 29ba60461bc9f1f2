import { File, Paths } from 'expo-file-system';

import { frameAt, numberedFrame } from './numbered-frames';

const PHOTO_FRAME = 200;
const STILL_MS = 120;

/** Stands in for expo-image-manipulator on a photo or a thumbnail. Each takes a while, and is exact. */
function manipulate(source) {
  const frame = source.url ? frameAt(source.actualTime * 1000) : PHOTO_FRAME;
  async function saveAsync() {
    await new Promise((resolve) => setTimeout(resolve, STILL_MS));
    const file = new File(Paths.cache, 'still.png');
    file.write(numberedFrame(source.url ?? source, frame).encodeToBytes());
    return file;
  }
  const work = { resize: () => work, renderAsync: async () => work, saveAsync, release() {} };
  return work;
}

export const ImageManipulator = { manipulate };
export const SaveFormat = {};
