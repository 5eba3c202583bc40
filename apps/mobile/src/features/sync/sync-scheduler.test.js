import { ApiError } from "@flankline/api-client";
import { createStore } from "zustand/vanilla";
import { createSyncScheduler, INITIAL_SYNC_STATE } from "./sync-scheduler.js";

const HOUR_MS = 3_600_000;

/** Returns a scheduler that has been failing for an hour, and the function that ends the outage. */
async function runOutage({ isActive }) {
  let isReachable = false;
  async function sendRequest() {
    if (!isReachable)
      throw new ApiError({ code: "network_error", message: "Network Error" });
  }
  const accountSync = {
    invalidateAccount: jest.fn(),
    hasTasks: () => true,
    probeServer: sendRequest,
    runTasks: jest.fn(sendRequest),
  };
  const store = createStore(() => INITIAL_SYNC_STATE);
  const scheduler = createSyncScheduler({
    accountSync,
    store,
    hasPendingEdits: () => true,
    appState: { isActive: () => isActive },
    clock: Date,
  });

  await scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  return {
    accountSync,
    store,
    scheduler,
    endOutage: () => (isReachable = true),
  };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

test("an open app with queued edits resumes within 15 s, with no event from the OS", async () => {
  const { store, endOutage } = await runOutage({ isActive: true });

  endOutage();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(store.getState().failure).toBeNull();
});

test("in the background it resumes within 5 minutes", async () => {
  const { store, endOutage } = await runOutage({ isActive: false });

  endOutage();
  await jest.advanceTimersByTimeAsync(300_000);

  expect(store.getState().failure).toBeNull();
});

test("an outage is probed without sending the queue again", async () => {
  const { accountSync } = await runOutage({ isActive: true });

  expect(accountSync.runTasks).toHaveBeenCalledTimes(1);
});

test("a failure keeps the time at which the outage began", async () => {
  const { store } = await runOutage({ isActive: true });

  expect(store.getState().failure.since).toBe(0);
});

test("syncNow resets the backoff", async () => {
  const { store, scheduler } = await runOutage({ isActive: false });

  await scheduler.syncNow();

  expect(store.getState().failure.retryAt - HOUR_MS).toBeLessThanOrEqual(1_000);
});

test("frequent edits on the current map do not postpone the poll of the others", async () => {
  const { accountSync, scheduler, endOutage } = await runOutage({
    isActive: true,
  });
  endOutage();
  accountSync.invalidateAccount.mockClear();

  for (let editCount = 0; editCount < 6; editCount++) {
    await scheduler.requestRun();
    await jest.advanceTimersByTimeAsync(10_000);
  }

  expect(accountSync.invalidateAccount).toHaveBeenCalledTimes(1);
});
