import { useEffect, useState, useSyncExternalStore } from "react";
import { useServices } from "./services-context.js";

/** Returns whether the phone has a network connection. */
export function useIsOnline() {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

/** Returns whether the app is in the foreground. */
export function useIsAppActive() {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isActive);
}

/** Returns the time in epoch milliseconds, refreshed every `intervalMs` and when the app resumes. */
export function useNow(intervalMs) {
  const { clock, appState } = useServices();
  const [nowMs, setNowMs] = useState(clock.now);

  useEffect(() => {
    const refreshTime = () => setNowMs(clock.now());
    const timer = setInterval(refreshTime, intervalMs);
    const unsubscribe = appState.subscribe(refreshTime);

    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, appState, intervalMs]);

  return nowMs;
}

/** Keeps the screen on while mounted and `isEnabled`. Each caller needs its own `tag`. */
export function useKeepAwake(tag, isEnabled = true) {
  const { keepAwake } = useServices();

  useEffect(() => {
    if (!isEnabled) return;
    keepAwake.activate(tag);
    return () => void keepAwake.deactivate(tag);
  }, [keepAwake, tag, isEnabled]);
}
