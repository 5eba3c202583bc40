const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const TICK_INTERVALS_MS = [0.25, 0.5, 1, 2, 3, 6, 12, 24, 120].map(
  (hours) => hours * HOUR_MS,
);
const MAX_TICK_COUNT = 8;

export const RANGE_DURATIONS_MS = {
  "2h": 2 * HOUR_MS,
  "12h": 12 * HOUR_MS,
  "24h": DAY_MS,
  "7d": 7 * DAY_MS,
  "30d": 30 * DAY_MS,
};
export const DEFAULT_RANGE = "2h";

/** Whether a range is one local day, written as YYYY-MM-DD. */
export function isDayRange(range) {
  return /^2\d{3}-\d\d-\d\d$/.test(range) && !Number.isNaN(Date.parse(range));
}

/** The `{ from, to }` of a day, or of a duration that ends at `endTime`. */
export function resolveRange(range, endTime) {
  if (isDayRange(range))
    return {
      from: Date.parse(`${range}T00:00:00`),
      to: Date.parse(`${range}T24:00:00`),
    };

  const rangeName = Object.hasOwn(RANGE_DURATIONS_MS, range)
    ? range
    : DEFAULT_RANGE;
  return { from: endTime - RANGE_DURATIONS_MS[rangeName], to: endTime };
}

/** Round local times for the time axis. `showsDates` is true when they are whole days apart. */
export function listAxisTicks({ from, to }) {
  const intervalMs = TICK_INTERVALS_MS.find(
    (candidateMs) => (to - from) / candidateMs <= MAX_TICK_COUNT,
  );
  const utcOffsetMs = -new Date(from).getTimezoneOffset() * 60_000;

  const times = [];
  for (
    let time =
      Math.ceil((from + utcOffsetMs) / intervalMs) * intervalMs - utcOffsetMs;
    time <= to;
    time += intervalMs
  ) {
    times.push(time);
  }
  return { times, showsDates: intervalMs >= DAY_MS };
}
