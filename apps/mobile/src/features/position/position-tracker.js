import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

/** @typedef {{ lat: number, lon: number, alt: number | null, acc: number, t: number, headingDeg: number | null, speed: number | null }} Fix */

/** A fix older than this is no longer where the user is. */
export const MAX_CURRENT_FIX_AGE_MS = 30_000;

/** A fix with a larger error than this is shown with a warning. */
export const ACCURACY_WARNING_THRESHOLD_M = 50;

const WATCH_RETRY_DELAY_MS = 5000;

/**
 * Owns the app's use of GPS: it runs while any holder needs it and is released otherwise.
 *
 * @param {object} dependencies Services, and the `notification` that Android shows in the background.
 */
export function createPositionTracker({
  location,
  backgroundLocation,
  appState,
  clock,
  errorReporter,
  notification,
}) {
  const store = createStore(() => ({
    access: null,
    hasBackgroundAccess: false,
    fix: null,
  }));
  const holders = new Set();
  const fixListeners = new Set();
  const runExclusively = pLimit(1);
  let stopWatch = null;
  // Null until known: updates that an earlier process started outlive it.
  let isBackgroundRunning = null;

  async function receiveFixes(fixes) {
    // With approximate access, the system moves each fix by up to several kilometres.
    if (store.getState().access === "approximate") return;

    const lastFix = store.getState().fix;
    // After the clock is set back, the last fix is in the future and must not block newer ones.
    const lastTime =
      lastFix && lastFix.t <= clock.now() + MAX_CURRENT_FIX_AGE_MS
        ? lastFix.t
        : 0;
    // The watch and the background task can report the same fix. iOS marks an invalid one with a negative accuracy.
    const newFixes = fixes.filter((fix) => fix.t > lastTime && fix.acc >= 0);
    if (newFixes.length === 0) return;

    store.setState({ fix: newFixes.at(-1) });
    const deliveries = [...fixListeners].map(async (listener) =>
      listener(newFixes),
    );
    await Promise.all(
      deliveries.map((delivery) => delivery.catch(errorReporter.reportError)),
    );
  }

  function endWatch() {
    stopWatch?.();
    stopWatch = null;
  }

  function handleWatchError() {
    endWatch();
    setTimeout(refreshSubscriptions, WATCH_RETRY_DELAY_MS);
  }

  async function setWatchRunning(shouldRun) {
    if (!shouldRun) return endWatch();
    stopWatch ??= await location.watchFixes(
      (fix) => receiveFixes([fix]),
      handleWatchError,
    );
  }

  async function setBackgroundRunning(shouldRun) {
    if (shouldRun === isBackgroundRunning) return;
    // Android refuses to start a foreground service from the background.
    if (shouldRun && !appState.isActive()) return;
    // With location services off, Android reports success and never delivers a fix.
    if (shouldRun && store.getState().access !== "granted") return;

    if (shouldRun) await backgroundLocation.startUpdates(notification);
    else await backgroundLocation.stopUpdates();
    isBackgroundRunning = shouldRun;
  }

  async function updateSubscriptions() {
    const access = await location.getAccess();
    const { isGranted: hasBackgroundAccess } =
      await backgroundLocation.getPermission();
    store.setState({ access, hasBackgroundAccess });

    const hasBackgroundHolder = [...holders].some(
      (holder) => holder.isBackground,
    );
    await setWatchRunning(
      access === "granted" && holders.size > 0 && appState.isActive(),
    ).catch(handleWatchError);
    await setBackgroundRunning(hasBackgroundAccess && hasBackgroundHolder);
  }

  function refreshSubscriptions() {
    return runExclusively(updateSubscriptions).catch(errorReporter.reportError);
  }

  return {
    store,
    /** Takes fixes, oldest first, and resolves when every listener has handled them. */
    receiveFixes,
    /** Reads the permissions again and starts or stops GPS to match. */
    refreshSubscriptions,

    /** Call after the features that recover background work have acquired GPS. Returns a stop function. */
    startTracking() {
      refreshSubscriptions();
      return appState.subscribe(refreshSubscriptions);
    },

    /** Keeps GPS running, also with the phone locked if `isBackground`. Returns a release function. */
    acquireGps({ isBackground = false } = {}) {
      const holder = { isBackground };
      holders.add(holder);
      refreshSubscriptions();

      return () => {
        holders.delete(holder);
        refreshSubscriptions();
      };
    },

    /** @param {(fixes: Fix[]) => void | Promise<void>} listener */
    subscribeToFixes(listener) {
      fixListeners.add(listener);
      return () => void fixListeners.delete(listener);
    },

    /** Shows the system's permission prompt, if it still can, and resolves with the access state. */
    async requestAccess() {
      const access = await location.requestAccess();
      await refreshSubscriptions();
      return access;
    },

    /** Returns the latest fix if it is current, otherwise null. */
    getCurrentFix() {
      const { fix } = store.getState();
      return fix && clock.now() - fix.t <= MAX_CURRENT_FIX_AGE_MS ? fix : null;
    },
  };
}
