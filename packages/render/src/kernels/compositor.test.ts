import { editFrameCount, EFFECTS, FILTERS, framePlan, TRANSITIONS, type Edit } from '@svs/edit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  SAMPLE_CONTEXT,
  sampleClip,
  sampleEdit,
  sampleFootage,
} from '../../scripts/looks/look-samples';
import { openCompositor } from '.';

const compositor = await openCompositor({ overlays: [] });

async function drawn(edit: Edit, frame: number, by = compositor) {
  const plan = framePlan(edit, SAMPLE_CONTEXT, frame);
  return by.draw(plan, await sampleFootage(plan));
}

it('hands a plain frame on without copying it', async () => {
  const [footage] = await sampleFootage(framePlan(sampleEdit(), SAMPLE_CONTEXT, 0));
  expect((await drawn(sampleEdit(), 0)) === footage.data).toBe(true);
});

it('refuses footage of the wrong size', () => {
  const small = { width: 2, height: 2, data: new Uint8Array(6) };
  const plan = framePlan(sampleEdit(), SAMPLE_CONTEXT, 0);
  expect(() => compositor.draw(plan, [small])).toThrow('Source 0 must be a 720×1280 frame.');
});

it('needs no more memory for a hundred clips than for the first dozen', async () => {
  const edit = sampleEdit({
    segments: Array.from({ length: 100 }, (_, index) =>
      sampleClip('friends', {
        endMs: 134,
        filterId: FILTERS[index % FILTERS.length].id,
        adjustments: { warmth: index / 100 },
      }),
    ),
    transitions: Array(99).fill('fade'),
    effects: [
      'vhs',
      'thermal',
      'glow',
      'echo',
      'mirror',
      'blur',
      'vignette',
      'flash',
      'hearts',
      'letterbox',
    ],
  });
  const fresh = await openCompositor(edit);
  const reserved = [];
  for (let frame = 0; frame < editFrameCount(edit); frame += 4) {
    await drawn(edit, frame, fresh);
    reserved.push(fresh.reservedBytes());
  }
  expect(reserved.at(-1)).toBe(reserved[12]);
});

it('draws every pixel of any frame from its plan alone, whatever was drawn before', async () => {
  const idOf = (looks) => fc.constantFrom(...looks.map(({ id }) => id));
  const anyEdit = fc.record({
    segments: fc.tuple(
      ...[0, 1].map(() => fc.constantFrom('friends', 'wide').map((uri) => sampleClip(uri))),
    ),
    transitions: fc.tuple(idOf(TRANSITIONS).map((id) => ({ id, durationMs: 2000 }))),
    effects: fc.array(fc.record({ id: idOf(EFFECTS), strength: fc.constantFrom(0.01, 0.37, 1) }), {
      maxLength: 3,
    }),
  });
  const other = await openCompositor({ overlays: [] });
  const scribble = sampleEdit({ effects: ['thermal', 'prism', 'glow', 'wave'] });
  const check = async (changes, frame) => {
    const edit = sampleEdit(changes);
    await drawn(scribble, 100, other);
    const expected = Buffer.from(await drawn(edit, frame, other));
    expect(expected.equals(await drawn(edit, frame))).toBe(true);
  };
  const frames = fc.oneof(fc.integer({ min: 30, max: 89 }), fc.constantFrom(30, 59, 60, 89));
  await fc.assert(fc.asyncProperty(anyEdit, frames, check), { seed: 7, numRuns: 120 });
});
