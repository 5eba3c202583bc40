import {
  containsPosition,
  projectToMercator,
  TILE_SIZE_PT,
} from "../measurement/index.js";

const MARKER_SPACING_PT = 44;
const WIDENING_ZOOM_STEP = 0.5;

/**
 * Groups the photos inside `bounds` whose markers would overlap at `zoom`. A group is drawn at its
 * first photo, and earlier photos start groups first. Groups widen until there are at most
 * `maxGroupCount`, so no photo is left out.
 *
 * @template {{ lat: number, lon: number }} Photo
 * @param {Photo[]} photos
 * @returns {Photo[][]}
 */
export function groupPhotos(
  photos,
  { bounds, zoom, maxGroupCount = Infinity },
) {
  const spacing = MARKER_SPACING_PT / (TILE_SIZE_PT * 2 ** zoom);
  const groups = [];

  for (const photo of photos.filter((position) =>
    containsPosition(bounds, position),
  )) {
    const [x, y] = projectToMercator([photo.lon, photo.lat]);
    const group = groups.find(
      (other) =>
        Math.abs(other.x - x) < spacing && Math.abs(other.y - y) < spacing,
    );
    if (group) group.photos.push(photo);
    else groups.push({ x, y, photos: [photo] });

    if (groups.length > maxGroupCount)
      return groupPhotos(photos, {
        bounds,
        zoom: zoom - WIDENING_ZOOM_STEP,
        maxGroupCount,
      });
  }
  return groups.map((group) => group.photos);
}
