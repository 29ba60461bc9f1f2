import { fileURLToPath } from 'node:url';

const pathTo = (relative: string): string => fileURLToPath(new URL(relative, import.meta.url));

export const MIGRATIONS_FOLDER = pathTo('../assets/migrations');
export const WEB_APP_FOLDER = pathTo('../assets/web');

/** The arguments with which Node runs the `svs` command, from source or from the bundle. */
export const SVS_NODE_ARGUMENTS = import.meta.url.endsWith('.ts')
  ? ['--import', 'tsx', pathTo('./cli.ts')]
  : [pathTo('./svs.js')];
/** A folder from which those arguments resolve. */
export const SVS_FOLDER = pathTo('.');
