import { entriesIn, likeness } from './samples';

const FADE_MS = 5;
/** The next clip may come in this much early, to meet the wave of the last one in step. */
const LONGEST_SLIP_MS = 5;
/** Below this, two waves are different sounds, and there is no step to meet. */
const SAME_SOUND = 0.8;
/** A phone's sound often stops a frame or two before its picture. A longer gap is real silence. */
const LONGEST_BRIDGE_MS = 90;
const PERIOD_MS = { shortest: 2.5, longest: 20 };

export const FADE_ENTRIES = entriesIn(FADE_MS);
/** How much sound past its end a cue needs for its cut. */
export const SPLICE_MARGIN_MS = FADE_MS + LONGEST_SLIP_MS;

/** The offset, from `first` to `last`, that scores highest. The earliest wins a near tie. */
function bestOffset(first: number, last: number, score: (offset: number) => number) {
  let best = { offset: first, score: score(first) };
  for (let offset = first + 2; offset <= last; offset += 2) {
    const next = score(offset);
    if (next > best.score + 1e-6) best = { offset, score: next };
  }
  return best;
}

/** Fades a wave out over the entries just before `end`. */
export function fadeOut(wave: Float32Array, end = wave.length): void {
  for (let at = Math.max(0, end - FADE_ENTRIES); at < end; at++) {
    wave[at]! *= ((end - at - 1) >> 1) / (FADE_ENTRIES / 2);
  }
}

/**
 * A copy of a wave with exactly `length` entries. One that falls just short is carried on by
 * repeating its last period, since a gap between two takes would be heard as a dip.
 */
export function bridgedTo(length: number, wave: Float32Array): Float32Array {
  const whole = new Float32Array(length);
  whole.set(wave.subarray(0, length));
  if (wave.length >= length) return whole;

  const [shortest, longest] = [entriesIn(PERIOD_MS.shortest), entriesIn(PERIOD_MS.longest)];
  const last = wave.length - FADE_ENTRIES;
  if (length - wave.length > entriesIn(LONGEST_BRIDGE_MS) || last < longest) {
    fadeOut(whole, wave.length);
    return whole;
  }
  const period = bestOffset(shortest, longest, (lag) =>
    likeness(wave, last, wave, last - lag, FADE_ENTRIES),
  ).offset;
  for (let at = last; at < length; at++) {
    const repeated = Math.min(1, (at - last) / FADE_ENTRIES);
    whole[at] = whole[at]! * (1 - repeated) + whole[at - period]! * repeated;
  }
  return whole;
}

/** A copy of a wave that starts `entries` sooner, bridged in the same way. */
export const bridgedBackBy = (entries: number, wave: Float32Array): Float32Array =>
  bridgedTo(wave.length + entries, wave.toReversed()).reverse();

/** How many entries of `wave` to skip so that it starts in step with `tail`. */
export function slipToMeet(tail: Float32Array, wave: Float32Array): number {
  const { offset, score } = bestOffset(0, entriesIn(LONGEST_SLIP_MS), (slip) =>
    likeness(tail, 0, wave, slip, FADE_ENTRIES),
  );
  return score >= SAME_SOUND ? offset : 0;
}

/** Fades from `tail` into the start of `wave`, at a steady level however alike the two are. */
export function fadeInFrom(tail: Float32Array, wave: Float32Array): void {
  const alike = Math.max(0, likeness(tail, 0, wave, 0, FADE_ENTRIES));
  for (let at = 0; at < FADE_ENTRIES; at++) {
    const coming = (at >> 1) / (FADE_ENTRIES / 2);
    const going = 1 - coming;
    const level = Math.sqrt(coming ** 2 + going ** 2 + 2 * alike * coming * going);
    wave[at] = (wave[at]! * coming + tail[at]! * going) / level;
  }
}
