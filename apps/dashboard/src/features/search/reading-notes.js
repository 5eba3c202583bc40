import {
  DISTANCE_WARNING_THRESHOLD_M,
  getGridName,
  getGridSystem,
} from "@flankline/core/coordinates";

/**
 * Lists the assumptions behind a pin that its text does not state, and any reason to doubt it.
 *
 * @returns {{ key: string, values?: object, isWarning?: boolean }[]} `key` is of the strings' `notes`.
 */
export function listReadingNotes(candidate, chosenSystemId) {
  const { grid, ignoredDatumName, sourceDatumName } = candidate;
  const values = grid && {
    gridName: getGridName(grid.gridSystem),
    chosenGridName: getGridName(chosenSystemId),
  };
  const ignoresChosenDatum =
    grid &&
    !sourceDatumName &&
    grid.gridSystem !== chosenSystemId &&
    getGridSystem(chosenSystemId).isLegacy;

  const warnings = [
    ignoresChosenDatum && { key: "otherGrid", values },
    ignoredDatumName && { key: "ignoredDatum", values: { ignoredDatumName } },
    candidate.format === "link-viewport" && { key: "viewport" },
    candidate.mayBePhoneNumber && { key: "phoneNumber" },
    candidate.distanceM > DISTANCE_WARNING_THRESHOLD_M && { key: "distant" },
  ].filter(Boolean);
  const assumptions = [
    sourceDatumName && { key: "convertedDatum", values: { sourceDatumName } },
    candidate.usesChosenGrid && !ignoresChosenDatum && { key: "grid", values },
    candidate.usesReference && { key: "assumedSquare" },
  ].filter(Boolean);

  return [
    ...warnings.map((note) => ({ ...note, isWarning: true })),
    ...assumptions,
  ];
}
