import { editSchema, EFFECTS, framePlan, TRANSITIONS } from '@svs/edit';
import { expect, it, vi } from 'vitest';

import { createPainter } from '.';
import { loadHeadlessSkia } from './headless';
import { createDiskOverlayPainter } from './overlays/overlay-bitmaps';

// Skia's C++ bindings (cpp/api in its package) mishandle some arguments that CanvasKit accepts,
// so no picture drawn here could show these faults.

const skia = await loadHeadlessSkia();
const canvas = skia.PictureRecorder().beginRecording();
const watch = (sample: object, method: string) =>
  vi.spyOn(Object.getPrototypeOf(sample), method).mock.calls;
const layers = watch(canvas, 'saveLayer');
const colours = watch(skia.Paint(), 'setColor');
const uploads = watch(skia.Data, 'fromBytes');

const segments = [0, 1].map(() => ({ uri: 'a', startMs: 0, endMs: 1500, filterId: 'warm' }));
const edits = [
  ...EFFECTS.map(({ id }) => ({ effects: [{ id, strength: 1 }] })),
  ...TRANSITIONS.map(({ id }) => ({ transitions: [{ id, durationMs: 1500 }] })),
].map((looks) => editSchema.parse({ segments, ...looks }));
const painter = createPainter(skia);
for (const edit of edits) {
  for (let frame = 22; frame < 68; frame += 4) {
    painter.paint(canvas, framePlan(edit, { sources: {}, songBeatsMs: [] }, frame), []);
  }
}

it('bounds each layer with a rectangle that outlives the call', async () => {
  const edit = editSchema.parse({
    segments,
    overlays: [{ kind: 'shape', shape: 'star', entrance: 'fade', startMs: 100 }],
  });
  const overlays = createDiskOverlayPainter(skia);
  await overlays.prepare(edit.overlays);
  const blurs = layers.length;
  overlays.draw(canvas, framePlan(edit, { sources: {}, songBeatsMs: [] }, 5).overlays[0]);
  expect([blurs > 0, layers.length]).toEqual([true, blurs + 1]);
  expect(layers.filter(([, bounds]) => bounds.__typename__ !== 'Rect')).toEqual([]);
});

it('keeps colours within 0 and 1, past which a phone paints black', () => {
  expect(colours.length).toBeGreaterThan(0);
  expect(colours.filter(([colour]) => !colour.every((part) => part >= 0 && part <= 1))).toEqual([]);
});

it('uploads only whole buffers, since a phone ignores where a view starts', () => {
  expect(uploads.length).toBeGreaterThan(0);
  expect(uploads.filter(([bytes]) => bytes.length !== bytes.buffer.byteLength)).toEqual([]);
});
