import { soundIdsOf, urisOf } from '@svs/edit';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { builtInSound } from '../library';
import { renderEdit } from '../render-edit';
import { RenderRefusal } from '../render-refusal';
import { readEditFile } from './read-edit-file';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;
const CLEAR_LINE = '\r\x1b[K';

/** One line that updates on a terminal, and a line for each tenth in a log. */
function progressPrinter(): (fraction: number) => void {
  let printedTenth = 0;
  return (fraction) => {
    const line = `Rendering ${Math.round(fraction * 100)}%`;
    if (process.stdout.isTTY) process.stdout.write(CLEAR_LINE + line);
    else if (Math.floor(fraction * 10) > printedTenth) console.log(line);
    printedTenth = Math.floor(fraction * 10);
  };
}

function oneLineFor(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  const file = error instanceof RenderRefusal && error.uri ? `${error.uri}: ` : '';
  return (file + message).replace(/\s+/g, ' ');
}

/** Gives the exit code. */
export async function renderFromFiles(
  editPath: string,
  { out, coverMs }: { out: string; coverMs: number },
): Promise<number> {
  // `npm run` moves to the project's root, and says here where it was typed.
  const typedIn = (process.env.npm_lifecycle_event === 'render' && process.env.INIT_CWD) || '.';
  const editFile = path.resolve(typedIn, editPath);
  const outDir = path.resolve(typedIn, out);
  const stopped = new AbortController();
  const stop = () => stopped.abort(new Error('Stopped before the render finished.'));
  for (const signal of STOP_SIGNALS) process.once(signal, stop);

  try {
    const edit = await readEditFile(editFile);
    const files = urisOf(edit).map((uri) => [
      uri,
      uri.startsWith('file://') ? fileURLToPath(uri) : path.resolve(path.dirname(editFile), uri),
    ]);
    const sounds = soundIdsOf(edit).flatMap((id) => builtInSound(id) ?? []);
    const { durationMs } = await renderEdit({
      edit,
      files: Object.fromEntries(files),
      sounds: Object.fromEntries(sounds.map((sound) => [sound.id, sound])),
      outDir,
      coverMs,
      onProgress: progressPrinter(),
      signal: stopped.signal,
    }).finally(() => process.stdout.isTTY && process.stdout.write(CLEAR_LINE));
    console.log(`Wrote ${durationMs / 1000} s of video to ${outDir}`);
    return 0;
  } catch (error) {
    console.error(oneLineFor(error));
    return 1;
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, stop);
  }
}
