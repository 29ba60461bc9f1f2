// A colour cube on YUV frames. Footage uses few of the 65,536 pairs of U and V, so each pair gets
// a row of results for every brightness when it is first met, and pixels are then looked up.

import { evenBytes, oddBytes, storeFirst, widened } from './lanes';
import { LONGEST_ROW } from './sample';
import { packed, yuvOfPixel } from './yuv';

const LARGEST_SIDE = 33;
/** A table holds its cube's side, where its rows end, each pair's row or 0, the cube, the rows. */
const ROWS_END = 4;
const ROW_OF_PAIR = 16;
const CORNERS = ROW_OF_PAIR + 65536 * 4;
const ROWS = CORNERS + LARGEST_SIDE * LARGEST_SIDE * LARGEST_SIDE * 16 + 64;
/**
 * 128 entries of two lumas, U and V, so that a 2×2 group mostly reads one line of the cache.
 * The spare bytes spread rows over the cache.
 */
const ROW_BYTES = 576;
const ENTRY_CHROMA: i16 = 2;
/** For eight 2×2 groups: where to find each of their four lumas, and their colours. */
const PLACES_BYTES = 160;
const places = memory.data((LONGEST_ROW / 16) * PLACES_BYTES, 16);
const rowsOfGroups = memory.data(LONGEST_ROW * 2, 16);

export function cubeTableBytes(): i32 {
  return ROWS + 65536 * ROW_BYTES;
}

/** Starts a table afresh from RGBA slices of red by green, side by side in order of blue. */
export function loadCube(table: usize, rgba: usize, side: i32): void {
  if (side > LARGEST_SIDE) unreachable();
  store<i32>(table, side);
  store<usize>(table, (table + ROWS) & ~63, ROWS_END);
  memory.fill(table + ROW_OF_PAIR, 0, 65536 * 4);
  for (let corner = 0; corner < side * side * side; corner++) {
    v128.store(table + CORNERS + corner * 16, yuvOfPixel(rgba + corner * 4));
  }
}

function between(from: v128, to: v128, part: v128): v128 {
  return f32x4.add(from, f32x4.mul(f32x4.sub(to, from), part));
}

function alongRed(corner: usize, part: v128): v128 {
  return between(v128.load(corner), v128.load(corner, 16), part);
}

/** The cube's Y, U and V at a place whose first three lanes are red, green and blue. */
function lookUp(corners: usize, side: i32, place: v128): v128 {
  const held = f32x4.pmin(f32x4.pmax(place, f32x4.splat(0)), f32x4.splat((side as f32) - 1.0001));
  const whole = i32x4.trunc_sat_f32x4_s(held);
  const parts = f32x4.sub(held, f32x4.convert_i32x4_s(whole));
  const blueStep = side * 16;
  const greenStep = side * blueStep;
  const near =
    corners +
    i32x4.extract_lane(whole, 0) * 16 +
    i32x4.extract_lane(whole, 1) * greenStep +
    i32x4.extract_lane(whole, 2) * blueStep;
  const far = near + greenStep;
  const red = f32x4.splat(f32x4.extract_lane(parts, 0));
  const blue = f32x4.splat(f32x4.extract_lane(parts, 2));
  return between(
    between(alongRed(near, red), alongRed(near + blueStep, red), blue),
    between(alongRed(far, red), alongRed(far + blueStep, red), blue),
    f32x4.splat(f32x4.extract_lane(parts, 1)),
  );
}

function addRow(table: usize, pair: u32): void {
  const side = load<i32>(table);
  const row = load<usize>(table, ROWS_END);
  store<usize>(table, row + ROW_BYTES, ROWS_END);
  store<usize>(table + pair * 4, row, ROW_OF_PAIR);
  const u = (((pair >> 8) as f32) - 128) / 224;
  const v = (((pair & 255) as f32) - 128) / 224;
  const colour = f32x4(1.5748 * v, -0.1873 * u - 0.4681 * v, 1.8556 * u, 0);
  const last = f32x4.splat((side - 1) as f32);
  const step = f32x4.mul(f32x4.splat(4.0 / 219), last);
  let place = f32x4.mul(f32x4.sub(colour, f32x4.splat(16.0 / 219)), last);
  let darker = lookUp(table + CORNERS, side, place);
  for (let luma = 0; luma < 256; luma += 4) {
    place = f32x4.add(place, step);
    const lighter = lookUp(table + CORNERS, side, place);
    const from = f32x4.splat(f32x4.extract_lane(darker, 0));
    const to = f32x4.splat(f32x4.extract_lane(lighter, 0));
    const lumas = i32x4.extract_lane(packed(between(from, to, f32x4(0, 0.25, 0.5, 0.75))), 0);
    const first = i32x4.extract_lane(packed(between(darker, lighter, f32x4.splat(0.2))), 0);
    const second = i32x4.extract_lane(packed(between(darker, lighter, f32x4.splat(0.7))), 0);
    store<u32>(row + luma * 2, (lumas & 0xffff) | ((first >> 8) << 16));
    store<u32>(row + luma * 2, (lumas >>> 16) | ((second >> 8) << 16), 4);
    darker = lighter;
  }
}

function rowsOfPairs(table: usize, pairs: v128): v128 {
  const slots = i32x4.add(i32x4.shl(pairs, 2), i32x4.splat((table + ROW_OF_PAIR) as i32));
  let rows = v128.load32_zero(i32x4.extract_lane(slots, 0));
  rows = v128.load32_lane(i32x4.extract_lane(slots, 1), rows, 1);
  rows = v128.load32_lane(i32x4.extract_lane(slots, 2), rows, 2);
  return v128.load32_lane(i32x4.extract_lane(slots, 3), rows, 3);
}

/** Notes the rows of 2×2 groups, eight at a time, and returns the first eight that lack one. */
function findRows(table: usize, us: usize, vs: usize, group: i32, groups: i32): i32 {
  for (; group < groups; group += 8) {
    const pairs = v128.or(i16x8.shl(widened(us + group), 8), widened(vs + group));
    const first = rowsOfPairs(table, i32x4.extend_low_i16x8_u(pairs));
    const second = rowsOfPairs(table, i32x4.extend_high_i16x8_u(pairs));
    if (!i32x4.all_true(i32x4.min_u(first, second))) break;
    v128.store(rowsOfGroups + group * 4, first);
    v128.store(rowsOfGroups + group * 4, second, 16);
  }
  return group;
}

function placesOfLumas(lumas: v128): v128 {
  return i16x8.add(lumas, i16x8.shl(i16x8.shr_u(lumas, 1), 1));
}

function notePlaces(at: usize, first: v128, second: v128, offsets: v128): void {
  v128.store(at, i32x4.add(first, i32x4.extend_low_i16x8_u(offsets)));
  v128.store(at, i32x4.add(second, i32x4.extend_high_i16x8_u(offsets)), 16);
}

/** Two bytes from each of eight noted places. */
function gathered(at: usize): v128 {
  let lanes = v128.load16_splat(load<usize>(at));
  lanes = v128.load16_lane(load<usize>(at, 4), lanes, 1);
  lanes = v128.load16_lane(load<usize>(at, 8), lanes, 2);
  lanes = v128.load16_lane(load<usize>(at, 12), lanes, 3);
  lanes = v128.load16_lane(load<usize>(at, 16), lanes, 4);
  lanes = v128.load16_lane(load<usize>(at, 20), lanes, 5);
  lanes = v128.load16_lane(load<usize>(at, 24), lanes, 6);
  return v128.load16_lane(load<usize>(at, 28), lanes, 7);
}

function gatheredLumas(at: usize): v128 {
  return v128.or(evenBytes(gathered(at)), i16x8.shl(gathered(at + 32), 8));
}

/**
 * All of a pair of rows' places are worked out before any is read. That leaves a loop of
 * independent loads, whose cache misses overlap.
 */
function recolourRows(upper: usize, us: usize, vs: usize, groups: i32): void {
  const lower = upper + groups * 2;
  for (let group = 0, at = places; group < groups; group += 8, at += PLACES_BYTES) {
    const first = v128.load(rowsOfGroups + group * 4);
    const second = v128.load(rowsOfGroups + group * 4, 16);
    const above = v128.load(upper + group * 2);
    const below = v128.load(lower + group * 2);
    notePlaces(at, first, second, placesOfLumas(evenBytes(above)));
    notePlaces(at + 32, first, second, placesOfLumas(oddBytes(above)));
    notePlaces(at + 64, first, second, placesOfLumas(evenBytes(below)));
    notePlaces(at + 96, first, second, placesOfLumas(oddBytes(below)));
    const sums = i16x8.add(
      i16x8.extadd_pairwise_i8x16_u(above),
      i16x8.extadd_pairwise_i8x16_u(below),
    );
    const chromas = i16x8.add(i16x8.shl(i16x8.shr_u(sums, 3), 2), i16x8.splat(ENTRY_CHROMA));
    notePlaces(at + 128, first, second, chromas);
  }
  for (let group = 0, at = places; group < groups; group += 8, at += PLACES_BYTES) {
    const colours = gathered(at + 128);
    const u = i8x16.narrow_i16x8_u(evenBytes(colours), colours);
    const v = i8x16.narrow_i16x8_u(oddBytes(colours), colours);
    const left = groups - group;
    if (left >= 8) {
      v128.store(upper + group * 2, gatheredLumas(at));
      v128.store(lower + group * 2, gatheredLumas(at + 64));
      v128.store64_lane(us + group, u, 0);
      v128.store64_lane(vs + group, v, 0);
    } else {
      storeFirst(upper + group * 2, gatheredLumas(at), left * 2);
      storeFirst(lower + group * 2, gatheredLumas(at + 64), left * 2);
      storeFirst(us + group, u, left);
      storeFirst(vs + group, v, left);
    }
  }
}

/** Recolours a frame of any even size, in place. */
export function applyCube(frame: usize, width: i32, height: i32, table: usize): void {
  const groups = width >> 1;
  for (let row = 0; row < height; row += 2) {
    const us = frame + width * height + (row >> 1) * groups;
    const vs = us + (height >> 1) * groups;
    for (let group = 0; ;) {
      group = findRows(table, us, vs, group, groups);
      if (group >= groups) break;
      for (let at = group; at < group + 8; at++) {
        const pair = ((load<u8>(us + at) as u32) << 8) | load<u8>(vs + at);
        if (!load<usize>(table + pair * 4, ROW_OF_PAIR)) addRow(table, pair);
      }
    }
    recolourRows(frame + row * width, us, vs, groups);
  }
}
