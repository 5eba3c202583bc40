import {
  containsPosition,
  measureDistanceM,
} from "@flankline/core/measurement";

/** @typedef {{ source: "user" | "centre", lat: number, lon: number }} Origin */

// Figures repeat every 100 km, so origins this close give the same square for a local reference.
const SAME_AREA_DISTANCE_M = 20_000;

/**
 * Lists the positions near which a short reference can be resolved, the default first. That is the
 * user, unless they are looking at somewhere else.
 *
 * @returns {Origin[]}
 */
export function listSearchOrigins({ fix, view }) {
  const centre = {
    source: "centre",
    lat: view.centre.lat,
    lon: view.centre.lon,
  };
  if (!fix) return [centre];

  const user = { source: "user", lat: fix.lat, lon: fix.lon };
  if (measureDistanceM(user, centre) <= SAME_AREA_DISTANCE_M) return [user];
  return containsPosition(view.bounds, user) ? [user, centre] : [centre, user];
}
