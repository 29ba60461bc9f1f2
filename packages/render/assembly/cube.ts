// A colour cube on YUV frames. Footage uses few of the 65,536 pairs of U and V, so each pair gets
// a row of results for every brightness when it is first met, and pixels are then looked up.

import { packed, yuvOfPixel } from './yuv';

const LARGEST_SIDE = 33;
/** A table holds its cube's side, where its rows end, each pair's row or 0, the cube, the rows. */
const ROWS_END = 4;
const ROW_OF_PAIR = 16;
const CORNERS = ROW_OF_PAIR + 65536 * 4;
const ROWS = CORNERS + LARGEST_SIDE * LARGEST_SIDE * LARGEST_SIDE * 16 + 64;
/** 256 lumas, then U and V for 128 brightnesses. The spare bytes spread rows over the cache. */
const ROW_BYTES = 576;
const ROW_CHROMA = 256;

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
    v128.store32_lane(row + luma, packed(between(from, to, f32x4(0, 0.25, 0.5, 0.75))), 0);
    const first = i32x4.extract_lane(packed(between(darker, lighter, f32x4.splat(0.2))), 0);
    const second = i32x4.extract_lane(packed(between(darker, lighter, f32x4.splat(0.7))), 0);
    store<u16>(row + luma, first >> 8, ROW_CHROMA);
    store<u16>(row + luma, second >> 8, ROW_CHROMA + 2);
    darker = lighter;
  }
}

/**
 * Recolours 2×2 groups from `group` on, along one pair of rows, until it meets a pair of U and V
 * that has no row yet. It returns that group. A loop with no calls keeps its values in registers.
 */
function recolourKnown(
  table: usize,
  upper: usize,
  us: usize,
  vs: usize,
  group: i32,
  groups: i32,
): i32 {
  const lower = upper + groups * 2;
  for (; group < groups; group++) {
    const pair = ((load<u8>(us + group) as u32) << 8) | load<u8>(vs + group);
    const results = load<usize>(table + pair * 4, ROW_OF_PAIR);
    if (!results) break;
    const a: u32 = load<u8>(upper + group * 2);
    const b: u32 = load<u8>(upper + group * 2, 1);
    const c: u32 = load<u8>(lower + group * 2);
    const d: u32 = load<u8>(lower + group * 2, 1);
    store<u16>(upper + group * 2, load<u8>(results + a) | ((load<u8>(results + b) as u32) << 8));
    store<u16>(lower + group * 2, load<u8>(results + c) | ((load<u8>(results + d) as u32) << 8));
    const colour: u32 = load<u16>(results + (((a + b + c + d) >> 2) & 254), ROW_CHROMA);
    store<u8>(us + group, colour);
    store<u8>(vs + group, colour >> 8);
  }
  return group;
}

/** Recolours a frame of any even size, in place. */
export function applyCube(frame: usize, width: i32, height: i32, table: usize): void {
  const groups = width >> 1;
  for (let row = 0; row < height; row += 2) {
    const us = frame + width * height + (row >> 1) * groups;
    const vs = us + (height >> 1) * groups;
    for (let group = 0; ;) {
      group = recolourKnown(table, frame + row * width, us, vs, group, groups);
      if (group === groups) break;
      addRow(table, ((load<u8>(us + group) as u32) << 8) | load<u8>(vs + group));
    }
  }
}
