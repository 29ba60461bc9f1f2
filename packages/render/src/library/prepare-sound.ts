import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { WAVEFORM_BARS, waveformOf } from '@svs/edit';

import { outputOf, ProgramGaveUp } from '../ffmpeg/child';
import { inputArgs } from '../ffmpeg/input-args';
import type { SoundFacts } from './built-in';
import { findBeats } from './find-beats';
import { LIBRARY_LUFS } from './levels';
import { ANALYSIS_RATE } from './onsets';

/** The message finishes a sentence that starts with the file's name. */
export class UnfitSound extends Error {}

export interface PreparedSound extends Pick<
  SoundFacts,
  'durationMs' | 'bpm' | 'beatsMs' | 'waveform'
> {
  path: string;
  /** From the file's own tags. */
  title?: string;
  artist?: string;
}

const LONGEST_SECONDS = { music: 15 * 60, effect: 30 };
const SHORTEST_MS = 50;
const SILENT_PEAK = 0.001;
const HIGHEST_PEAK_DB = -1.5;
const STEREO = 'aresample=48000,aformat=channel_layouts=stereo';

const run = (program: 'ffmpeg' | 'ffprobe', args: string[]) =>
  outputOf(program, args, { signal: new AbortController().signal }).catch((cause) => {
    throw cause instanceof ProgramGaveUp
      ? new UnfitSound('is not a sound file that can be read.', { cause })
      : cause;
  });

async function readTags(file: string): Promise<Record<string, string>> {
  const entries = [
    '-select_streams',
    'a:0',
    '-show_entries',
    'format_tags:stream_tags:stream=index',
  ];
  const { format, streams } = JSON.parse(
    await run('ffprobe', [...inputArgs(file), ...entries, '-of', 'json']),
  );
  if (streams.length === 0) throw new UnfitSound('has no sound.');
  // Ogg keeps its tags on the stream, and FLAC writes their names in capitals.
  const tags = Object.entries<string>({ ...streams[0].tags, ...format?.tags });
  return Object.fromEntries(tags.map(([name, value]) => [name.toLowerCase(), value]));
}

/** The gain that brings a file to the library's loudness, or as near as its peaks allow. */
async function levellingDb(source: string[], kind: SoundFacts['kind']): Promise<number> {
  const meter = `${STEREO},apad=pad_dur=0.4,ebur128=metadata=1:peak=sample,ametadata=print:file=-`;
  const readings = await run('ffmpeg', [...source, '-af', meter, '-f', 'null', '-']);
  const last = (key: string) =>
    Number.parseFloat(readings.slice(readings.lastIndexOf(`${key}=`) + key.length + 1));
  const peak = Math.max(last('sample_peaks_ch0'), last('sample_peaks_ch1'));
  if (!(peak > SILENT_PEAK)) throw new UnfitSound('is silent.');
  return Math.min(LIBRARY_LUFS[kind] - last('r128.I'), HIGHEST_PEAK_DB - 20 * Math.log10(peak));
}

/** Makes any audio file into a library sound in `folder`: levelled stereo AAC, with its beats and waveform. */
export async function prepareSound(
  file: string,
  folder: string,
  { kind, bpm }: { kind: SoundFacts['kind']; bpm?: number },
): Promise<PreparedSound> {
  const { title, artist } = await readTags(file);
  const longest = LONGEST_SECONDS[kind];
  const source = ['-t', `${longest + 1}`, ...inputArgs(file), '-map', '0:a:0'];
  const [encoded, decoded] = [path.join(folder, 'sound.m4a'), path.join(folder, 'sound.f32')];

  await run('ffmpeg', [...source, '-ac', '1', '-ar', `${ANALYSIS_RATE}`, '-f', 'f32le', decoded]);
  const samples = new Float32Array(new Uint8Array(await readFile(decoded)).buffer);
  const durationMs = Math.floor((samples.length * 1000) / ANALYSIS_RATE);
  if (durationMs < SHORTEST_MS) throw new UnfitSound('is too short to hear.');
  if (durationMs > longest * 1000) {
    throw new UnfitSound(
      kind === 'music'
        ? `is over ${longest / 60} minutes long.`
        : `is over ${longest} seconds, too long for a sound effect.`,
    );
  }

  // Timestamps are counted afresh, so that the file starts where the analysed samples do.
  const chain = `${STEREO},asetpts=N/SR/TB,volume=${await levellingDb(source, kind)}dB`;
  const output = [
    '-c:a',
    'aac',
    '-b:a',
    '128k',
    '-map_metadata',
    '-1',
    '-map_chapters',
    '-1',
    '-movflags',
    '+faststart',
  ];
  await run('ffmpeg', [...source, '-af', chain, ...output, encoded]);
  const grid = kind === 'music' ? await findBeats(samples, bpm) : { bpm: null, beatsMs: [] };
  return {
    path: encoded,
    title,
    artist,
    durationMs,
    ...grid,
    waveform: waveformOf(samples, WAVEFORM_BARS[kind]),
  };
}
