/** A browser asks the server before each use of a cached file, so a sign-out needs nothing more. */
export const tendMediaCache = async (): Promise<void> => undefined;
