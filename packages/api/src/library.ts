import { z } from 'zod';

export const soundSchema = z.object({
  id: z.string(),
  title: z.string(),
  artist: z.string(),
  kind: z.enum(['music', 'effect']),
  /** A heading in the picker, such as "Indian" or "Comedy". */
  category: z.string(),
  /** Words that a search also finds it by: style, mood, instruments. */
  tags: z.array(z.string()),
  durationMs: z.int(),
  fileKey: z.string(),
  /** The AAC file's path on this server. It needs no sign-in and answers range requests. */
  url: z.string(),
  /** How many posted videos use it. */
  useCount: z.int(),
  trending: z.boolean(),
  /** Null for a sound with no steady beat, whose `beatsMs` is then empty. */
  bpm: z.number().nullable(),
  beatsMs: z.array(z.int()),
  /** Loudness from 0 to 100 at even steps from start to end. */
  waveform: z.array(z.int()),
});

/** The whole library, the most used of the last week first. */
export const soundListSchema = z.object({ items: z.array(soundSchema), nextCursor: z.null() });

export const lookEntrySchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(['filter', 'effect', 'transition']),
  group: z.string(),
  /** The look's defaults and, for a filter, its grading parameters. */
  params: z.record(z.string(), z.unknown()),
});

export const lookListSchema = z.object({ items: z.array(lookEntrySchema), nextCursor: z.null() });

export type Sound = z.infer<typeof soundSchema>;
export type SoundList = z.infer<typeof soundListSchema>;
export type LookEntry = z.infer<typeof lookEntrySchema>;
export type LookList = z.infer<typeof lookListSchema>;
