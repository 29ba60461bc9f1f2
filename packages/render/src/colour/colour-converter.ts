import { KernelMemory } from '../kernels/kernel-memory';
import type { YuvFrame } from '../kernels/planes';
import type { SourceColour } from './source-colour';
import { toStandardColour } from './to-standard';

const TEN_BIT_LEVELS = 1024;
const NODES = 33;
/** On the 8-bit scale. */
const NODE_SPACING = 256 / (NODES - 1);

export interface ColourConverter {
  /** Writes a 10-bit frame in a source's colours into `target`, as 8-bit BT.709. */
  convert(frame: YuvFrame, colour: SourceColour, target: Uint8Array): void;
}

/** The two tables that `assembly/convert-colour.ts` describes. */
function tablesFor(colour: SourceColour): Float32Array[] {
  const greys = Float32Array.from(
    { length: TEN_BIT_LEVELS + 1 },
    (_, level) => toStandardColour(level / 4, 128, 128, colour)[0],
  );
  const cube = new Float32Array(4 * NODES ** 3);
  for (let node = 0; node < NODES ** 3; node++) {
    const y = (node % NODES) * NODE_SPACING;
    const u = (Math.floor(node / NODES) % NODES) * NODE_SPACING;
    const v = Math.floor(node / NODES ** 2) * NODE_SPACING;
    cube.set(toStandardColour(y, u, v, colour), 4 * node);
    cube[4 * node]! -= greys[4 * y]!;
  }
  return [greys, cube];
}

/** Tone mapping and changes of matrix or primaries, none of which every ffmpeg build does well. */
export async function openColourConverter(): Promise<ColourConverter> {
  const memory = await KernelMemory.open();
  const loaded = new Map<string, number[]>();
  return {
    convert({ width, height, data }, colour, target) {
      const key = `${colour.matrix} ${colour.transfer} ${colour.primaries}`;
      const tables =
        loaded.get(key) ??
        tablesFor(colour).map((table) => memory.copyIn(new Uint8Array(table.buffer)));
      loaded.set(key, tables);
      memory.borrow(data, (from) =>
        memory.borrow(target.length, (to) => {
          memory.kernels.convertColour(to, from, width, height, ...tables);
          target.set(memory.view(to, target.length));
        }),
      );
    },
  };
}
