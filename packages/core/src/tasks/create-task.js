const TIME_SLICE_MS = 12;

/**
 * @typedef {object} Task
 * @property {() => boolean} isYieldDue Whether the current time slice has ended.
 * @property {(fraction: number) => Promise<void>} reportProgress Also yields when due, and rejects once cancelled.
 * @property {<T>(values: T[], visit: (value: T, index: number) => void) => Promise<void>} forEach
 * @property {(start: number, end: number) => Task} createSubtask Maps 0 to 1 onto `start` to `end`.
 */

/**
 * Creates the context of a long computation that shares its thread with a user interface: it reports
 * progress, returns to the event loop once per time slice, and stops with the error code `cancelled`.
 *
 * @param {{ signal?: AbortSignal, onProgress?: (fraction: number) => void }} [options]
 * @returns {Task}
 */
export function createTask({ signal, onProgress } = {}) {
  let sliceStartMs = Date.now();

  // A caller that can neither see progress nor cancel gains nothing from yielding.
  const isObserved = Boolean(signal || onProgress);
  const isYieldDue = () =>
    isObserved && Date.now() - sliceStartMs >= TIME_SLICE_MS;

  function createRange(start, end) {
    const scaleFraction = (fraction) => start + (end - start) * fraction;

    async function reportProgress(fraction) {
      onProgress?.(scaleFraction(fraction));
      if (isYieldDue()) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceStartMs = Date.now();
      }
      if (signal?.aborted) {
        throw Object.assign(new Error("signal was aborted"), {
          code: "cancelled",
        });
      }
    }

    async function forEach(values, visit) {
      for (let index = 0; index < values.length; index++) {
        visit(values[index], index);
        if (isYieldDue()) await reportProgress(index / values.length);
      }
      await reportProgress(1);
    }

    const createSubtask = (subtaskStart, subtaskEnd) =>
      createRange(scaleFraction(subtaskStart), scaleFraction(subtaskEnd));

    return { isYieldDue, reportProgress, forEach, createSubtask };
  }

  return createRange(0, 1);
}
