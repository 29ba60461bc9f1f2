/** Fills a plane with blocks laid out from its centre. Each takes the pixel `inset` into it. */
export function mosaicPlane(
  to: usize,
  from: usize,
  width: i32,
  height: i32,
  cell: i32,
  inset: i32,
): void {
  for (let top = ((height / 2) % cell) - cell; top < height; top += cell) {
    const firstRow = max(top, 0);
    const endRow = min(top + cell, height);
    if (endRow <= firstRow) continue;
    const read = from + min(max(top + inset, 0), height - 1) * width;
    const written = to + firstRow * width;
    for (let left = ((width / 2) % cell) - cell; left < width; left += cell) {
      const level = v128.load8_splat(read + min(max(left + inset, 0), width - 1));
      const end = min(left + cell, width);
      // What spills past a block is covered by the next one.
      for (let x = max(left, 0); x < end; x += 16) v128.store(written + x, level);
    }
    for (let row = firstRow + 1; row < endRow; row++) memory.copy(to + row * width, written, width);
  }
}
