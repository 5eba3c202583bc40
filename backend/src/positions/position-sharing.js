import { authorizeMapAction } from "../authority/index.js";
import { publishEvent } from "../realtime/event-bus.js";
import { markPositionsStopped } from "./queries.js";
import { writeFixes } from "./write-fixes.js";

const UNKNOWN_MEASUREMENTS = { headingDeg: null, speed: null, accuracyM: null };

function buildPositionEvent(user, position) {
  const { id: userId, displayName, callsign, vehicleType } = user;

  return {
    type: "position",
    mapId: position.mapId,
    position: { userId, displayName, callsign, vehicleType, ...position },
  };
}

/**
 * Sorts fixes by time, and keeps only the newest of those after `now`, at `now`.
 * A fix in the future would look fresh for too long and hide every later one.
 */
function clampFixTimes(fixes, now) {
  const fixesByTime = new Map();
  for (const fix of fixes.toSorted((first, second) => first.at - second.at)) {
    const at = Math.min(fix.at, now);
    fixesByTime.set(at, { ...fix, at });
  }
  return [...fixesByTime.values()];
}

/** Adds fixes to the history, and makes the newest one live unless a newer one has arrived. */
export async function recordFixes({ database, clock }, { mapId, user, fixes }) {
  await authorizeMapAction(database, {
    mapId,
    userId: user.id,
    action: "sharePosition",
  });

  const clampedFixes = clampFixTimes(fixes, clock.now());
  const position = { mapId, ...UNKNOWN_MEASUREMENTS, ...clampedFixes.at(-1) };
  await writeFixes(database, {
    mapId,
    userId: user.id,
    fixes: clampedFixes,
    event: buildPositionEvent(user, position),
  });
}

/** Ends a user's location sharing on one map, or on all of them if `mapId` is omitted. */
export async function stopSharing(database, { user, mapId, now }) {
  const positions = await markPositionsStopped(database, {
    mapId,
    userId: user.id,
    now,
  });
  for (const position of positions)
    await publishEvent(database, buildPositionEvent(user, position));
}
