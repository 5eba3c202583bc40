import { wrapLongitude } from "../measurement/index.js";
import { findReadings } from "./parsers/find-readings.js";
import {
  buildInvalidResult,
  resolveReadings,
} from "./resolve/resolve-readings.js";

export const MAX_QUERY_LENGTH = 2000;

/**
 * @typedef {object} Candidate
 * @property {number} lat WGS 84. A grid reference gives the centre of its square.
 * @property {number} lon
 * @property {number} [precisionM] The side of a grid reference's square.
 * @property {string} format How it was written; `describeCandidateFormat` names it.
 * @property {string} text The position in full, in the format in which it was written.
 * @property {number} [distanceM] From the reference.
 * @property {boolean} [usesReference] The reference supplied its zone, square or prefix.
 * @property {boolean} [usesChosenGrid] Another `gridSystem` could put it elsewhere.
 * @property {boolean} [isCorrection] It adds a minus sign to the text, or swaps its axes.
 * @property {boolean} [mayBePhoneNumber] The text is only ten digits without a space.
 * @property {string} [sourceDatumName] The named datum from which it was converted.
 * @property {string} [ignoredDatumName] An older grid that the text names but that was not applied.
 * @property {import("./grids/projection.js").Grid} [grid] The grid on which it was read.
 */

/**
 * @typedef {object} QueryResult
 * @property {"ok" | "ambiguous" | "invalid"} status
 * @property {Candidate[]} candidates Nearest first. Empty when invalid.
 * @property {Candidate[]} alternatives Less likely readings: a further square, or the chosen legacy datum.
 * @property {string} [reason] Why it is invalid; `describeQueryError` explains it.
 * @property {object} [fault] The part that is wrong, as on `QueryError`.
 */

/**
 * Finds the position in typed, dictated or pasted text. docs/COORDINATES.md has the rules.
 *
 * @param {string} text
 * @param {object} [options]
 * @param {{ lat: number, lon: number }} [options.reference] The user's position or the map's centre.
 * @param {string} [options.gridSystem] The grid for figures whose text names none.
 * @param {number} [options.sheetZone] The UTM zone of a paper sheet, whose grid may pass its edge.
 * @returns {QueryResult}
 */
export function parseCoordinateQuery(
  text,
  { reference, gridSystem, sheetZone } = {},
) {
  if (text.length > MAX_QUERY_LENGTH)
    return buildInvalidResult({ reason: "input_too_long" });

  const options = {
    reference: reference
      ? { lat: reference.lat, lon: wrapLongitude(reference.lon) }
      : undefined,
    gridSystem: gridSystem ?? undefined,
    sheetZone,
  };
  return resolveReadings(findReadings(text, options), options);
}
