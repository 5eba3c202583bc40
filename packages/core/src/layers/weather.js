import { getCompassPoint } from "../units/index.js";

const HOUR_MS = 3_600_000;
const KMH_PER_MPH = 1.609344;
const MM_PER_INCH = 25.4;
const MAX_CALM_SPEED_KMH = 2;
const WIND_CHANGE = {
  minTurnDeg: 45,
  maxDurationMs: 3 * HOUR_MS,
  minSpeedKmh: 10,
};

/** Returns the steps of the `forecast` feed from the current hour to `hourCount` hours ahead. */
export function listUpcomingSteps(forecastFeed, nowMs, hourCount) {
  const steps = forecastFeed?.body?.forecasts[0]?.steps ?? [];
  return steps.filter(
    ({ time }) => time > nowMs - HOUR_MS && time <= nowMs + hourCount * HOUR_MS,
  );
}

/** Returns the step for the current hour, or undefined if the forecast has run out. */
export function findCurrentStep(steps, nowMs) {
  return steps.find(({ time }) => Math.abs(nowMs - time) < HOUR_MS);
}

/** Whether a step's wind is too light to have a direction. */
export function isCalm(step) {
  return step.windSpeedKmh < MAX_CALM_SPEED_KMH;
}

function measureTurnDeg(before, after) {
  const differenceDeg = Math.abs(after.windFromDeg - before.windFromDeg) % 360;
  return Math.min(differenceDeg, 360 - differenceDeg);
}

/**
 * Finds each turn of 45° or more within 3 hours, to a wind of at least 10 km/h.
 *
 * @returns {{ before: object, after: object }[]} Pairs of steps.
 */
export function findWindChanges(steps) {
  const changes = [];
  let earlierSteps = [];
  for (const after of steps) {
    const before = earlierSteps.find(
      (step) =>
        after.time - step.time <= WIND_CHANGE.maxDurationMs &&
        measureTurnDeg(step, after) >= WIND_CHANGE.minTurnDeg,
    );
    if (before && after.windSpeedKmh >= WIND_CHANGE.minSpeedKmh) {
      changes.push({ before, after });
      earlierSteps = [];
    }
    earlierSteps.push(after);
  }
  return changes;
}

/** Formats a wind speed: "30 km/h" or "19 mph". */
function formatWindSpeed(speedKmh, units = "metric") {
  return units === "metric"
    ? `${Math.round(speedKmh)} km/h`
    : `${Math.round(speedKmh / KMH_PER_MPH)} mph`;
}

function formatTemperature(temperatureC, units) {
  return units === "metric"
    ? `${Math.round(temperatureC)}°C`
    : `${Math.round(temperatureC * 1.8 + 32)}°F`;
}

function describeRain({ rainMm, rainPeriodHours }, t, units) {
  if (rainMm === null) return null;

  const rain =
    units === "metric"
      ? `${Number(rainMm.toFixed(1))} mm`
      : `${Number((rainMm / MM_PER_INCH).toFixed(2))} in`;
  return rainPeriodHours === 1
    ? rain
    : t("weather.rainInPeriod", { rain, hours: rainPeriodHours });
}

/** Returns a step's values as text, with null for any that the provider left out. */
export function describeForecastStep(step, { t, units = "metric" }) {
  const { windFromDeg, windSpeedKmh, windGustKmh, relativeHumidityPercent } =
    step;
  const wind = {
    direction: getCompassPoint(windFromDeg),
    speed: formatWindSpeed(windSpeedKmh, units),
  };
  const humidity =
    relativeHumidityPercent === null
      ? null
      : t("weather.humidity", { percent: Math.round(relativeHumidityPercent) });
  const rain = describeRain(step, t, units);

  return {
    wind: isCalm(step) ? t("weather.calm") : t("weather.wind", wind),
    gusts:
      windGustKmh === null
        ? null
        : t("weather.gusts", { speed: formatWindSpeed(windGustKmh, units) }),
    temperature: formatTemperature(step.temperatureC, units),
    rain,
    humidityAndRain: [humidity, rain].filter(Boolean).join(" · "),
  };
}

/** Describes an entry of `findWindChanges` in one sentence. */
export function describeWindChange({ before, after }, { t, units }) {
  return t("weather.windChangeDetail", {
    before: getCompassPoint(before.windFromDeg),
    after: getCompassPoint(after.windFromDeg),
    speed: formatWindSpeed(after.windSpeedKmh, units),
  });
}

/** Returns the true bearing that a step's wind blows towards, which is where its arrow points. */
export function getDownwindDeg(step) {
  return (step.windFromDeg + 180) % 360;
}
