import { isOnBritishGrid } from "../grids/british-squares.js";
import { getSquareName } from "../grids/grid-names.js";
import { SQUARE_SIZE_M } from "../grids/projection.js";
import { isUtmEasting } from "../grids/utm-zones.js";
import {
  listMultiples,
  measureGridExtent,
  unprojectInRegion,
} from "./grid-lines.js";
import { listGridRegions } from "./grid-regions.js";

/** @typedef {{ id: string, text: string, coordinate: number[] }} GridLabel */

const LON_INDEX = 0;
const LAT_INDEX = 1;

/** Returns the coordinate at which a path's longitude or latitude equals `value`, or null. */
function findCrossing(coordinates, axisIndex, value) {
  for (let index = 1; index < coordinates.length; index++) {
    const [from, to] = [coordinates[index - 1], coordinates[index]];
    const fraction =
      (value - from[axisIndex]) / (to[axisIndex] - from[axisIndex]);
    if (fraction >= 0 && fraction <= 1)
      return from.map((start, axis) => start + fraction * (to[axis] - start));
  }
  return null;
}

/**
 * Labels each easting line where it crosses the parallel `lat`, and each northing line where it
 * first crosses one of the meridians `lons`.
 *
 * @returns {GridLabel[]}
 */
export function buildLineLabels(lines, { lat, lons }) {
  return lines.flatMap(({ id, axis, label, coordinates }) => {
    if (axis === "zone") return [];

    const coordinate =
      axis === "easting"
        ? findCrossing(coordinates, LAT_INDEX, lat)
        : lons
            .map((lon) => findCrossing(coordinates, LON_INDEX, lon))
            .find(Boolean);
    return coordinate ? [{ id, text: label, coordinate }] : [];
  });
}

function hasLetteredSquare({ projection }, point) {
  return projection === "utm"
    ? isUtmEasting(point.easting)
    : projection === "bng" && isOnBritishGrid(point);
}

/**
 * Labels the centre of each lettered 100 km square in `bounds` with its name, such as "56H KH".
 *
 * @returns {GridLabel[]}
 */
export function buildSquareLabels({ bounds, gridSystem }) {
  return listGridRegions(bounds, gridSystem).flatMap((region) => {
    const [west, south, east, north] = region.bounds;
    const extent = measureGridExtent(region);
    const listCentres = (axis) =>
      listMultiples(extent[axis], SQUARE_SIZE_M / 2).filter(
        (valueM) => valueM % SQUARE_SIZE_M !== 0,
      );

    return listCentres("easting")
      .flatMap((easting) =>
        listCentres("northing").map((northing) => ({ easting, northing })),
      )
      .filter((point) => hasLetteredSquare(region.grid, point))
      .flatMap((point) => {
        const [lon, lat] = unprojectInRegion(region, point);
        if (lon < west || lon > east || lat < south || lat > north) return [];

        const text = getSquareName(region.grid, point, lat);
        return [{ id: text, text, coordinate: [lon, lat] }];
      });
  });
}
