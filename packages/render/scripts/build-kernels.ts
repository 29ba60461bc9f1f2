import { mkdir, readdir, rename, stat } from 'node:fs/promises';
import path from 'node:path';

import { assetPath } from '../src/assets';

const SOURCES = path.join(import.meta.dirname, '../assembly');

const changedMs = (file: string) =>
  stat(file).then(
    ({ mtimeMs }) => mtimeMs,
    () => 0,
  );

/** Compiles the kernels to `assets/kernels.wasm`, unless that is newer than their sources. */
export async function setup(): Promise<void> {
  const target = assetPath('kernels.wasm');
  const sources = (await readdir(SOURCES)).map((name) => path.join(SOURCES, name));
  const changes = await Promise.all([...sources, import.meta.filename].map(changedMs));
  if ((await changedMs(target)) > Math.max(...changes)) return;

  const { main } = await import('assemblyscript/asc');

  await mkdir(path.dirname(target), { recursive: true });
  const unfinished = `${target}.${process.pid}.wasm`;
  const { error, stderr } = await main([
    path.relative('.', path.join(SOURCES, 'index.ts')),
    ...[
      '--outFile',
      unfinished,
      '--runtime',
      'stub',
      '--enable',
      'simd,relaxed-simd',
      '--use',
      'abort=',
    ],
    ...['--importMemory', '--noAssert', '-O3'],
  ]);
  if (error) throw new Error(`The kernels did not compile.\n${stderr.toString()}`);
  await rename(unfinished, target);
}

if (process.argv[1] === import.meta.filename) await setup();
