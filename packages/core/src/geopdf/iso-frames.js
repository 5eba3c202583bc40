import {
  createCrsConverter,
  resolveCrs,
  usesParisMeridian,
} from "../crs/index.js";
import { fitAffine } from "./affine.js";
import { fitControlPoints } from "./control-points.js";
import { readNumbers, readText } from "./pdf-values.js";
import { clipRing, getBoundingBox, groupIntoPairs } from "./rings.js";

const UNIT_SQUARE = [0, 0, 0, 1, 1, 1, 1, 0];
const MAX_PLAUSIBLE_ANGLE_DEG = 720;
const DEGREES_PER_GRAD = 0.9;

/** The BBox corners keep their written order: sorting them mirrors ArcMap and CalTopo maps. */
function convertFractionsToPagePoints(fractions, [x0, y0, x1, y1]) {
  const values = fractions.length >= 6 ? fractions : UNIT_SQUARE;
  return groupIntoPairs(values).map(([u, v]) => [
    x0 + u * (x1 - x0),
    y0 + v * (y1 - y0),
  ]);
}

/** Returns 1 for a fit that preserves shapes, less as it distorts them, and a negative value if it mirrors. */
function measureConformality(pagePoints, crsPoints) {
  const [a, b, c, d] = fitAffine(pagePoints, crsPoints) ?? [];
  return (2 * (a * d - b * c)) / (a * a + b * b + c * c + d * d);
}

function chooseLessDistorted(pagePoints, crsPoints, alternativePoints) {
  const isImproved =
    measureConformality(pagePoints, alternativePoints) >
    measureConformality(pagePoints, crsPoints);
  return isImproved ? alternativePoints : crsPoints;
}

/** Points on both sides of the antimeridian project to opposite ends of the world. */
function unwrapAntimeridian(pagePoints, crsPoints, worldWidth) {
  const [minX, , maxX] = getBoundingBox(crsPoints);
  if (maxX - minX < worldWidth / 4) return crsPoints;

  const middleX = (minX + maxX) / 2;
  const unwrappedPoints = crsPoints.map(([x, y]) => [
    x < middleX ? x + worldWidth : x,
    y,
  ]);
  return chooseLessDistorted(pagePoints, crsPoints, unwrappedPoints);
}

/** The standard requires degrees, but producers also write eastings and northings, or grads. */
function projectGroundPoints(values, pagePoints, crs) {
  const isAlreadyProjected = values.some(
    (value) => Math.abs(value) > MAX_PLAUSIBLE_ANGLE_DEG,
  );
  if (isAlreadyProjected) return groupIntoPairs(values);

  const converter = createCrsConverter(crs);
  const projectPoints = (degreesPerUnit) =>
    groupIntoPairs(values).map(([lat, lon]) =>
      converter.projectLonLat([lon * degreesPerUnit, lat * degreesPerUnit]),
    );
  const crsPoints = projectPoints(1);
  if (usesParisMeridian(crs.geodeticParameters)) {
    return chooseLessDistorted(
      pagePoints,
      crsPoints,
      projectPoints(DEGREES_PER_GRAD),
    );
  }

  const worldWidth = converter.measureWorldWidth();
  return worldWidth
    ? unwrapAntimeridian(pagePoints, crsPoints, worldWidth)
    : crsPoints;
}

function readGeoreference({ GCS, GPTS, LPTS }, box) {
  const crs = resolveCrs({
    wkt: readText(GCS?.WKT),
    epsg: Number(GCS?.EPSG ?? 0),
  });
  const pagePoints = convertFractionsToPagePoints(readNumbers(LPTS), box);
  const crsPoints = projectGroundPoints(readNumbers(GPTS), pagePoints, crs);
  return { crs, pageToCrs: fitControlPoints(pagePoints, crsPoints) };
}

/**
 * Lists the geospatial viewports of a page's ISO 32000 `/VP` entry.
 *
 * @returns {import("./viewport.js").Frame[]}
 */
export function listIsoFrames(viewportEntry) {
  return [viewportEntry]
    .flat()
    .filter(
      (entry) =>
        entry?.Measure?.Subtype === "GEO" &&
        readNumbers(entry.BBox).length === 4,
    )
    .map(({ BBox, Measure, Name }) => {
      const box = readNumbers(BBox);
      const neatline = convertFractionsToPagePoints(
        readNumbers(Measure.Bounds),
        box,
      );
      return {
        name: readText(Name),
        encoding: "iso32000",
        neatline: clipRing(neatline, getBoundingBox(groupIntoPairs(box))),
        readGeoreference: () => readGeoreference(Measure, box),
      };
    });
}
