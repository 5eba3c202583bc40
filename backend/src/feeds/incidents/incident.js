import { z } from "zod";
import { readQuantity } from "../upstream/record-fields.js";

const HECTARES_PER_ACRE = 0.40468564224;
const ALERT_LEVEL_PATTERNS = [
  ["emergency", /emergency warning|evacuat/i],
  ["watch", /watch (and|&) act/i],
  ["advice", /advice/i],
];
const PLANNED_BURN_PATTERN =
  /burn ?off|hazard reduction|prescribed|(planned|permitted) burn/i;

const optionalText = z.string().nullable().default(null);
const optionalNumber = z.number().nullable().default(null);

/** The one shape to which every incident provider is converted. */
export const incidentSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  kind: z.enum(["fire", "planned-burn", "warning"]),
  category: optionalText,
  alertLevel: z.enum(["emergency", "watch", "advice"]).nullable(),
  alertLabel: optionalText.describe("The level in the provider's own words"),
  action: optionalText.describe("What a warning tells the public to do"),
  status: optionalText,
  location: optionalText,
  sizeHa: optionalNumber,
  containedPercent: optionalNumber,
  lat: z.number(),
  lon: z.number(),
  updatedAt: optionalNumber.describe("Epoch milliseconds"),
  polygons: z
    .array(z.array(z.array(z.array(z.number()))))
    .default([])
    .describe(
      "GeoJSON MultiPolygon coordinates: a perimeter or a warning area",
    ),
  originProviderId: optionalText.describe(
    "The provider whose record this one repeats",
  ),
});

/** Validates an incident. Its alert level and kind default to what `alertLabel` and `category` say. */
export function buildIncident(fields) {
  const [alertLevel = null] =
    ALERT_LEVEL_PATTERNS.find(([, pattern]) =>
      pattern.test(fields.alertLabel ?? ""),
    ) ?? [];
  const isPlannedBurn = PLANNED_BURN_PATTERN.test(fields.category ?? "");

  return incidentSchema.parse({
    ...fields,
    kind: fields.kind ?? (isPlannedBurn ? "planned-burn" : "fire"),
    alertLevel,
  });
}

/** Converts acres to hectares, or returns null when the size is missing. */
export function readAcresAsHectares(value) {
  const acres = readQuantity(value);
  return acres === null ? null : Number((acres * HECTARES_PER_ACRE).toFixed(4));
}
