import { Command, InvalidArgumentError } from 'commander';

function milliseconds(typed: string): number {
  if (!/^\d+(\.\d+)?$/.test(typed.trim())) throw new InvalidArgumentError('Give milliseconds.');
  return Number(typed);
}

/** `svs render`. The renderer loads only when it runs, to keep it out of other commands' start. */
export const renderCommand = (): Command =>
  new Command('render')
    .description('Render an edit list from local files, as the server would')
    .argument('<edit.json>', 'the edit list; each uri is relative to this file')
    .requiredOption('--out <dir>', 'where to write p720.mp4, p540.mp4, p360.mp4 and cover.jpg')
    .option('--cover-ms <ms>', 'the moment that becomes the cover', milliseconds, 0)
    .action(async (editPath: string, options: { out: string; coverMs: number }) => {
      const { renderFromFiles } = await import('./render-from-files');
      process.exitCode = await renderFromFiles(editPath, options);
    });
