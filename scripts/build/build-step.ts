import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

export interface BuildStep {
  title: string;
  /** Files and folders. Tests among them are passed over. */
  inputs: string[];
  output: string;
  run(): Promise<unknown>;
}

const STAMPS = '.cache/build';
const TEST_FILE = /\.test\.tsx?$|\/testing\//;

export const filesUnder = (input: string): string[] =>
  statSync(input).isDirectory()
    ? readdirSync(input).flatMap((name) => filesUnder(path.join(input, name)))
    : [input];

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of [...inputs, 'package-lock.json', 'scripts/build'].flatMap(filesUnder)) {
    if (!TEST_FILE.test(file)) hash.update(`${file} ${statSync(file).mtimeMs}\n`);
  }
  return hash.digest('hex');
}

/** Runs each step whose inputs changed since it last finished. */
export async function runSteps(...steps: BuildStep[]): Promise<void> {
  mkdirSync(STAMPS, { recursive: true });
  for (const { title, inputs, output, run } of steps) {
    const stamp = path.join(STAMPS, encodeURIComponent(output));
    const wanted = fingerprint(inputs);
    if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) continue;
    console.error(`Building ${title}…`);
    const startedAt = performance.now();
    rmSync(stamp, { force: true });
    await run();
    writeFileSync(stamp, wanted);
    console.error(`Built ${title} in ${((performance.now() - startedAt) / 1000).toFixed(1)} s.`);
  }
}
