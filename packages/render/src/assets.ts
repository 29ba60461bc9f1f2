import { fileURLToPath } from 'node:url';

/** Finds a file under `assets/`, from source and from the bundle alike. */
export const assetPath = (name: string): string =>
  fileURLToPath(new URL(`../assets/${name}`, import.meta.url));
