// A browser never starts a closed page.
export const defineWakeUp = (): void => undefined;
export const wantWakeUps = (): void => undefined;
