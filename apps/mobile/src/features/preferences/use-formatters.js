import { formatCoordinate } from "@flankline/core/coordinates";
import {
  measureBearingDeg,
  measureDistanceM,
} from "@flankline/core/measurement";
import {
  formatArea,
  formatDistance,
  formatElevation,
  getCompassPoint,
} from "@flankline/core/units";
import { useMemo } from "react";
import { useGridOptions } from "./grid-options.js";
import { usePreferences } from "./preferences-store.js";

/** Returns formatters bound to the user's units and coordinate format, and to the grid in force. */
export function useFormatters() {
  const { units, coordinateFormat } = usePreferences();
  const getGridOptions = useGridOptions();

  return useMemo(
    () => ({
      formatDistance: (distanceM) => formatDistance(distanceM, units),
      formatArea: (areaM2) => formatArea(areaM2, units),
      formatElevation: (elevationM) => formatElevation(elevationM, units),
      formatPosition: (position) =>
        formatCoordinate(position, coordinateFormat, getGridOptions(position)),
      /** Distance and direction: "1.10 km SE". */
      formatOffset(from, to) {
        const distanceM = measureDistanceM(from, to);
        const distance = formatDistance(distanceM, units);
        if (distanceM < 1) return distance;
        return `${distance} ${getCompassPoint(measureBearingDeg(from, to))}`;
      },
    }),
    [units, coordinateFormat, getGridOptions],
  );
}
