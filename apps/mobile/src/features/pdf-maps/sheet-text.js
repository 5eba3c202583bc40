import { formatInteger } from "@flankline/core/units";
import { useStrings } from "./strings.js";

const METRES_PER_MILE = 1609.344;

/** Formats a frame's printed scale: "1:25 000". */
export function formatScale({ scaleDenominator }) {
  return useStrings.translate("scale", {
    denominator: formatInteger(scaleDenominator),
  });
}

/** Formats a frame's size on the ground to two significant figures: "4.7 × 5.5 km". */
export function formatGroundSize({ sizeM }, units) {
  const [unit, metresPerUnit] =
    units === "metric" ? ["km", 1000] : ["mi", METRES_PER_MILE];
  const lengths = sizeM.map((lengthM) =>
    Number((lengthM / metresPerUnit).toPrecision(2)),
  );
  return `${lengths.join(" × ")} ${unit}`;
}

/** Joins the parts that exist with middle dots. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}

/** Converts progress from 0 to 1 to a whole percentage that reaches 100 only at the end. */
export function convertToPercent(progress) {
  return Math.floor(progress * 100);
}
