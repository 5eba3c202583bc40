import { useRef, useState } from "react";
import { useServices } from "../runtime/index.js";

/**
 * Tracks an asynchronous action that a button starts. A second press while it runs is ignored,
 * and a failure is returned as `error` for the screen to show.
 *
 * @param {(...parameters: unknown[]) => Promise<unknown>} action
 */
export function useAction(action) {
  const { haptics } = useServices();
  const isRunningRef = useRef(false);
  const [state, setState] = useState({ isRunning: false, error: null });

  async function runAction(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });

    try {
      await action(...parameters);
      setState({ isRunning: false, error: null });
    } catch (error) {
      haptics.playHaptic("warning");
      setState({ isRunning: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, runAction };
}
