import { MAX_VERTEX_COUNT } from "@flankline/core/sync";
import { buildLinePaths, groupSegments } from "@flankline/core/tracks";
import { selectPoints, writeTrack } from "../repository.js";

const THUMBNAIL_VERTEX_COUNT = 40;

/**
 * Adds a track to a map as a line item with its timed points, then marks it saved. If the map
 * refuses it, the track is left as it was.
 *
 * @param {object} dependencies
 * @param {import("../repository.js").Track} track With a length above zero.
 * @param {{ mapId: string, name: string }} options Other fields go to the line item.
 */
export async function saveTrackToMap(
  { database, mapData },
  track,
  { mapId, ...itemFields },
) {
  const points = await selectPoints(database, track.id);
  const paths = buildLinePaths(points, MAX_VERTEX_COUNT);
  const geometry =
    paths.length === 1
      ? { type: "LineString", coordinates: paths[0] }
      : { type: "MultiLineString", coordinates: paths };

  // The map's copy of the points is identified by its item, because a track can be saved again.
  await mapData.saveTrack(mapId, {
    trackId: track.itemId,
    item: { ...itemFields, id: track.itemId, type: "line", geometry },
    segments: groupSegments(points),
  });

  await writeTrack(database, {
    ...track,
    state: "saved",
    mapId,
    name: itemFields.name,
    thumbnailPaths: buildLinePaths(points, THUMBNAIL_VERTEX_COUNT),
  });
}
