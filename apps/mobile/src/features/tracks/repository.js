/**
 * @typedef {object} Track
 * @property {string} id
 * @property {"recording" | "paused" | "saved"} state
 * @property {number} startedAt
 * @property {number | null} resumedAt When the current stretch of recording began.
 * @property {number} durationMs The time recorded before `resumedAt`.
 * @property {import("@flankline/core/tracks").TrackSummary} summary
 * @property {string} itemId Chosen in advance, so that a repeated save creates one line item.
 * @property {string | null} mapId
 * @property {string | null} name
 * @property {number[][][] | null} thumbnailPaths A few `[lon, lat]` coordinates of each part, for the list.
 */

const SELECT_TRACKS_SQL = `
  SELECT id, state, started_at AS startedAt, resumed_at AS resumedAt, duration_ms AS durationMs,
    summary, item_id AS itemId, map_id AS mapId, name, thumbnail_paths AS thumbnailPaths
  FROM tracks`;

const SELECT_POINTS_SQL = `
  SELECT point_index AS pointIndex, segment_index AS segmentIndex, is_vertex AS isVertex,
    smoothed_lat AS smoothedLat, smoothed_lon AS smoothedLon, lat, lon, alt, t, acc
  FROM track_points WHERE track_id = ?1`;

const parseTrack = (row) =>
  row && {
    ...row,
    summary: JSON.parse(row.summary),
    thumbnailPaths: JSON.parse(row.thumbnailPaths),
  };
const parsePoint = (row) => ({ ...row, isVertex: Boolean(row.isVertex) });

/** @returns {Promise<Track | null>} The track that is recording or paused. */
export async function selectUnsavedTrack(database) {
  return parseTrack(
    await database.get(`${SELECT_TRACKS_SQL} WHERE state <> 'saved'`),
  );
}

/** @returns {Promise<Track[]>} Newest first. */
export async function selectSavedTracks(database) {
  const rows = await database.all(
    `${SELECT_TRACKS_SQL} WHERE state = 'saved' ORDER BY started_at DESC`,
  );
  return rows.map(parseTrack);
}

/** Returns every point of a track, in order. */
export async function selectPoints(database, trackId) {
  const rows = await database.all(`${SELECT_POINTS_SQL} ORDER BY point_index`, [
    trackId,
  ]);
  return rows.map(parsePoint);
}

/** Returns the points that the line is drawn through: the vertices and each segment's last point. */
export async function selectLinePoints(database, trackId) {
  const rows = await database.all(
    `${SELECT_POINTS_SQL} AND (is_vertex OR point_index IN (
       SELECT MAX(point_index) FROM track_points WHERE track_id = ?1 GROUP BY segment_index))
     ORDER BY point_index`,
    [trackId],
  );
  return rows.map(parsePoint);
}

/** Writes a track with its new `points` in one transaction, so that its summary always matches them. */
export async function writeTrack(database, track, points = []) {
  const {
    id,
    state,
    startedAt,
    resumedAt,
    durationMs,
    summary,
    itemId,
    mapId,
    thumbnailPaths,
  } = track;

  await database.transaction(async (transaction) => {
    await transaction.run(
      `INSERT INTO tracks (id, state, started_at, resumed_at, duration_ms, summary, item_id, map_id, name, thumbnail_paths)
       VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10)
       ON CONFLICT (id) DO UPDATE SET state = ?2, resumed_at = ?4, duration_ms = ?5, summary = ?6,
         item_id = ?7, map_id = ?8, name = ?9, thumbnail_paths = ?10`,
      [
        id,
        state,
        startedAt,
        resumedAt,
        durationMs,
        JSON.stringify(summary),
        itemId,
        mapId,
        track.name,
        JSON.stringify(thumbnailPaths),
      ],
    );
    for (const {
      pointIndex,
      segmentIndex,
      isVertex,
      smoothedLat,
      smoothedLon,
      lat,
      lon,
      alt,
      t,
      acc,
    } of points) {
      await transaction.run(
        `INSERT INTO track_points (track_id, point_index, segment_index, is_vertex, smoothed_lat, smoothed_lon, lat, lon, alt, t, acc)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          id,
          pointIndex,
          segmentIndex,
          Number(isVertex),
          smoothedLat,
          smoothedLon,
          lat,
          lon,
          alt,
          t,
          acc,
        ],
      );
    }
  });
}

/** Deletes a track and its points. */
export async function deleteTrack(database, trackId) {
  await database.transaction(async (transaction) => {
    await transaction.run("DELETE FROM track_points WHERE track_id = ?", [
      trackId,
    ]);
    await transaction.run("DELETE FROM tracks WHERE id = ?", [trackId]);
  });
}
