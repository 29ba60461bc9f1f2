import { describe, expect, it } from 'vitest';

import { adjustmentsSchema } from '../../schema/segment';
import { rgbOf } from '../bitmaps';
import { filterCube, FILTERS } from '../catalogue';
import type { Bitmap, Rgb } from '../primitives';
import { applyGrade } from './apply-grade';

/** The Monk Skin Tone Scale, light to dark (Ellis Monk and Google, CC BY 4.0). */
const SKIN_TONES = [
  '#f6ede4',
  '#f3e7db',
  '#f7ead0',
  '#eadaba',
  '#d7bd96',
  '#a07e56',
  '#825c43',
  '#604134',
  '#3a312a',
  '#292420',
].map(rgbOf);
const MID_GREY: Rgb = [0.5, 0.5, 0.5];

const lumaOf = ([red, green, blue]: Rgb) => 0.2126 * red + 0.7152 * green + 0.0722 * blue;
const chromaOf = (colour: Rgb) => Math.max(...colour) - Math.min(...colour);

function through({ height: side, bytes }: Bitmap, colour: Rgb): Rgb {
  const places = colour.map((level) => Math.min(level * (side - 1), side - 1.0001));
  const result = [0, 0, 0];
  for (let corner = 0; corner < 8; corner++) {
    const nodes = places.map((place, axis) => Math.floor(place) + ((corner >> axis) & 1));
    const weight = nodes.reduce((all, node, axis) => all * (1 - Math.abs(node - places[axis])), 1);
    const at = ((nodes[1] * side + nodes[2]) * side + nodes[0]) * 4;
    for (const channel of [0, 1, 2]) result[channel] += (weight * bytes[at + channel]) / 255;
  }
  return result;
}

const adjusted = (changes: object, colour: Rgb) =>
  through(filterCube(null, 1, adjustmentsSchema.parse(changes)), colour);

describe.each(FILTERS)('the $id filter', ({ id, group, grade }) => {
  const cube = filterCube(id);
  const skins = SKIN_TONES.map((tone) => through(cube, tone));
  const lifts = skins.map((skin, tone) => lumaOf(skin) - lumaOf(SKIN_TONES[tone]));

  it('does not lighten skin', () => {
    expect(lifts.reduce((sum, lift) => sum + lift) / lifts.length).toBeLessThan(0.015);
    // Brown skin most of all. Only a matte black may lift the very darkest tones a little more.
    expect(Math.max(...lifts.slice(5, 8))).toBeLessThan(0.03);
    expect(Math.max(...lifts)).toBeLessThan(0.07);
  });

  it('keeps dark skin out of the blacks, and every tone apart', () => {
    expect(lumaOf(skins[9])).toBeGreaterThan(lumaOf(SKIN_TONES[9]) / 2);
    for (let tone = 3; tone < 10; tone++) {
      expect(lumaOf(skins[tone - 1]) - lumaOf(skins[tone])).toBeGreaterThan(0.02);
    }
  });

  it.skipIf(['Night', 'Black and white'].includes(group))('never turns skin green or blue', () => {
    for (const [red, green, blue] of skins.slice(4, 8)) {
      expect(red).toBeGreaterThan(Math.max(green, blue));
    }
  });

  it('is held by its cube to within a few levels', () => {
    for (const [tone, skin] of skins.entries()) {
      const exact = Float32Array.from(SKIN_TONES[tone]);
      applyGrade(exact, grade);
      expect(Math.abs(lumaOf(skin) - lumaOf([...exact])) * 255).toBeLessThan(2.5);
    }
  });
});

it('needs no cube where nothing would change', () => {
  expect(filterCube(null, 1, adjustmentsSchema.parse({}))).toBeNull();
  expect(filterCube('warm', 0)).toBeNull();
  expect(filterCube('not-a-filter')).toBeNull();
});

it('goes half-way at half strength', () => {
  const colour: Rgb = [0.75, 0.25, 0.125];
  const [half, full] = [0.5, 1].map((strength) => through(filterCube('mono', strength), colour));
  expect(chromaOf(full)).toBe(0);
  half.forEach((level, channel) =>
    expect(level).toBeCloseTo((colour[channel] + full[channel]) / 2, 2),
  );
});

it('applies adjustments on top of the filter', () => {
  const [red, , blue] = through(
    filterCube('mono', 1, adjustmentsSchema.parse({ warmth: 1 })),
    MID_GREY,
  );
  expect(red - blue).toBeGreaterThan(0.1);
});

it.each([
  ['exposure', (value) => lumaOf(adjusted({ exposure: value }, MID_GREY))],
  ['contrast', (value) => -lumaOf(adjusted({ contrast: value }, [0.25, 0.25, 0.25]))],
  ['saturation', (value) => chromaOf(adjusted({ saturation: value }, [0.6, 0.45, 0.4]))],
  ['warmth', (value) => -adjusted({ warmth: value }, MID_GREY)[2]],
  ['highlights', (value) => lumaOf(adjusted({ highlights: value }, [0.75, 0.75, 0.75]))],
  ['shadows', (value) => lumaOf(adjusted({ shadows: value }, [0.25, 0.25, 0.25]))],
])('%s rises steadily from -1 to 1', (_, measure) => {
  const levels = [-1, -0.3, 0.3, 1].map(measure);
  levels.slice(1).forEach((level, step) => expect(level - levels[step]).toBeGreaterThan(0.03));
});

it('never inverts the tones, even with every adjustment at an extreme', () => {
  const names = ['exposure', 'contrast', 'highlights', 'shadows', 'warmth'];
  for (let signs = 0; signs < 2 ** names.length; signs++) {
    const changes = Object.fromEntries(
      names.map((name, bit) => [name, (signs >> bit) & 1 ? 1 : -1]),
    );
    const greys = Array.from({ length: 17 }, (_, step) =>
      lumaOf(adjusted(changes, Array(3).fill(step / 16))),
    );
    expect(greys).toEqual(greys.toSorted((one, other) => one - other));
  }
});
