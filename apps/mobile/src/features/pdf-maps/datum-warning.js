import { classifyDatumCoverage } from "@flankline/core/crs";

/** Returns why a frame's datum is in doubt, as a key under "datumWarning" in the strings, or null. */
export function getDatumWarning({ crs, bounds }) {
  if (crs.isDatumAssumed) return "assumed";
  return classifyDatumCoverage(crs, bounds) === "covered" ? null : "outlying";
}
