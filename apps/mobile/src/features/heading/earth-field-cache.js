import { computeEarthField } from "@flankline/core/heading";
import { measureDistanceM } from "@flankline/core/measurement";
import { defineInstance } from "../../runtime/index.js";

// Away from the poles, declination changes by about 0.1° over this distance.
const MAX_REUSE_DISTANCE_M = 10_000;

/** Returns a function from a position to its Earth field, cheap enough to call for every sample. */
export const getEarthFieldLookup = defineInstance(({ clock }) => {
  let cached = null;

  return (position) => {
    if (
      !cached ||
      measureDistanceM(cached.position, position) > MAX_REUSE_DISTANCE_M
    ) {
      cached = {
        position,
        earthField: computeEarthField(position, clock.now()),
      };
    }
    return cached.earthField;
  };
});
