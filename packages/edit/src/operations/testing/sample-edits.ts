import { editSchema } from '../../schema/edit';

const video = { kind: 'video', width: 720, height: 1280, hasAudio: true } as const;

export const sources = {
  a: { ...video, durationMs: 10_000 },
  b: { ...video, durationMs: 10_000 },
  c: { ...video, durationMs: 10_000 },
  photo: { ...video, kind: 'photo', durationMs: 0, hasAudio: false },
  voice: { ...video, kind: 'audio', durationMs: 3000 },
} as const;

export const beatsEvery = (stepMs: number) => Array.from({ length: 200 }, (_, n) => n * stepMs);

/** Clips `a`, `b` and `c`, two seconds each, with a second of spare footage before each. */
export const threeClips = (rest = {}) =>
  editSchema.parse({
    segments: ['a', 'b', 'c'].map((id) => ({ id, uri: id, startMs: 1000, endMs: 3000 })),
    ...rest,
  });

/** Three two-second takes sung one after another, from five seconds into the song. */
export const threeTakes = (startMs = 0) =>
  editSchema.parse({
    segments: ['a', 'b', 'c'].map((id, index) => ({
      id,
      uri: id,
      startMs,
      endMs: startMs + 2000,
      songMs: 5000 + index * 2000 - startMs,
    })),
    soundId: 'song',
    soundOffsetMs: 5000,
  });
