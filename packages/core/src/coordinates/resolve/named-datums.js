import {
  convertFromDatum,
  getDatumCrs,
  isInDatumArea,
} from "../grids/datums.js";
import { DEFAULT_GRID_SYSTEM, getGridSystem } from "../grids/grid-systems.js";
import { unprojectFromGrid } from "../grids/projection.js";
import { QueryError } from "./query-error.js";

function convertCandidate(candidate, { text, datumCode }) {
  const grid = candidate.grid && { ...candidate.grid, datumCode };
  const position = grid
    ? unprojectFromGrid(grid, candidate.point)
    : convertFromDatum(datumCode, candidate);
  return {
    ...candidate,
    ...position,
    grid,
    text: `${text} ${candidate.text}`,
    sourceDatumName: getDatumCrs(datumCode).datumName,
  };
}

/** Moves `candidates`, which were read as WGS 84, to where they are on the named datum. */
function convertCandidates(candidates, gridName) {
  const localCandidates = candidates.filter((candidate) =>
    isInDatumArea(gridName.datumCode, candidate),
  );
  if (localCandidates.every(({ isAlternative }) => isAlternative))
    throw new QueryError("outside_grid", {
      part: "region",
      text: gridName.text,
    });

  // A correction is offered beside the text as written, never in its place.
  const hasCorrection = candidates.some(({ isCorrection }) => isCorrection);
  return (hasCorrection ? candidates : localCandidates).map((candidate) =>
    convertCandidate(candidate, gridName),
  );
}

/** Resolves grid figures whose named datum or grid is not one of `GRID_SYSTEMS`. Only UTM is read. */
export function resolveOnOtherDatum(reading, options, resolveFigures) {
  const { gridName, kind, zone } = reading;
  const isUtm =
    zone !== undefined ||
    (gridName.hasUtmMaps && !["british", "topo50"].includes(kind));
  if (!gridName.datumCode || !isUtm)
    throw new QueryError("unsupported_datum", { text: gridName.text });

  const utmName = { ...gridName, gridSystem: DEFAULT_GRID_SYSTEM };
  return convertCandidates(
    resolveFigures({ ...reading, gridName: utmName }, options),
    gridName,
  );
}

/** Applies the name beside a latitude and longitude or a plus code to its `candidates`. */
export function applyNamedDatum(candidates, { kind, gridName }) {
  if (!gridName) return candidates;

  const { text, gridSystem, datumCode } = gridName;
  if (kind === "angles" && datumCode)
    return convertCandidates(candidates, gridName);
  if (kind === "angles" && datumCode === null)
    throw new QueryError("unsupported_datum", { text });

  return gridSystem === null || getGridSystem(gridSystem).isLegacy
    ? candidates.map((candidate) => ({ ...candidate, ignoredDatumName: text }))
    : candidates;
}
