import { authorizeMapAction } from "../authority/index.js";
import { publishEvent } from "../realtime/event-bus.js";
import {
  insertHistory,
  markPositionsStopped,
  upsertLivePosition,
} from "./queries.js";

function publishPosition(database, user, position) {
  const { id: userId, displayName, callsign, vehicleType } = user;

  return publishEvent(database, {
    type: "position",
    mapId: position.mapId,
    position: { userId, displayName, callsign, vehicleType, ...position },
  });
}

/**
 * Adds fixes to the history, and makes the newest one live unless a newer one has arrived.
 * Future times are clamped: such a fix would look fresh for too long and hide every later one.
 */
export async function recordFixes({ database, clock }, { mapId, user, fixes }) {
  await authorizeMapAction(database, {
    mapId,
    userId: user.id,
    action: "sharePosition",
  });

  const now = clock.now();
  const newestFirst = fixes
    .toSorted((first, second) => second.at - first.at)
    .map((fix) => ({
      ...fix,
      mapId,
      userId: user.id,
      at: Math.min(fix.at, now),
    }));

  await insertHistory(database, newestFirst);
  const position = await upsertLivePosition(database, newestFirst[0]);
  if (position) await publishPosition(database, user, position);
}

/** Ends a user's location sharing on one map, or on all of them if `mapId` is omitted. */
export async function stopSharing(database, { user, mapId, now }) {
  const positions = await markPositionsStopped(database, {
    mapId,
    userId: user.id,
    now,
  });
  for (const position of positions)
    await publishPosition(database, user, position);
}
