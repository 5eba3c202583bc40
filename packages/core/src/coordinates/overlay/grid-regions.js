import {
  getBoundsCentre,
  getLongitudeSpan,
  wrapLongitude,
} from "../../measurement/index.js";
import { createUtmGrid, getGridAt } from "../grids/projection.js";
import {
  getZoneAndBand,
  MAX_UTM_LATITUDE,
  MIN_UTM_LATITUDE,
} from "../grids/utm-zones.js";

// Zones change their limits only at the equator and around Norway and Svalbard.
const LATITUDE_BREAKS = [MIN_UTM_LATITUDE, 0, 56, 64, 72, MAX_UTM_LATITUDE];
const BOUNDARY_STEP_DEG = 3;

function listZoneRegions(gridSystem, [west, south, east, north]) {
  const regions = [];
  const lat = (south + north) / 2;
  const firstLon = Math.floor(west / BOUNDARY_STEP_DEG) * BOUNDARY_STEP_DEG;

  for (let lon = firstLon; lon < east; lon += BOUNDARY_STEP_DEG) {
    const { zone } = getZoneAndBand({
      lat,
      lon: wrapLongitude(lon + BOUNDARY_STEP_DEG / 2),
    });
    const stripEast = Math.min(lon + BOUNDARY_STEP_DEG, east);
    if (regions.at(-1)?.grid.zone === zone) {
      regions.at(-1).bounds[2] = stripEast;
    } else {
      regions.push({
        grid: createUtmGrid(gridSystem, zone, lat < 0),
        bounds: [Math.max(lon, west), south, stripEast, north],
        startsAtZoneBoundary: lon > west,
      });
    }
  }
  return regions;
}

/**
 * Divides `bounds` into the parts that each lie on one grid. Longitudes are continuous from the
 * west edge, so they can pass 180.
 *
 * @returns {{ grid: object, bounds: number[], startsAtZoneBoundary?: boolean }[]}
 */
export function listGridRegions(bounds, gridSystem) {
  const [west, south, , north] = bounds;
  const east = west + getLongitudeSpan(west, bounds[2]);
  const centreGrid = getGridAt(getBoundsCentre(bounds), gridSystem);
  if (["bng", "nztm"].includes(centreGrid.projection))
    return [{ grid: centreGrid, bounds: [west, south, east, north] }];

  return LATITUDE_BREAKS.slice(1).flatMap((breakNorth, index) => {
    const rowSouth = Math.max(south, LATITUDE_BREAKS[index]);
    const rowNorth = Math.min(north, breakNorth);
    return rowSouth < rowNorth
      ? listZoneRegions(centreGrid.gridSystem, [west, rowSouth, east, rowNorth])
      : [];
  });
}
