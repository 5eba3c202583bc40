import {
  describeCandidateFormat,
  formatCoordinate,
} from "@flankline/core/coordinates";

/** Returns the key, under "chooser" in the strings, that explains why `result` needs a choice. */
export function getChoiceKind({
  candidates: [{ format }],
  positionCount,
  hasMorePositions,
}) {
  if (hasMorePositions) return "truncated";
  if (positionCount > 1) return "several";
  if (format === "local") return "local";
  return format === "utm" ? "gridded" : "readings";
}

const getZoneNumber = (squareName) => /\b(\d\d)[A-Z] /.exec(squareName)?.[1];

/** Says how one of `choices` differs from the others. */
export function describeChoice(t, candidate, { choices, origin }) {
  if (candidate.isCorrection) return t("chooser.correction");
  if (choices.some(({ isCorrection }) => isCorrection))
    return t("chooser.asTyped");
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
