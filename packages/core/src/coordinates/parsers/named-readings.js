import { findNameForMatch } from "../normalize/grid-system-names.js";
import { markTentative } from "./readings.js";

const LINKING_WORD =
  /^(?:MAP|DATUM|I[NS]|ON|LATLON|LONLAT|POSITION|COORD\w*|DD|DDM|DMS)$/;

function isNameAdjacent(query, name, match) {
  const gapText = query.text.slice(
    Math.min(name.end, match.end),
    Math.max(name.start, match.start),
  );
  return (gapText.match(/\w+/g) ?? []).every((word) => LINKING_WORD.test(word));
}

/**
 * Returns the `readings` of `match`, each with the `gridName` that applies to it. If the name may
 * not be meant for the position, it is read both with and without it.
 */
export function listNamedReadings(query, match, readings, allMatches) {
  const gridName = findNameForMatch(query.names, match, allMatches);
  if (!gridName) return readings;

  return readings.flatMap((reading) => {
    const namedReading = { ...reading, gridName };
    // A message can name its map's datum, and give a latitude and longitude from GPS.
    const isDoubtful =
      gridName.mayBeWord ||
      (reading.kind === "angles" &&
        gridName.datumCode &&
        !isNameAdjacent(query, gridName, match));
    return isDoubtful
      ? [reading, markTentative(namedReading, reading.maxDistanceM ?? Infinity)]
      : [namedReading];
  });
}
