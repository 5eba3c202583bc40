import { VEHICLE_NAMES } from "@flankline/core/people";

/** The server's limits on the profile's text fields. */
export const MAX_PROFILE_LENGTHS = { displayName: 60, callsign: 24 };

/** The vehicle types as options of a sheet or a list. */
export const VEHICLE_OPTIONS = Object.entries(VEHICLE_NAMES).map(
  ([value, label]) => ({ value, label }),
);
