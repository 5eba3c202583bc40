import { useEffect, useRef, useState } from "react";
import { useServices } from "../../runtime/index.js";

const IDLE_STATE = { status: "idle", progress: 0, result: null, error: null };

/**
 * Runs one long job at a time with the screen awake. Starting another, or leaving the screen, cancels it.
 * `status` is "idle", "running", "done" or "failed"; a cancelled job returns to "idle".
 */
export function useJob() {
  const { keepAwake, idGenerator } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /**
   * @param {(options: { signal: AbortSignal, onProgress: (fraction: number) => void }) => Promise<unknown>} job
   * @returns {Promise<unknown>} The job's result, or null if it failed or was cancelled.
   */
  async function runJob(job) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateState = (changes) =>
      !signal.aborted && setState({ ...IDLE_STATE, ...changes });

    let shownPercent = 0;
    function onProgress(fraction) {
      const percent = Math.floor(fraction * 100);
      if (percent <= shownPercent) return;
      shownPercent = percent;
      updateState({ status: "running", progress: percent / 100 });
    }

    const keepAwakeTag = `import-export-${idGenerator.createId()}`;
    keepAwake.activate(keepAwakeTag);
    updateState({ status: "running" });
    try {
      const result = await job({ signal, onProgress });
      updateState({ status: "done", progress: 1, result });
      return signal.aborted ? null : result;
    } catch (error) {
      updateState({ status: "failed", error });
      return null;
    } finally {
      keepAwake.deactivate(keepAwakeTag);
    }
  }

  function cancelJob() {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }

  return { ...state, runJob, cancelJob };
}
