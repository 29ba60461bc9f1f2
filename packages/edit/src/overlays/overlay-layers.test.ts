import { describe, expect, it } from 'vitest';

import { entranceFrameCount, overlayLayers, restingLayer } from './overlay-layers';
import { ENTRANCES, overlaySchema } from './overlay-schema';

const text = (fields = {}) =>
  overlaySchema.parse({ kind: 'text', text: 'A line of words to type', ...fields });
const layersAt = (frame: number, ...overlays) => overlayLayers({ overlays }, frame);

describe('the overlay schema', () => {
  it('needs only a kind and its content, and parses its own output unchanged', () => {
    for (const input of [
      { kind: 'text', text: 'नमस्ते', x: 0.5, y: 0.75 },
      { kind: 'emoji', emoji: '🪔' },
      { kind: 'shape', shape: 'heart' },
    ]) {
      const overlay = overlaySchema.parse(input);
      expect(overlaySchema.parse(overlay)).toEqual(overlay);
    }
  });

  it.each([{ color: 'red' }, { font: 'comic' }, { text: 'a'.repeat(1001) }, { scale: 0 }])(
    'refuses a bad field (%#)',
    (fields) => expect(() => text(fields)).toThrow(),
  );
});

describe('overlayLayers', () => {
  it('shows an overlay from its first frame up to its end, in the order of the list', () => {
    const brief = text({ startMs: 1000, endMs: 2000 });
    const whole = text({ y: 0.25 });
    const shown = (frame: number) => layersAt(frame, brief, whole).map((layer) => layer.overlay);
    expect([29, 30, 59, 60].map(shown)).toEqual([[whole], [brief, whole], [brief, whole], [whole]]);
    expect(layersAt(0, whole)[0]).toMatchObject({ x: 360, y: 320 });
  });

  it.each(ENTRANCES.filter((entrance) => entrance !== 'none'))(
    'moves through %s, is never invisible, and then keeps one key',
    (entrance) => {
      const overlay = text({ entrance, startMs: 1000 });
      const frames = entranceFrameCount(overlay);
      const layers = Array.from({ length: 60 }, (_, step) => layersAt(30 + step, overlay)[0]);
      expect(frames).toBeGreaterThanOrEqual(10);
      expect(new Set(layers.slice(0, frames).map((layer) => layer.key)).size).toBeGreaterThan(8);
      expect(layers.every((layer) => layer.opacity * layer.scale * layer.reveal > 0)).toBe(true);
      expect(new Set(layers.slice(frames).map((layer) => layer.key))).toEqual(
        new Set([restingLayer(overlay).key]),
      );
    },
  );

  it('hurries an entrance so that a brief overlay rests for half of its time', () => {
    const overlay = text({ entrance: 'type', endMs: 400 });
    expect(layersAt(6, overlay)[0].reveal).toBe(1);
  });

  it('gives a different key to whatever looks different', () => {
    const changes = [{}, { color: '#000000' }, { font: 'serif' }, { x: 0.4 }, { rotation: 1 }];
    const keys = changes.map((fields) => restingLayer(text(fields)).key);
    expect(new Set(keys).size).toBe(changes.length);
  });
});
