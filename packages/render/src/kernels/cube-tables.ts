import type { Bitmap } from '@svs/edit';

import type { KernelMemory } from './kernel-memory';

/** Enough to cut back and forth between a few filters without filling their tables again. */
const TABLES_KEPT = 3;

/** A lookup table for each cube in use. There are more than a few only if one frame needs them. */
export class CubeTables {
  /** Least recently used first. */
  private readonly tables = new Map<Bitmap, { at: number; usedInFrame: number }>();
  private readonly spare: number[] = [];
  private frame = 0;

  constructor(private readonly memory: KernelMemory) {}

  startFrame(): void {
    this.frame++;
  }

  tableFor(cube: Bitmap): number {
    const at = this.tables.get(cube)?.at ?? this.load(cube);
    this.tables.delete(cube);
    this.tables.set(cube, { at, usedInFrame: this.frame });
    return at;
  }

  private load(cube: Bitmap): number {
    const { memory, tables } = this;
    for (const [oldCube, { at, usedInFrame }] of tables) {
      if (tables.size < TABLES_KEPT || usedInFrame >= this.frame - 1) break;
      tables.delete(oldCube);
      this.spare.push(at);
    }
    const table = this.spare.pop() ?? memory.reserve(memory.kernels.cubeTableBytes());
    memory.borrow(cube.bytes, (rgba) => memory.kernels.loadCube(table, rgba, cube.height));
    return table;
  }
}
