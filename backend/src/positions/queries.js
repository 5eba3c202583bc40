import { and, eq, sql } from "drizzle-orm";
import { effectiveRoles } from "../members/tables.js";
import { personColumns, selectPersonName } from "../users/queries.js";
import { users } from "../users/tables.js";
import { livePositions } from "./tables.js";

const isSharing = sql`coalesce(${livePositions.stoppedAt} < ${livePositions.at}, true)`;

const positionColumns = {
  mapId: livePositions.mapId,
  lat: livePositions.lat,
  lon: livePositions.lon,
  at: livePositions.at,
  headingDeg: livePositions.headingDeg,
  speed: livePositions.speed,
  accuracyM: livePositions.accuracyM,
  isSharing,
};

/** Ends sharing for a map, a user or both, and returns the positions that were being shared. */
export function markPositionsStopped(database, { mapId, userId, now }) {
  return database
    .update(livePositions)
    .set({ stoppedAt: now })
    .where(
      and(
        isSharing,
        mapId && eq(livePositions.mapId, mapId),
        userId && eq(livePositions.userId, userId),
      ),
    )
    .returning(positionColumns);
}

/** The last position of each current member of a map, by name. */
export function listLivePositions(database, mapId) {
  return database
    .select({ ...personColumns, ...positionColumns })
    .from(livePositions)
    .innerJoin(users, eq(users.id, livePositions.userId))
    .innerJoin(
      effectiveRoles,
      and(eq(effectiveRoles.mapId, mapId), eq(effectiveRoles.userId, users.id)),
    )
    .where(eq(livePositions.mapId, mapId))
    .orderBy(selectPersonName());
}
