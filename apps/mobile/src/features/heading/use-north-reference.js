import { formatBearing } from "@flankline/core/units";
import { useInstance } from "../../runtime/index.js";
import { usePreferences } from "../preferences/index.js";
import { getEarthFieldLookup } from "./earth-field-cache.js";
import { useStrings } from "./strings.js";

/** Returns functions that express a true bearing at `position` from the north chosen in Settings. */
export function useNorthReference() {
  const t = useStrings();
  const { bearingReference } = usePreferences();
  const getEarthField = useInstance(getEarthFieldLookup);

  const getDeclinationDeg = (position) =>
    getEarthField(position).declinationDeg;
  const convertBearingDeg = (trueDeg, position) =>
    bearingReference === "magnetic"
      ? trueDeg - getDeclinationDeg(position)
      : trueDeg;
  const labelBearing = (bearingDeg, reference = bearingReference) =>
    t(reference, { bearing: formatBearing(bearingDeg) });

  return {
    getDeclinationDeg,
    convertBearingDeg,
    /** Formats a bearing that is already from `reference`: "116° true". */
    labelBearing,
    /** Converts and formats a true bearing. */
    describeBearing: (trueDeg, position) =>
      labelBearing(convertBearingDeg(trueDeg, position)),
  };
}
