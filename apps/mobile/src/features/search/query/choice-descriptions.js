import {
  describeCandidateFormat,
  formatCoordinate,
  getGridSystem,
} from "@flankline/core/coordinates";

/** Returns the key, under "chooser" in the strings, that explains why `result` needs a choice. */
export function getChoiceKind({
  status,
  candidates,
  positionCount,
  hasMorePositions,
}) {
  const [{ format }] = candidates;
  const convertedCount = candidates.filter(
    ({ sourceDatumName }) => sourceDatumName,
  ).length;

  if (hasMorePositions) return "truncated";
  if (candidates.length === 2 && convertedCount === 1) return "datum";
  if (positionCount > 1) return "several";
  if (format === "local") return "local";
  if (format === "utm") return "gridded";
  return status === "ok" ? "datum" : "readings";
}

const getZoneNumber = (squareName) => /\b(\d\d)[A-Z] /.exec(squareName)?.[1];

/** Says how one of `choices` differs from the others. */
export function describeChoice(t, candidate, { choices, origin }) {
  if (candidate.isCorrection) return t("chooser.correction");
  if (choices.some(({ isCorrection }) => isCorrection))
    return t("chooser.asTyped");
  if (candidate.sourceDatumName)
    return t("notes.convertedDatum", { datumName: candidate.sourceDatumName });
  if (candidate.format === "mgrs") {
    const { datumName } = getGridSystem(candidate.grid.gridSystem);
    return t("notes.grid", { gridName: datumName });
  }
  if (candidate.format !== "local") return describeCandidateFormat(candidate);

  const originSquareName = formatCoordinate(origin, "grid", {
    gridSystem: candidate.grid.gridSystem,
    figureCount: 0,
  });
  if (candidate.squareName === originSquareName)
    return t(`chooser.ownSquare.${origin.source}`);
  return t(
    getZoneNumber(candidate.squareName) === getZoneNumber(originSquareName)
      ? "chooser.neighbour"
      : "chooser.otherZone",
  );
}
