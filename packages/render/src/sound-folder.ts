/** Stays directly in `src/`, where this path is right both from source and in the bundle. */
export const SOUND_FOLDER = new URL('../assets/sounds/', import.meta.url);
