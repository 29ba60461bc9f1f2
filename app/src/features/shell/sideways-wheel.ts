/** Gives the way to stop. Only a browser has a wheel. */
export const slideStripsWithWheel = (): (() => void) => () => undefined;
