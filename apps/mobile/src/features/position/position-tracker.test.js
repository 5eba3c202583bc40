import { createPositionTracker } from "./position-tracker.js";

const NOW_MS = 1_000_000;

const buildFix = (fields) => ({
  lat: -33.65,
  lon: 150.35,
  acc: 4,
  t: NOW_MS,
  ...fields,
});

function createTracker({ isBackgroundGranted = true } = {}) {
  const gps = { watchCount: 0, isBackgroundRunning: false };
  const tracker = createPositionTracker({
    appState: { isActive: () => true },
    clock: { now: () => NOW_MS },
    errorReporter: { reportError() {} },
    location: {
      getAccess: async () => "granted",
      async watchFixes() {
        gps.watchCount++;
        return () => gps.watchCount--;
      },
    },
    backgroundLocation: {
      getPermission: async () => ({ isGranted: isBackgroundGranted }),
      startUpdates: async () => (gps.isBackgroundRunning = true),
      stopUpdates: async () => (gps.isBackgroundRunning = false),
    },
  });
  return { tracker, gps };
}

test("two holders share one watch", async () => {
  const { tracker, gps } = createTracker();

  tracker.acquireGps();
  tracker.acquireGps();
  await tracker.refreshSubscriptions();

  expect(gps.watchCount).toBe(1);
});

test("GPS stops when its last holder releases it", async () => {
  const { tracker, gps } = createTracker();
  const releaseGps = tracker.acquireGps({ isBackground: true });
  await tracker.refreshSubscriptions();

  releaseGps();
  await tracker.refreshSubscriptions();

  expect(gps).toEqual({ watchCount: 0, isBackgroundRunning: false });
});

test("a background holder gets only the watch when background access is refused", async () => {
  const { tracker, gps } = createTracker({ isBackgroundGranted: false });

  tracker.acquireGps({ isBackground: true });
  await tracker.refreshSubscriptions();

  expect(gps).toEqual({ watchCount: 1, isBackgroundRunning: false });
});

test("a fix that is reported twice reaches a listener once", async () => {
  const { tracker } = createTracker();
  const listener = jest.fn();
  tracker.subscribeToFixes(listener);

  await tracker.receiveFixes([buildFix()]);
  await tracker.receiveFixes([buildFix()]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("a failing listener does not keep a fix from the others", async () => {
  const { tracker } = createTracker();
  const listener = jest.fn();
  tracker.subscribeToFixes(() =>
    Promise.reject(new Error("simulated failure")),
  );
  tracker.subscribeToFixes(listener);

  await tracker.receiveFixes([buildFix()]);

  expect(listener).toHaveBeenCalledWith([buildFix()]);
});

test("a fix older than 30 s is not current", async () => {
  const { tracker } = createTracker();

  await tracker.receiveFixes([buildFix({ t: NOW_MS - 31_000 })]);

  expect(tracker.getCurrentFix()).toBeNull();
});
