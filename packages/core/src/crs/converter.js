import proj4 from "proj4";
import { wrapLongitude } from "../measurement/bounds.js";
import { CrsError } from "./crs-error.js";

const WEB_MERCATOR_SPHERE = "+a=6378137 +b=6378137";
const CYLINDRICAL_PROJECTION_IDS = [
  "longlat",
  "merc",
  "webmerc",
  "eqc",
  "cea",
  "mill",
];

function formatProjection(projection) {
  return Object.entries(projection)
    .map(([key, value]) => (value === true ? `+${key}` : `+${key}=${value}`))
    .join(" ");
}

function formatDefinition({ projection, geodeticParameters }) {
  if (projection.proj !== "webmerc")
    return `${formatProjection(projection)} ${geodeticParameters}`;
  return `${formatProjection({ ...projection, proj: "merc" })} ${WEB_MERCATOR_SPHERE}`;
}

/** Outside a projection's domain, proj4 variously throws, returns nothing or returns Infinity. */
function transformPoint(transform, [x, y]) {
  try {
    const shouldEnforceAxis = true;
    const point = transform([x, y], shouldEnforceAxis);
    return point.every(Number.isFinite) ? point : [NaN, NaN];
  } catch {
    return [NaN, NaN];
  }
}

function createProjection(crs, geographicDefinition) {
  try {
    return proj4(geographicDefinition, formatDefinition(crs));
  } catch {
    throw new CrsError("unsupported_projection", crs.name);
  }
}

/**
 * Creates the conversions of a CRS. Each returns `[NaN, NaN]` outside the projection's domain.
 *
 * @param {import("./build-crs.js").Crs} crs
 */
export function createCrsConverter(crs) {
  const geographicDefinition = `+proj=longlat ${crs.geodeticParameters}`;
  const projection = createProjection(crs, geographicDefinition);

  // A shift of zero is omitted, or proj4 would still convert latitudes between the ellipsoids.
  const shiftParameter = crs.datumShift.some(Boolean)
    ? ` +towgs84=${crs.datumShift}`
    : "";
  const datumShift = proj4(geographicDefinition + shiftParameter, "WGS84");

  const projectLonLat = (lonLat) => transformPoint(projection.forward, lonLat);

  return {
    /** Projects a `[lon, lat]` that is in the CRS's own datum. */
    projectLonLat,

    /** Converts WGS 84 `[lon, lat]` to `[x, y]`. */
    fromLonLat: (lonLat) =>
      projectLonLat(transformPoint(datumShift.inverse, lonLat)),

    /** Converts `[x, y]` to WGS 84 `[lon, lat]`. */
    toLonLat(point) {
      const [lon, lat] = transformPoint(
        datumShift.forward,
        transformPoint(projection.inverse, point),
      );
      return [wrapLongitude(lon), lat];
    },

    /** Returns the x distance after which a cylindrical projection repeats, or null for any other. */
    measureWorldWidth() {
      const { proj, lon_0: centralMeridian = 0 } = crs.projection;
      if (!CYLINDRICAL_PROJECTION_IDS.includes(proj)) return null;
      return (
        4 *
        (projectLonLat([centralMeridian + 90, 0])[0] -
          projectLonLat([centralMeridian, 0])[0])
      );
    },
  };
}
