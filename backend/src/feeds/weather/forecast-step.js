import { z } from "zod";

const optionalNumber = z.number().nullable().default(null);

/** The conditions at one forecast time. */
export const forecastStepSchema = z.object({
  time: z.number().describe("Epoch milliseconds"),
  temperatureC: z.number(),
  relativeHumidityPercent: optionalNumber,
  windSpeedKmh: z.number().describe("At 10 m"),
  windGustKmh: optionalNumber,
  windFromDeg: z.number().describe("The true bearing that the wind blows from"),
  rainMm: optionalNumber.describe("In the rainPeriodHours that follow time"),
  rainPeriodHours: z.number().default(1),
});

/** Returns the steps that have a temperature and a wind. A response with none is a failure. */
export function selectCompleteSteps(candidates) {
  const steps = candidates
    .map((candidate) => forecastStepSchema.safeParse(candidate).data)
    .filter(Boolean);
  if (steps.length === 0) {
    throw new TypeError(
      `none of ${candidates.length} forecast steps has a temperature and a wind`,
    );
  }
  return steps;
}

/** Multiplies `value` by a unit's `factor`, to one decimal. A missing value stays null. */
export function convertUnit(value, factor) {
  return typeof value === "number"
    ? Math.round(value * factor * 10) / 10
    : null;
}
