/** No library of ours decodes sound on a phone, so a creator's own file is shown as a plain ruler. */
export const readWaveform: (uri: string, durationMs: number) => Promise<number[]> = async () => [];
