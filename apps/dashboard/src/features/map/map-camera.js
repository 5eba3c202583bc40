import { getLongitudeSpan, wrapLongitude } from "@flankline/core/measurement";

/** MapLibre's zoom is on the 512 px tile scale, and Flankline's on the 256 pt one. */
export const ZOOM_OFFSET = 1;

const DEFAULT_MARGIN_PX = 72;
const DEFAULT_MAX_ZOOM = 16;
const DURATION_MS = 400;

/** The map's `{ centre, zoom, bounds }`. West exceeds east across the antimeridian. */
export function readMapView(map) {
  const { lat, lng } = map.getCenter();
  const [[west, south], [east, north]] = map.getBounds().toArray();
  const showsWholeWorld = east - west >= 360;

  return {
    centre: { lat, lon: wrapLongitude(lng) },
    zoom: map.getZoom() + ZOOM_OFFSET,
    bounds: showsWholeWorld
      ? [-180, south, 180, north]
      : [wrapLongitude(west), south, wrapLongitude(east), north],
  };
}

/** Moves a MapLibre map in Flankline's terms. MapLibre cuts instead of easing under Reduce Motion. */
export function createMapCamera(map) {
  return {
    fitBounds(
      [west, south, east, north],
      {
        marginPx = DEFAULT_MARGIN_PX,
        maxZoom = DEFAULT_MAX_ZOOM,
        isAnimated = true,
      } = {},
    ) {
      map.fitBounds([west, south, west + getLongitudeSpan(west, east), north], {
        padding: Math.min(marginPx, map.getContainer().clientHeight / 4),
        maxZoom: maxZoom - ZOOM_OFFSET,
        duration: isAnimated ? DURATION_MS : 0,
        linear: true,
      });
    },

    moveTo(target) {
      const { centre, zoom } = { ...readMapView(map), ...target };
      map.easeTo({
        center: centre,
        zoom: zoom - ZOOM_OFFSET,
        duration: DURATION_MS,
      });
    },
  };
}
