import { fitControlPoints } from "./control-points.js";
import { readOgcCrs } from "./ogc-crs.js";
import { readNumbers, readText } from "./pdf-values.js";
import { convertBoxToRing, getBoundingBox, groupIntoPairs } from "./rings.js";

/** Two points fix a rotation and one scale. A third, at a right angle, says so to the affine fit. */
function completeRightAngle(points) {
  if (points.length !== 2) return points;
  const [[x0, y0], [x1, y1]] = points;
  return [...points, [x0 - (y1 - y0), y0 + (x1 - x0)]];
}

function readPageToCrs({ CTM, Registration }) {
  const matrix = readNumbers(CTM);
  if (matrix.length === 6) return matrix;

  const rows = [Registration]
    .flat()
    .map(readNumbers)
    .filter((row) => row.length === 4);
  return fitControlPoints(
    completeRightAngle(rows.map((row) => row.slice(0, 2))),
    completeRightAngle(rows.map((row) => row.slice(2))),
  );
}

function readNeatline(entry, cropBox) {
  const points = groupIntoPairs(readNumbers(entry.Neatline));
  if (points.length > 2) return points;
  return convertBoxToRing(
    points.length === 2 ? getBoundingBox(points) : cropBox,
  );
}

/**
 * Lists the map frames of a page's OGC best practice `/LGIDict` entry.
 *
 * @returns {import("./viewport.js").Frame[]}
 */
export function listOgcFrames(lgiEntry, cropBox) {
  return [lgiEntry]
    .flat()
    .filter(
      (entry) =>
        entry?.Projection && entry.Projection.ProjectionType !== "NONE",
    )
    .map((entry) => ({
      name: readText(entry.Description),
      encoding: "ogc",
      neatline: readNeatline(entry, cropBox),
      readGeoreference: () => ({
        crs: readOgcCrs(entry.Projection),
        pageToCrs: readPageToCrs(entry),
      }),
    }));
}
