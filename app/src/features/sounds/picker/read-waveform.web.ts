import { WAVEFORM_BARS, waveformOf } from '@svs/edit';

import { fileStore } from '@/features/media';

/** A browser decodes the whole file into memory, at about 20 MB a minute. */
const LONGEST_DECODED_MS = 10 * 60_000;
const SAMPLE_RATE = 8000;

/** Empty for a file that is too long, or that this browser cannot decode. */
export async function readWaveform(uri: string, durationMs: number): Promise<number[]> {
  if (durationMs > LONGEST_DECODED_MS) return [];
  const bytes = await (await fetch(await fileStore.urlOf(uri))).arrayBuffer();
  return new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(bytes).then(
    (audio) => waveformOf(audio.getChannelData(0), WAVEFORM_BARS.music),
    () => [],
  );
}
