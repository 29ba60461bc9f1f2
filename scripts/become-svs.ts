import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** Runs the built command in this process, which spares a second start and leaves signals to it. */
export async function becomeSvs(subcommand: string): Promise<void> {
  const command = path.resolve('dist/bin/svs.js');
  process.argv.splice(1, 1, command, subcommand);
  await import(pathToFileURL(command).href);
}
