/** Backed out of, unless a test says what the browser comes back with. */
export const openAuthSessionAsync = jest.fn(async () => ({ type: 'cancel' }));
