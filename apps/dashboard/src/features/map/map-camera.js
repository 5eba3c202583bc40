import {
  containsPosition,
  getBoundsCentre,
  getLongitudeSpan,
  intersectsBounds,
  wrapLongitude,
} from "@flankline/core/measurement";

/** MapLibre's zoom is on the 512 px tile scale, and Flankline's on the 256 pt one. */
export const ZOOM_OFFSET = 1;

const DEFAULT_MARGIN_PX = 56;
const DEFAULT_MAX_ZOOM = 16;
const DURATION_MS = 400;
const RIGHT_PANEL_PX = 350;
// Where the centre of fitted bounds is clear of the left panel, also at the narrowest window.
const LEFT_PANEL_CLEARANCE_PX = 480;
const TOOLBAR_PX = 72;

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

/** Bounds that would fit must show their centre. Larger ones need only show in part. */
function isShownWithin(viewBounds, bounds) {
  const [west, south, east, north] = bounds;
  const [viewWest, viewSouth, viewEast, viewNorth] = viewBounds;
  const wouldFit =
    north - south <= viewNorth - viewSouth &&
    getLongitudeSpan(west, east) <= getLongitudeSpan(viewWest, viewEast);

  return wouldFit
    ? containsPosition(viewBounds, getBoundsCentre(bounds))
    : intersectsBounds(viewBounds, bounds);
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
        avoidsLeftPanel = false,
        avoidsRightPanel = false,
      } = {},
    ) {
      const { clientWidth, clientHeight } = map.getContainer();
      const paddingPx = Math.min(marginPx, clientHeight / 4);
      const leftInsetPx = avoidsLeftPanel
        ? Math.max(0, 2 * LEFT_PANEL_CLEARANCE_PX - clientWidth)
        : 0;
      map.fitBounds([west, south, west + getLongitudeSpan(west, east), north], {
        padding: {
          top: TOOLBAR_PX + paddingPx / 2,
          right: paddingPx + (avoidsRightPanel ? RIGHT_PANEL_PX : 0),
          bottom: paddingPx,
          left: paddingPx + Math.min(leftInsetPx, clientWidth / 2),
        },
        maxZoom: maxZoom - ZOOM_OFFSET,
        duration: isAnimated ? DURATION_MS : 0,
        linear: true,
      });
    },

    /** Centres `bounds` in the part of the map that the toolbar and the right panel leave clear, unless they show there. */
    revealBounds(bounds) {
      const { clientWidth, clientHeight } = map.getContainer();
      const southWest = map.unproject([0, clientHeight]);
      const northEast = map.unproject([
        clientWidth - RIGHT_PANEL_PX,
        TOOLBAR_PX,
      ]);
      const clearBounds = [
        wrapLongitude(southWest.lng),
        southWest.lat,
        wrapLongitude(northEast.lng),
        northEast.lat,
      ];
      if (isShownWithin(clearBounds, bounds)) return;

      map.easeTo({
        center: getBoundsCentre(bounds),
        offset: [-RIGHT_PANEL_PX / 2, 0],
        duration: DURATION_MS,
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
