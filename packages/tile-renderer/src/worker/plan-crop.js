import { buildFootprint } from "../tiling/footprint.js";
import { listEdgeRegions } from "../tiling/tile-regions.js";

/** Lists the `edge` tiles of a sheet that was converted to `maxZoom`. */
export function planCrop({ page, viewport, maxZoom }) {
  return listEdgeRegions(buildFootprint(page, viewport), maxZoom);
}
