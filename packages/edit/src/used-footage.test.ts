import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  editFrameCount,
  editSchema,
  planSources,
  rebaseOnExcerpts,
  soundPlan,
  usedFootage,
} from '.';

const LENGTH_MS = 600_000;
const FACTS = { kind: 'video', durationMs: LENGTH_MS, width: 720, height: 1280, hasAudio: true };

const stretch = fc
  .record({
    uri: fc.constantFrom('a', 'b'),
    startMs: fc.oneof(fc.nat(3000), fc.nat(590_000)),
    lengthMs: fc.integer({ min: 400, max: 3000 }),
  })
  .map(({ lengthMs, ...rest }) => ({ ...rest, endMs: rest.startMs + lengthMs }));

const edits = fc
  .record({
    segments: fc.array(
      fc.tuple(stretch, fc.constantFrom(0.25, 1, 4)).map(([part, speed]) => ({ ...part, speed })),
      { minLength: 1, maxLength: 6 },
    ),
    transitions: fc.array(
      fc.record({ id: fc.constantFrom('none', 'fade'), durationMs: fc.nat(3000) }),
      { maxLength: 5 },
    ),
    voiceOvers: fc.array(
      stretch.map((part) => ({ ...part, uri: 'voice', atMs: 0 })),
      { maxLength: 2 },
    ),
    soundUri: fc.constantFrom(null, 'song'),
    soundOffsetMs: fc.nat(500_000),
    musicStartMs: fc.option(fc.nat(2000), { nil: undefined }),
  })
  .map((edit) => editSchema.parse(edit));

it('an edit rebased on just its used footage shows and plays the same moments', () => {
  fc.assert(
    fc.property(edits, (edit) => {
      const excerpts = usedFootage(edit).map((used, index) => ({
        ...used,
        excerptUri: `part-${index}`,
      }));
      const sources = Object.fromEntries([
        ...excerpts.map(({ uri }) => [uri, FACTS]),
        ...excerpts.map(({ excerptUri, startMs, endMs }) => [
          excerptUri,
          { ...FACTS, durationMs: Math.min(LENGTH_MS, endMs) - startMs },
        ]),
      ]);
      const context = { sources, songBeatsMs: [] };
      const rebased = rebaseOnExcerpts(edit, excerpts);
      const moment = (uri, ms) => `${uri} ${ms.toFixed(1)}`;
      const originalMoment = (partUri, ms) => {
        const { uri, startMs } = excerpts.find(({ excerptUri }) => excerptUri === partUri);
        return moment(uri, startMs + ms);
      };

      expect(editFrameCount(rebased)).toBe(editFrameCount(edit));
      const shown = (version, name) =>
        Array.from({ length: editFrameCount(edit) }, (_, frame) =>
          planSources(version, context, frame).map(({ uri, sourceMs }) => name(uri, sourceMs)),
        ).join();
      expect(shown(rebased, originalMoment)).toBe(shown(edit, moment));
      const heard = (version, name) =>
        soundPlan(version, context, {}).cues.map(({ source, fileMs }) => name(source.uri, fileMs));
      expect(heard(rebased, originalMoment)).toEqual(heard(edit, moment));
    }),
    { seed: 7, numRuns: 60 },
  );
});

it('footage that several segments use is there once', () => {
  const segments = [1000, 1500, 60_000].map((startMs) => ({
    uri: 'a',
    startMs,
    endMs: startMs + 2000,
  }));
  const used = usedFootage(editSchema.parse({ segments }));
  expect(
    used.map(({ startMs, endMs }) => [startMs, endMs].map((ms) => Math.round(ms / 500) * 500)),
  ).toEqual([
    [1000, 3500],
    [60_000, 62_000],
  ]);
});
