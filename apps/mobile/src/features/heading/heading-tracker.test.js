import { computeEarthField } from "@flankline/core/heading";
import { createFakeServices } from "@flankline/dev/fakes/services.js";
import {
  createSimulator,
  DEFAULT_SIMULATOR_STATE,
} from "@flankline/dev/fakes/simulator.js";
import { createHeadingTracker } from "./heading-tracker.js";

const getLocalField = () =>
  computeEarthField(DEFAULT_SIMULATOR_STATE.position, Date.now());

async function startTracker({
  device,
  getEarthField = getLocalField,
  elapsedMs = 400,
} = {}) {
  const simulator = createSimulator({ headingDeg: 125, ...device });
  const tracker = createHeadingTracker({
    ...createFakeServices({ simulator, clock: Date }),
    getEarthField,
  });
  const releaseSensors = tracker.acquireSensors();
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return {
    tracker,
    simulator,
    releaseSensors,
    getState: tracker.store.getState,
  };
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2026, 9, 17) }));
afterEach(() => jest.clearAllTimers());

test("the true heading is the magnetic heading plus the declination", async () => {
  const { getState } = await startTracker();

  expect(getState()).toMatchObject({
    magneticHeadingDeg: 113,
    headingDeg: 125,
  });
});

test("without a position there is no true heading", async () => {
  const { getState } = await startTracker({ getEarthField: () => null });

  expect(getState()).toMatchObject({
    magneticHeadingDeg: 113,
    headingDeg: null,
  });
});

test("a sensor that stops reporting loses its heading", async () => {
  const { simulator, getState } = await startTracker();

  simulator.setState({ compass: "missing" });
  await jest.advanceTimersByTimeAsync(3000);

  expect(getState()).toMatchObject({ status: "unavailable", headingDeg: null });
});

test("the sensors stop in the background", async () => {
  const { simulator } = await startTracker();

  simulator.setState({ isAppActive: false });

  expect(jest.getTimerCount()).toBe(0);
});

test("the sensors stop when their last user releases them", async () => {
  const { releaseSensors } = await startTracker();

  releaseSensors();

  expect(jest.getTimerCount()).toBe(0);
});

test("a photo taken before the first sample gets that sample's heading", async () => {
  const { tracker } = await startTracker({ elapsedMs: 0 });

  const headingPromise = tracker.waitForLensHeadingDeg();
  await jest.advanceTimersByTimeAsync(200);

  expect(await headingPromise).toBe(125);
});

test("a photo does not wait over a second for a silent sensor", async () => {
  const { tracker, simulator } = await startTracker({ elapsedMs: 0 });
  simulator.setState({ compass: "missing" });

  const headingPromise = tracker.waitForLensHeadingDeg();
  await jest.advanceTimersByTimeAsync(1000);

  expect(await headingPromise).toBeNull();
});

test("a photo gets no heading from a disturbed compass", async () => {
  const { tracker } = await startTracker({
    device: { compass: "interference" },
  });

  expect(await tracker.waitForLensHeadingDeg()).toBeNull();
});
