import {
  DISTANCE_WARNING_THRESHOLD_M,
  getGridName,
  getGridSystem,
} from "@flankline/core/coordinates";
import { measureDistanceM } from "@flankline/core/measurement";

/** @typedef {{ key: string, values?: object, isWarning?: boolean }} Note `key` is of the strings. */

/** Tests whether the same figures can be about 200 m apart on two grid systems. */
function areDifferentDatums(firstSystem, secondSystem) {
  return (
    firstSystem !== secondSystem &&
    [firstSystem, secondSystem].some((id) => getGridSystem(id).isLegacy)
  );
}

function buildGridNote(
  { grid, usesChosenGrid },
  { gridSystem: chosenSystem, sheet },
) {
  const values = {
    gridName: getGridName(grid.gridSystem),
    sheetName: sheet?.name,
  };

  if (sheet?.gridSystem === grid.gridSystem)
    return { key: "notes.sheetGrid", values };
  if (
    sheet?.gridSystem &&
    areDifferentDatums(sheet.gridSystem, grid.gridSystem)
  ) {
    return {
      key: "notes.otherSheetGrid",
      values: { ...values, sheetGridName: getGridName(sheet.gridSystem) },
      isWarning: true,
    };
  }
  if (
    areDifferentDatums(chosenSystem, grid.gridSystem) &&
    getGridSystem(chosenSystem).isLegacy
  ) {
    return {
      key: "notes.otherChosenGrid",
      values: { ...values, chosenGridName: getGridName(chosenSystem) },
      isWarning: true,
    };
  }
  if (!usesChosenGrid) return null;
  return sheet && !sheet.gridSystem
    ? { key: "notes.unsupportedSheetGrid", values, isWarning: true }
    : { key: "notes.grid", values };
}

function buildDatumNote(candidate, activeGrid) {
  const { grid, sourceDatumName: datumName } = candidate;
  if (datumName) return { key: "notes.convertedDatum", values: { datumName } };
  return grid && buildGridNote(candidate, activeGrid);
}

/**
 * Lists every assumption behind a pin that its text does not state, and any reason to doubt it.
 *
 * @returns {Note[]}
 */
export function listReadingNotes(candidate, { origin, activeGrid }) {
  return [
    buildDatumNote(candidate, activeGrid),
    candidate.usesReference && { key: `nearest.${origin.source}` },
    candidate.ignoredDatumName && {
      key: "notes.ignoredDatum",
      values: { datumName: candidate.ignoredDatumName },
      isWarning: true,
    },
    candidate.format === "link-viewport" && {
      key: "notes.viewport",
      isWarning: true,
    },
    candidate.mayBePhoneNumber && { key: "notes.phoneNumber", isWarning: true },
    measureDistanceM(origin, candidate) > DISTANCE_WARNING_THRESHOLD_M && {
      key: "notes.distant",
      isWarning: true,
    },
  ].filter(Boolean);
}
