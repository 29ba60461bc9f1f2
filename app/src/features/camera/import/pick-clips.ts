import { SHORTEST_SEGMENT_MS, type SegmentInput, type SourceFacts } from '@svs/edit';

import { fileStore, readFacts, UnusableFileError } from '@/features/media';
import { countOf, tenthsOfSeconds } from '@/utils/readouts';

import { VIDEO_IS_FULL } from '../takes/take-notice';
import { pickFromGallery } from './gallery';
import type { PickedFile } from './picked-file';
import { shareTime } from './share-time';

const PHOTO_MS = 3_000;
const MOST_FAULTS_NAMED = 3;
const OLDER_FORMAT = /\.(avi|wmv|flv|mpe?g|vob)$/i;

/** What the video has left. */
export interface Room {
  roomMs: number;
  roomSegments: number;
}

export interface PickedClips {
  clips: { segment: SegmentInput; facts: SourceFacts }[];
  /** For the creator: what was refused, shortened or left out. */
  notices: string[];
}

export type ClipSource = (most: number) => Promise<PickedFile[]>;

async function takeIn(file: PickedFile): Promise<{ uri: string; facts: SourceFacts }> {
  const uri = await file.keep();
  try {
    const facts = await readFacts(uri, file.kind, { whole: true });
    if (facts.kind === 'video' && facts.durationMs < SHORTEST_SEGMENT_MS) {
      throw new UnusableFileError(`is shorter than ${SHORTEST_SEGMENT_MS / 1000} seconds.`);
    }
    return { uri, facts };
  } catch (error) {
    await fileStore.remove(uri);
    throw error;
  }
}

function faultOf({ name }: PickedFile, error: unknown): string {
  if (!(error instanceof UnusableFileError))
    return `${name} couldn't be copied. This device may be full.`;
  return OLDER_FORMAT.test(name)
    ? `${name} is in an older format that the app can't open. Convert it to MP4 first.`
    : `${name} ${error.message}`;
}

function sharingNotice(wantedMs: number[], sharesMs: number[], roomMs: number): string[] {
  const cut = sharesMs.filter((ms, index) => ms < wantedMs[index]!);
  if (cut[0] === undefined) return [];
  const what = cut.length === 1 ? '1 clip was' : `${cut.length} clips were each`;
  return [
    `To fit the ${tenthsOfSeconds(roomMs)} left, ${what} trimmed to ${tenthsOfSeconds(cut[0])}. Choose which part plays in the editor.`,
  ];
}

/** Lets the creator pick files, keeps those that can be used, and shares the time left among them. */
export async function pickClips(
  { roomMs, roomSegments }: Room,
  source: ClipSource = pickFromGallery,
): Promise<PickedClips> {
  const most = Math.min(roomSegments, Math.floor(roomMs / SHORTEST_SEGMENT_MS));
  if (most < 1) return { clips: [], notices: [VIDEO_IS_FULL] };
  const picked = await source(most).catch(() => null);
  if (!picked) {
    return {
      clips: [],
      notices: ["The gallery couldn't hand those over. One may be damaged, or not downloaded yet."],
    };
  }

  const kept = [];
  const faults = [];
  for (const file of picked) {
    if (kept.length === most) break;
    try {
      kept.push(await takeIn(file));
    } catch (error) {
      faults.push(faultOf(file, error));
    }
  }

  const wantedMs = kept.map(({ facts }) => (facts.kind === 'photo' ? PHOTO_MS : facts.durationMs));
  const sharesMs = shareTime(wantedMs, roomMs);
  const unnamedFaults = faults.length - MOST_FAULTS_NAMED;
  const leftOut = picked.length - kept.length - faults.length;
  return {
    clips: kept.map(({ uri, facts }, index) => ({
      facts,
      segment: { uri, startMs: 0, endMs: sharesMs[index]!, pushIn: facts.kind === 'photo' },
    })),
    notices: [
      ...faults.slice(0, MOST_FAULTS_NAMED),
      ...(unnamedFaults > 0 ? [`${countOf(unnamedFaults, 'more file')} couldn't be used.`] : []),
      ...(leftOut > 0 ? [`There was no room for the last ${countOf(leftOut, 'file')}.`] : []),
      ...sharingNotice(wantedMs, sharesMs, roomMs),
    ],
  };
}
