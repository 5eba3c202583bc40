import { z } from "zod";
import { readPosition } from "../upstream/position.js";
import { readQuantity, readText } from "../upstream/record-fields.js";

/** The longest time window that clients can ask for. */
export const MAX_HOTSPOT_AGE_HOURS = 72;

const CONFIDENCE_BY_INITIAL = { l: "low", n: "nominal", h: "high" };
// The class boundaries of the MODIS fire product.
const MIN_NOMINAL_CONFIDENCE_PERCENT = 30;
const MIN_HIGH_CONFIDENCE_PERCENT = 80;

/** A detection, or the newest of `count` detections in one aggregation cell. */
export const hotspotSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  detectedAt: z.number().describe("Epoch milliseconds"),
  satellite: z.string().nullable(),
  sensor: z.string().nullable(),
  confidence: z.enum(["low", "nominal", "high"]).nullable(),
  powerMw: z.number().nullable(),
  count: z.number().int(),
});

function readConfidence(value) {
  const percent = readQuantity(value);
  if (percent === null)
    return CONFIDENCE_BY_INITIAL[readText(value)?.[0]] ?? null;
  if (percent >= MIN_HIGH_CONFIDENCE_PERCENT) return "high";
  return percent >= MIN_NOMINAL_CONFIDENCE_PERCENT ? "nominal" : "low";
}

/** Validates a detection. `confidence` may be a percentage, a word or its initial. */
export function buildHotspot({
  lat,
  lon,
  detectedAt,
  satellite,
  sensor,
  confidence,
  powerMw,
}) {
  if (detectedAt === null) throw new TypeError("detectedAt is missing");
  return {
    ...readPosition(lat, lon),
    detectedAt,
    satellite: readText(satellite),
    sensor: readText(sensor),
    confidence: readConfidence(confidence),
    powerMw: readQuantity(powerMw),
  };
}
