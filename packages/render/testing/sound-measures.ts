const SAMPLES_PER_MS = 48;

export const soundBetween = (samples: Float32Array, fromMs: number, toMs: number) =>
  samples.subarray(Math.round(fromMs * SAMPLES_PER_MS), Math.round(toMs * SAMPLES_PER_MS));

export const peakOf = (samples: Float32Array): number =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

/** The amplitude of one pitch in a stretch of sound. */
export function toneLevel(samples: Float32Array, hertz: number): number {
  let [real, imaginary] = [0, 0];
  samples.forEach((sample, at) => {
    const windowed = sample * (1 - Math.cos((2 * Math.PI * at) / samples.length));
    const phase = (2 * Math.PI * hertz * at) / (1000 * SAMPLES_PER_MS);
    real += windowed * Math.cos(phase);
    imaginary += windowed * Math.sin(phase);
  });
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

/** When each sound begins after at least 30 ms of quiet. */
export function onsetsMs(samples: Float32Array, threshold = 0.05): number[] {
  const onsets: number[] = [];
  let lastLoud = -Infinity;
  samples.forEach((sample, at) => {
    if (Math.abs(sample) < threshold) return;
    if (at - lastLoud > 30 * SAMPLES_PER_MS) onsets.push(at / SAMPLES_PER_MS);
    lastLoud = at;
  });
  return onsets;
}
