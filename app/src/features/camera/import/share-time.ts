/**
 * Fits clips into the time left. Short ones stay whole and the rest are cut to one equal length,
 * so that none is dropped for coming last.
 */
export function shareTime(wantedMs: readonly number[], roomMs: number): number[] {
  let leftMs = roomMs;
  let sharers = wantedMs.length;
  for (const lengthMs of [...wantedMs].sort((a, b) => a - b)) {
    if (lengthMs * sharers > leftMs) break;
    leftMs -= lengthMs;
    sharers -= 1;
  }
  const shareMs = sharers === 0 ? Infinity : Math.floor(leftMs / sharers);
  return wantedMs.map((lengthMs) => Math.min(lengthMs, shareMs));
}
