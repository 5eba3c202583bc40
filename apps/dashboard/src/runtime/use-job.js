import { useEffect, useRef, useState } from "react";

const IDLE_STATE = { isRunning: false, progress: 0, result: null, error: null };

/** Runs one cancellable job at a time, which is given `{ signal, onProgress }`. Unmounting cancels it. */
export function useJob() {
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runJob(job) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateState = (changes) =>
      !signal.aborted && setState({ ...IDLE_STATE, ...changes });
    const onProgress = (progress) => updateState({ isRunning: true, progress });

    onProgress(0);
    try {
      updateState({ result: await job({ signal, onProgress }) });
    } catch (error) {
      updateState({ error });
    }
  }

  function cancelJob() {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }

  return { ...state, runJob, cancelJob };
}
