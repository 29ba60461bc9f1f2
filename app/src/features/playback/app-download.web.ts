/** A smaller transfer says more about the round trip than about the link. */
const SMALLEST_TIMED_BYTES = 200_000;

/** Most browsers do not say what their link is, but they have just timed the app's own script. */
export function appDownloadKbps(): number | undefined {
  const files = performance.getEntriesByType('resource') as PerformanceResourceTiming[];
  const script = files.find((file) => file.transferSize >= SMALLEST_TIMED_BYTES);
  return (
    script && (8 * script.transferSize) / Math.max(1, script.responseEnd - script.responseStart)
  );
}
