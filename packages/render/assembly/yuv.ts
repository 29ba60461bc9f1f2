/** The BT.709 limited-range Y, U and V of a colour, in the first three lanes. All are 0–255. */
export function yuvOf(red: f32, green: f32, blue: f32, alpha: f32): v128 {
  const fromRed = f32x4.mul(f32x4.splat(red), f32x4(0.182586, -0.100644, 0.439216, 0));
  const fromGreen = f32x4.mul(f32x4.splat(green), f32x4(0.614231, -0.338572, -0.398942, 0));
  const fromBlue = f32x4.mul(f32x4.splat(blue), f32x4(0.062007, 0.439216, -0.040274, 0));
  // Premultiplied colours carry only their share of the offsets. The last lane is the alpha.
  const offsets = f32x4.mul(f32x4.splat(alpha / 255), f32x4(16, 128, 128, 255));
  return f32x4.add(f32x4.add(fromRed, fromGreen), f32x4.add(fromBlue, offsets));
}

export function yuvOfPixel(rgba: usize): v128 {
  return yuvOf(load<u8>(rgba), load<u8>(rgba, 1), load<u8>(rgba, 2), load<u8>(rgba, 3));
}

/** Rounds four lanes into the first four bytes. */
export function packed(lanes: v128): v128 {
  const whole = i32x4.relaxed_trunc_f32x4_s(f32x4.add(lanes, f32x4.splat(0.5)));
  const halves = i16x8.narrow_i32x4_s(whole, whole);
  return i8x16.narrow_i16x8_u(halves, halves);
}
