import { sql } from "drizzle-orm";
import { definePreparedQuery } from "../database/database.js";
import { buildEventCall } from "../realtime/event-bus.js";

const { placeholder } = sql;

const fixSelect = sql`
  select ${placeholder("mapId")}::uuid as map_id, ${placeholder("userId")}::uuid as user_id, *
  from json_to_recordset(${placeholder("fixesJson")}) as fix (
    at timestamptz, lat float8, lon float8, "headingDeg" float8, speed float8, "accuracyM" float8
  )
`;

const historyInsert = sql`
  insert into position_history (map_id, user_id, at, lat, lon)
  select map_id, user_id, at, lat, lon from fixes
  on conflict do nothing
`;

const livePositionUpsert = sql`
  insert into live_positions (map_id, user_id, at, lat, lon, heading_deg, speed, accuracy_m)
  select * from fixes order by at desc limit 1
  on conflict (map_id, user_id) do update set
    at = excluded.at,
    lat = excluded.lat,
    lon = excluded.lon,
    heading_deg = excluded.heading_deg,
    speed = excluded.speed,
    accuracy_m = excluded.accuracy_m
  where live_positions.at < excluded.at
  returning coalesce(stopped_at < at, true) as is_sharing
`;

const eventJson = sql`jsonb_set(${placeholder("eventJson")}, '{position,isSharing}', to_jsonb(is_sharing))::text`;

const writeFixRows = definePreparedQuery("write_fixes", (database) =>
  database
    .with(
      database.$with("fixes", {}).as(fixSelect),
      database.$with("history", {}).as(historyInsert),
      database.$with("live_position", {}).as(livePositionUpsert),
    )
    .select({ notification: buildEventCall(eventJson) })
    .from(sql`live_position`),
);

/**
 * Adds fixes to the history, ignoring repeats. If the newest is later than the live position, it
 * replaces that position and `event` is published, with `position.isSharing` filled in.
 *
 * @param {object} database
 * @param {{ mapId: string, userId: string, fixes: object[], event: object }} batch No two fixes have the same `at`.
 */
export async function writeFixes(database, { mapId, userId, fixes, event }) {
  await writeFixRows(database, {
    mapId,
    userId,
    fixesJson: JSON.stringify(
      fixes.map((fix) => ({ ...fix, at: new Date(fix.at) })),
    ),
    eventJson: JSON.stringify(event),
  });
}
