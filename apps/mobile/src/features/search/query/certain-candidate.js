import { listGridSystemsAt } from "@flankline/core/coordinates";

/** Returns the one candidate of `result` if neither its square nor its datum needs confirming. */
export function getCertainCandidate({
  status,
  candidates: [candidate],
  alternatives,
}) {
  if (status !== "ok") return null;

  const hasOtherSquare = candidate.format === "local";
  const hasOtherDatum = candidate.usesChosenGrid
    ? listGridSystemsAt(candidate).some(({ isLegacy }) => isLegacy)
    : alternatives.some(({ format }) => format === "mgrs");
  return hasOtherSquare || hasOtherDatum ? null : candidate;
}
