const FIX_TIMEOUT_MS = 5_000;

/**
 * Resolves with the user's current fix, or null. Android's picker sends the app to the background,
 * which stops the GPS, so a fix can take a moment to return.
 */
export async function waitForFix({ store, acquireGps, getCurrentFix }) {
  if (getCurrentFix() || store.getState().access !== "granted")
    return getCurrentFix();

  await new Promise((resolve) => {
    const releaseGps = acquireGps();
    const unsubscribe = store.subscribe(() => getCurrentFix() && stopWaiting());
    const timer = setTimeout(stopWaiting, FIX_TIMEOUT_MS);

    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
      releaseGps();
      resolve();
    }
  });
  return getCurrentFix();
}
