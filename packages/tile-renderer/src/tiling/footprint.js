import {
  convertBoxToRing,
  traceGroundOutline,
  unwrapOutline,
} from "@flankline/core/geopdf";
import { projectToMercator } from "@flankline/core/measurement";

/**
 * @typedef {object} Footprint Rings in Web Mercator, continuous across the antimeridian.
 * @property {number[][]} page
 * @property {number[][]} neatline
 * @property {number[][][]} insets
 */

const SEGMENTS_PER_DIAGONAL = 24;

/** @returns {Footprint} */
export function buildFootprint(page, viewport) {
  function projectRing(ring) {
    const outline = traceGroundOutline(viewport, ring, SEGMENTS_PER_DIAGONAL);
    return unwrapOutline(viewport, outline).map(projectToMercator);
  }

  return {
    page: projectRing(convertBoxToRing(page.cropBox)),
    neatline: projectRing(viewport.neatline),
    insets: viewport.insetNeatlines.map(projectRing),
  };
}
