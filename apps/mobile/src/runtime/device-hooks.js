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

/** Returns the time in epoch milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs) {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(clock.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return nowMs;
}
