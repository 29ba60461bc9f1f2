import { Command } from 'commander';

export const renderCommand = (): Command =>
  new Command('render')
    .description('Render an edit list from local files, as the server would')
    .argument('<edit.json>', 'the edit list; each uri is relative to this file')
    .requiredOption('--out <dir>', 'where to write p720.mp4, p540.mp4, p360.mp4 and cover.jpg');
