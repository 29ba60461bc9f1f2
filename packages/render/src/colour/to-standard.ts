import type { SourceColour } from './source-colour';
import { lumaOf, rgbOfYuv, yuvOfRgb, type Triple } from './yuv';

/** HDR's diffuse white (ITU-R BT.2408), which linear light calls 1 here. */
const WHITE_NITS = 203;
/** HLG's nominal peak, and what phones master PQ to. Anything brighter becomes white. */
const PEAK = 1000 / WHITE_NITS;
/** Light below this is kept as it is, and the rest is rolled off. */
const KNEE = 0.25;
const DISPLAY_GAMMA = 2.4;

const TO_BT709: Record<'p3' | 'bt2020', [Triple, Triple, Triple]> = {
  p3: [
    [1.2249, -0.2249, 0],
    [-0.0421, 1.0421, 0],
    [-0.0196, -0.0786, 1.0982],
  ],
  bt2020: [
    [1.6605, -0.5876, -0.0729],
    [-0.1246, 1.1329, -0.0083],
    [-0.0182, -0.1006, 1.1188],
  ],
};

const each = ([r, g, b]: Triple, change: (value: number) => number): Triple => [
  change(r),
  change(g),
  change(b),
];

/** SMPTE ST 2084. */
function pqNits(signal: number): number {
  const power = signal ** (1 / 78.84375);
  return 10_000 * (Math.max(0, power - 0.8359375) / (18.8515625 - 18.6875 * power)) ** 6.277394636;
}

/** ITU-R BT.2100. */
const hlgScene = (signal: number): number =>
  signal <= 0.5
    ? (signal * signal) / 3
    : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;

function linearLight(signal: Triple, transfer: SourceColour['transfer']): Triple {
  if (transfer === 'sdr') return each(signal, (value) => value ** DISPLAY_GAMMA);
  if (transfer === 'pq') return each(signal, (value) => pqNits(value) / WHITE_NITS);
  const scene = each(signal, hlgScene);
  const gain = PEAK * lumaOf(scene, 'bt2020') ** 0.2;
  return each(scene, (value) => value * gain);
}

/** Reinhard's curve above the knee, meeting it smoothly and reaching 1 at the peak. */
function rolledOff(light: number): number {
  if (light <= KNEE) return light;
  const over = (light - KNEE) / (1 - KNEE);
  const top = (PEAK - KNEE) / (1 - KNEE);
  return Math.min(1, KNEE + ((1 - KNEE) * over * (1 + over / top ** 2)) / (1 + over));
}

/** Scaling all three alike keeps the hue: rolled off one by one, a blue sky turns cyan. */
function toneMapped(light: Triple): Triple {
  const brightest = Math.max(...light);
  if (brightest <= KNEE) return light;
  const gain = rolledOff(brightest) / brightest;
  return each(light, (value) => value * gain);
}

/** One limited-range colour of a source, on the 8-bit scale, as standard-range BT.709. */
export function toStandardColour(y: number, u: number, v: number, colour: SourceColour): Triple {
  const signal = rgbOfYuv(y, u, v, colour.matrix);
  if (colour.transfer === 'sdr' && colour.primaries === 'bt709') return yuvOfRgb(signal);

  let light = linearLight(
    each(signal, (value) => Math.min(1, Math.max(0, value))),
    colour.transfer,
  );
  if (colour.primaries !== 'bt709') {
    const [r, g, b] = light;
    light = TO_BT709[colour.primaries].map((row) =>
      Math.max(0, row[0] * r + row[1] * g + row[2] * b),
    ) as Triple;
  }
  if (colour.transfer !== 'sdr') light = toneMapped(light);
  return yuvOfRgb(each(light, (value) => Math.min(1, value) ** (1 / DISPLAY_GAMMA)));
}
