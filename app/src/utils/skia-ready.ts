/** Resolves once Skia may be imported. On phones it is part of the app. */
export const skiaReady = (): Promise<void> => Promise.resolve();
