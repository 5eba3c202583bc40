import { ApiError } from "@flankline/api-client";
import { computeBackoffMs } from "@flankline/core/sync";

const PROBE_INTERVAL_MS = 15_000;
const POLL_INTERVAL_MS = 60_000;

/** The engine's state before its first attempt. A `failure` is `{ error, since, retryAt }`. */
export const INITIAL_SYNC_STATE = { lastSyncedAt: null, failure: null };

/** Decides when `accountSync` runs, and publishes the result in `store`. */
export function createSyncScheduler({
  accountSync,
  store,
  hasPendingEdits,
  appState,
  clock,
  errorReporter,
}) {
  let currentRun = null;
  let isRerunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;
  let pollTimer = null;

  function getRetryDelayMs(error) {
    const backoffMs = computeBackoffMs(failureCount);
    // The OS reports nothing when a connection that carried no data starts to work.
    const shouldProbe = appState.isActive() && hasPendingEdits();
    return Math.max(
      error.retryAfterMs ?? 0,
      shouldProbe ? Math.min(backoffMs, PROBE_INTERVAL_MS) : backoffMs,
    );
  }

  function cancelPoll() {
    clearTimeout(pollTimer);
    pollTimer = null;
  }

  function handleSuccess() {
    failureCount = 0;
    // Only the current map has a socket. The poll finds changes to the others, and new grants.
    if (appState.isActive())
      pollTimer ??= setTimeout(syncNow, POLL_INTERVAL_MS);
    store.setState({ lastSyncedAt: clock.now(), failure: null });
  }

  function handleFailure(error) {
    if (!(error instanceof ApiError)) errorReporter.reportError(error);

    failureCount += 1;
    const delayMs = getRetryDelayMs(error);
    retryTimer = setTimeout(requestRun, delayMs);
    cancelPoll();

    const since = store.getState().failure?.since ?? clock.now();
    store.setState({
      failure: { error, since, retryAt: clock.now() + delayMs },
    });
  }

  async function attemptSync() {
    // A probe is cheap, and leaves the queue unsent, so hours without signal cost no database writes.
    const { failure } = store.getState();
    if (failure) await accountSync.probeServer();
    if (failure?.error.status === 0) store.setState(INITIAL_SYNC_STATE);

    await accountSync.runTasks();
  }

  async function runUntilIdle() {
    let error;
    do {
      isRerunRequested = false;
      error = await attemptSync().catch((attemptError) => attemptError);
    } while (isRerunRequested && !isStopped);

    currentRun = null;
    if (isStopped) return;
    if (error) handleFailure(error);
    else handleSuccess();
  }

  /** Runs the outstanding tasks. Resolves when they have succeeded or failed; never rejects. */
  async function requestRun() {
    if (currentRun) {
      isRerunRequested = true;
    } else if (!isStopped && (accountSync.hasTasks() || failureCount > 0)) {
      clearTimeout(retryTimer);
      currentRun = runUntilIdle();
    }
    await currentRun;
  }

  /** Resets the backoff and checks everything with the server. */
  function syncNow() {
    failureCount = 0;
    cancelPoll();
    accountSync.invalidateAccount();
    return requestRun();
  }

  function stopScheduler() {
    isStopped = true;
    clearTimeout(retryTimer);
    cancelPoll();
    accountSync.stopTasks();
    store.setState(INITIAL_SYNC_STATE);
  }

  return { requestRun, syncNow, stopScheduler };
}
