/**
 * Returns a function from progress (0 to 1) to the milliseconds left, or null until there is a rate.
 * The rate runs from the first report, which leaves out opening the PDF and any resumed part.
 */
export function createTimeEstimator(clock) {
  let firstReport = null;

  return function estimateRemainingMs(progress) {
    firstReport ??= { progress, timeMs: clock.now() };
    if (progress <= firstReport.progress) return null;

    const elapsedMs = clock.now() - firstReport.timeMs;
    return (elapsedMs * (1 - progress)) / (progress - firstReport.progress);
  };
}
