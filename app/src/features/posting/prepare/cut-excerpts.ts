import { joinedFootage, type Excerpt, type Footage } from '@svs/edit';
import {
  Conversion,
  EncodedPacketSink,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type Input,
  type InputTrack,
  type StreamTargetChunk,
} from 'mediabunny';

import { fileStore } from '@/features/media';
import { movingPicture, withContainer } from '@/features/media/container';

/** When more of a file than this is used, cutting saves too little to be worth the wait. */
const WORTHWHILE_SHARE = 0.85;
const TIME_SLACK_MS = 50;
const WRITE_BYTES = 4 * 1024 * 1024;

/** The picture and the sound that a renderer would use. The first leads the cut. */
async function usedTracks(input: Input, soundOnly: boolean): Promise<InputTrack[]> {
  const picture = soundOnly ? undefined : (await movingPicture(input))?.track;
  const sounds = await input.getAudioTracks();
  const codecs = await Promise.all(sounds.map((track) => track.getCodec()));
  // iPhones add a spatial track that nothing else decodes.
  const sound = sounds.find((_, index) => codecs[index] !== null) ?? sounds[0];
  return [picture, sound].filter((track) => track !== undefined);
}

async function fromKeyframe(track: InputTrack, stretch: Footage): Promise<Footage> {
  const keyframe = await new EncodedPacketSink(track).getKeyPacket(stretch.startMs / 1000, {
    verifyKeyPackets: true,
  });
  const startMs = Math.min(stretch.startMs, Math.max(0, keyframe?.timestamp ?? 0) * 1000);
  return { ...stretch, startMs };
}

/** Untagged VP8 and VP9 are BT.601, but an MP4 must name a matrix, and the muxer would say BT.709. */
async function nameMatrix(track: InputTrack): Promise<void> {
  if (!track.isVideoTrack()) return;
  // The track keeps this one object, and the copy is described by it.
  const config = await track.getDecoderConfig();
  if (config?.codec.startsWith('vp') && !config.colorSpace?.matrix)
    config.colorSpace = { ...config.colorSpace, matrix: 'smpte170m' };
}

async function copyStretch(
  input: Input,
  tracks: InputTrack[],
  { startMs, endMs }: Footage,
): Promise<string> {
  // MP4 whatever the source, since its edit list can hide the sound that precedes the keyframe.
  const file = fileStore.create('mp4');
  const writable = new WritableStream<StreamTargetChunk>({
    async write({ position, data }) {
      file.write(position, data);
      // A phone's reads and writes are synchronous, so without this no touch is handled until the end.
      await new Promise((resolve) => setTimeout(resolve));
    },
  });
  const keepIfUsed = (track: InputTrack) => ({ discard: !tracks.includes(track) });
  try {
    const output = new Output({
      format: new Mp4OutputFormat(),
      target: new StreamTarget(writable, { chunked: true, chunkSize: WRITE_BYTES }),
    });
    const conversion = await Conversion.init({
      input,
      output,
      video: keepIfUsed,
      audio: keepIfUsed,
      trim: { start: startMs / 1000, end: endMs / 1000 },
      copy: { mode: 'forced' },
      // Leaves out the location and device tags, and leaves them unread: many songs have theirs in
      // UTF-16, which a phone's TextDecoder refuses.
      composable: true,
      showWarnings: false,
    });
    if (!tracks.every((track) => conversion.utilizedTracks.includes(track))) {
      throw new Error('A track cannot be copied.');
    }
    await output.start();
    await conversion.execute();
    await output.finalize();
  } catch (error) {
    await fileStore.remove(await file.finish());
    throw error;
  }
  return file.finish();
}

/** A stream with misleading keyframe marks is copied without error, but with frames missing. */
async function holdsAll(excerpt: Excerpt, leader: InputTrack, lengthMs: number): Promise<boolean> {
  const wantedMs = Math.min(lengthMs, excerpt.endMs) - excerpt.startMs;
  const wantedStartMs = Math.max(0, (await leader.getFirstTimestamp()) * 1000 - excerpt.startMs);
  return withContainer(excerpt.excerptUri, async (input) => {
    const copy = (await input.getTracks()).find((track) => track.type === leader.type);
    return (
      copy !== undefined &&
      (await copy.getFirstTimestamp()) * 1000 <= wantedStartMs + TIME_SLACK_MS &&
      (await copy.computeDuration()) * 1000 >= wantedMs - TIME_SLACK_MS
    );
  });
}

/** Copies the used stretches of one file, from keyframes and without decoding. None means all of it. */
export function cutExcerpts(
  uri: string,
  used: readonly Footage[],
  soundOnly: boolean,
): Promise<Excerpt[]> {
  return withContainer(uri, async (input) => {
    const tracks = await usedTracks(input, soundOnly);
    const [leader] = tracks;
    // A renderer counts time from a file's first packet, and a cut counts it from zero.
    if (leader === undefined || (await input.getFirstTimestamp()) * 1000 > TIME_SLACK_MS) return [];
    const stretches = joinedFootage(
      await Promise.all(used.map((stretch) => fromKeyframe(leader, stretch))),
    );
    const lengthMs = (await leader.computeDuration()) * 1000;
    const usedMs = stretches.reduce(
      (sum, { startMs, endMs }) => sum + Math.min(lengthMs, endMs) - startMs,
      0,
    );
    if (usedMs > lengthMs * WORTHWHILE_SHARE) return [];
    await nameMatrix(leader);
    const excerpts: Excerpt[] = [];
    for (const stretch of stretches)
      excerpts.push({ ...stretch, excerptUri: await copyStretch(input, tracks, stretch) });
    const whole = await Promise.all(excerpts.map((excerpt) => holdsAll(excerpt, leader, lengthMs)));
    if (whole.every(Boolean)) return excerpts;
    for (const { excerptUri } of excerpts) await fileStore.remove(excerptUri);
    return [];
  });
}
