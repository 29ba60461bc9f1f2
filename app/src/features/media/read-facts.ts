import type { SourceFacts } from '@svs/edit';
import { Image } from 'expo-image';

import { fileStore } from './kept-files';

/** A file that cannot be used. The message finishes a sentence that starts with the file's name. */
export class UnusableFileError extends Error {}

async function photoFacts(uri: string): Promise<SourceFacts> {
  const image = await Image.loadAsync(await fileStore.urlOf(uri));
  const { width, height, scale } = image;
  image.release?.();
  return {
    kind: 'photo',
    durationMs: 0,
    width: width * scale,
    height: height * scale,
    hasAudio: false,
  };
}

async function timedFacts(
  uri: string,
  kind: 'video' | 'audio',
  whole: boolean,
): Promise<SourceFacts> {
  const { isCutShort, movingPicture, withContainer } = (
    await import('@/features/on-demand')
  ).container();
  return withContainer(uri, async (input) => {
    const audio = await input.getPrimaryAudioTrack();
    if (kind === 'audio') {
      if (audio === null) throw new UnusableFileError('has no sound.');
      const durationMs = Math.floor((await audio.computeDuration()) * 1000);
      return { kind, durationMs, width: 0, height: 0, hasAudio: true };
    }
    const picture = await movingPicture(input);
    if (picture === undefined) {
      throw new UnusableFileError(audio ? 'has sound but no picture.' : 'is damaged or cut short.');
    }
    if (whole && (await isCutShort(input))) throw new UnusableFileError('is damaged or cut short.');
    return {
      kind,
      durationMs: Math.round(
        (picture.seconds - Math.max(0, await input.getFirstTimestamp())) * 1000,
      ),
      width: await picture.track.getDisplayWidth(),
      height: await picture.track.getDisplayHeight(),
      hasAudio: audio !== null,
    };
  });
}

/**
 * Measures a kept file that should be of this kind. It works where this device cannot decode it.
 * A video that has lost its end is as long as what is left, unless it has to be `whole`.
 */
export async function readFacts(
  uri: string,
  kind: SourceFacts['kind'],
  { whole = false } = {},
): Promise<SourceFacts> {
  if (!(await fileStore.sizeOf(uri))) throw new UnusableFileError('is empty.');
  try {
    return await (kind === 'photo' ? photoFacts(uri) : timedFacts(uri, kind, whole));
  } catch (cause) {
    if (cause instanceof UnusableFileError) throw cause;
    const noun = { video: 'a video', photo: 'a photo', audio: 'a sound file' }[kind];
    throw new UnusableFileError(`is not ${noun} that can be read.`, { cause });
  }
}
