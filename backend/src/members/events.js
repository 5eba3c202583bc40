import { publishEvent } from "../realtime/event-bus.js";

/** Tells each map's sockets to reload it, and closes those of people who lost access. */
export async function publishMemberChanges(database, mapIds) {
  for (const mapId of mapIds)
    await publishEvent(database, { type: "member.changed", mapId });
}
