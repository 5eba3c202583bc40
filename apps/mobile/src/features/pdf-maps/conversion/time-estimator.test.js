import { createTimeEstimator } from "./time-estimator.js";

test("has no estimate at the first report", () => {
  expect(createTimeEstimator({ now: () => 0 })(0.5)).toBeNull();
});

test("estimates from the rate since the first report", () => {
  const clock = { now: () => 0 };
  const estimateRemainingMs = createTimeEstimator(clock);
  estimateRemainingMs(0.25);

  clock.now = () => 10_000;

  expect(estimateRemainingMs(0.5)).toBe(20_000);
});
