/** A page cannot run once it is closed. */
export const checkInBackground = async (): Promise<void> => undefined;
