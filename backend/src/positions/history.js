import { sql } from "drizzle-orm";

const MAX_POINTS_PER_TRACK = 3000;
const MIN_INTERVAL_MS = 1000;

/**
 * Each person's published fixes and recorded track points on a map, merged in time order.
 * Imported track points, which have no accuracy, are left out: their importer was not there.
 * A long range is thinned to the last point of each interval, which bounds the response.
 *
 * @param {object} database
 * @param {{ mapId: string, from: number, to: number, userId?: string }} query
 */
export async function readHistory(database, { mapId, from, to, userId }) {
  const intervalMs = Math.max(
    MIN_INTERVAL_MS,
    Math.ceil((to - from + 1) / MAX_POINTS_PER_TRACK),
  );
  const userFilter = userId ? sql`user_id = ${userId}` : sql`true`;

  const { rows: tracks } = await database.execute(sql`
    with points as (
      select user_id, lat, lon, (extract(epoch from at) * 1000)::bigint as t
      from position_history
      where map_id = ${mapId} and at between ${new Date(from)} and ${new Date(to)}
      union all
      select author_id, point.lat, point.lon, point.t
      from entities, json_to_recordset(document::json -> 'points')
        as point (lat float8, lon float8, t bigint, acc float8)
      where map_id = ${mapId} and kind = 'trackChunk' and not deleted
        and last_point_at >= ${from} and first_point_at <= ${to}
        and point.t between ${from} and ${to} and point.acc is not null
    ),
    thinned_points as (
      select distinct on (user_id, interval_index) *, (t - ${from}) / ${intervalMs} as interval_index
      from points
      where ${userFilter}
      order by user_id, interval_index, t desc
    )
    select
      users.id as "userId",
      display_name as "displayName",
      callsign,
      vehicle_type as "vehicleType",
      json_agg(json_build_object('lat', lat, 'lon', lon, 't', t) order by t) as points
    from thinned_points
    join users on users.id = user_id
    group by users.id
    order by coalesce(callsign, display_name), users.id
  `);
  return { tracks, intervalMs };
}
