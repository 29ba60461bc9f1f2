/**
 * Fills a plane with blocks laid out from its centre. Each takes the average of the `patch` by
 * `patch` pixels (1 or 2) that start `inset` into it.
 */
export function mosaicPlane(
  to: usize,
  from: usize,
  width: i32,
  height: i32,
  cell: i32,
  inset: i32,
  patch: i32,
): void {
  const further = patch - 1;
  for (let top = ((height / 2) % cell) - cell; top < height; top += cell) {
    const firstRow = max(top, 0);
    const endRow = min(top + cell, height);
    if (endRow <= firstRow) continue;
    const read = from + min(max(top + inset, 0), height - patch) * width;
    const written = to + firstRow * width;
    for (let left = ((width / 2) % cell) - cell; left < width; left += cell) {
      const upper = read + min(max(left + inset, 0), width - patch);
      const lower = upper + further * width;
      const sum =
        (load<u8>(upper) as u32) +
        load<u8>(upper + further) +
        load<u8>(lower) +
        load<u8>(lower + further);
      const level = i8x16.splat(((sum + 2) >> 2) as i8);
      const end = min(left + cell, width);
      // What spills past a block is covered by the next one.
      for (let x = max(left, 0); x < end; x += 16) v128.store(written + x, level);
    }
    for (let row = firstRow + 1; row < endRow; row++) memory.copy(to + row * width, written, width);
  }
}
