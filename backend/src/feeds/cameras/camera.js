import { z } from "zod";

const DIRECTION_WORDS = { n: "north", e: "east", s: "south", w: "west" };

/** A traffic camera as clients see it. Its image address stays on the server. */
export const cameraSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  region: z.string().min(1),
  direction: z.string().nullable().describe('Such as "north" or "south-west"'),
  isInService: z.boolean().default(true),
  lat: z.number(),
  lon: z.number(),
});

const storedCameraSchema = cameraSchema.extend({ imageUrl: z.url() });

/** Converts "N-E", "NorthEast" or "North" to "north-east" or "north". */
function readDirection(value) {
  const initials = String(value)
    .toLowerCase()
    .replace(/north|south|east|west/g, (word) => word[0])
    .replace(/[-\s]/g, "");
  if (!/^([ns][ew]?|[ew])$/.test(initials)) return null;
  return [...initials].map((initial) => DIRECTION_WORDS[initial]).join("-");
}

/** Validates a camera, with its `imageUrl`. */
export function buildCamera(fields) {
  return storedCameraSchema.parse({
    ...fields,
    direction: readDirection(fields.direction),
  });
}
