import parseWkt from "wkt-parser";
import { buildCrs } from "./build-crs.js";
import { CrsError } from "./crs-error.js";
import { resolveEpsgCode } from "./epsg.js";
import { readWktDatum } from "./wkt-datum.js";
import { readWktProjection } from "./wkt-projection.js";

const MAX_REPORTED_NAME_LENGTH = 60;

function parseHorizontalCrs(wkt) {
  try {
    const node = parseWkt(wkt.trim());
    return node.type === "COMPD_CS" ? (node.PROJCS ?? node.GEOGCS) : node;
  } catch {
    return null;
  }
}

function resolveWkt(wkt, declaredEpsg) {
  const node = parseHorizontalCrs(wkt);
  if (!(node?.a > 0)) {
    const crsName = String(node?.name ?? wkt).slice(
      0,
      MAX_REPORTED_NAME_LENGTH,
    );
    throw new CrsError("unsupported_projection", crsName);
  }

  const name = String(node.name ?? "")
    .replace(/^GCS_/, "")
    .replaceAll("_", " ");
  return buildCrs({
    name: /^(unknown|unnamed)$/i.test(name) ? undefined : name,
    epsg: Number(node.AUTHORITY?.EPSG) || declaredEpsg || null,
    projection: readWktProjection(node),
    datum: readWktDatum(node),
  });
}

/**
 * Resolves OGC or Esri WKT, or an EPSG code. The WKT wins, because producers also write 0 or an
 * Esri code as `epsg`.
 *
 * @param {{ wkt?: string, epsg?: number }} source
 * @returns {import("./build-crs.js").Crs}
 * @throws {CrsError}
 */
export function resolveCrs({ wkt, epsg }) {
  if (!wkt) return resolveEpsgCode(epsg);

  try {
    return resolveWkt(wkt, epsg);
  } catch (wktError) {
    try {
      return resolveEpsgCode(epsg);
    } catch {
      throw wktError;
    }
  }
}
