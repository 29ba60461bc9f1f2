/** Every library sound is about as loud as the others, so one slider position suits them all. */
export const LIBRARY_LUFS = { music: -15, effect: -17 } as const;
