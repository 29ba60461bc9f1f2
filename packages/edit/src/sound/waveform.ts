/** The loudness of `bars` equal stretches of a sound, with the loudest at 100. */
export function waveformOf(samples: Float32Array, bars: number): number[] {
  const powers = new Array<number>(bars).fill(0);
  for (let i = 0; i < samples.length; i++) {
    powers[Math.floor((i * bars) / samples.length)]! += samples[i]! ** 2;
  }
  const loudest = Math.max(...powers) || 1;
  return powers.map((power) => Math.round(100 * Math.sqrt(power / loudest)));
}

export const WAVEFORM_BARS = { music: 160, effect: 24 } as const;
