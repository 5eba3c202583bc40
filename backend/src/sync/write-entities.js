import { updateMap } from "../maps/queries.js";
import { publishEvent } from "../realtime/event-bus.js";
import { upsertEntities } from "./queries.js";

/**
 * Stores entities, advances the map's cursor and prompts its members to pull.
 * The transaction must hold the map's row lock.
 *
 * @param {{ sequence: number }} mapChanges The new cursor, and any other columns of `maps`.
 */
export async function writeEntities(transaction, mapId, entities, mapChanges) {
  await upsertEntities(transaction, mapId, entities);
  await updateMap(transaction, mapId, mapChanges);
  await publishEvent(transaction, {
    type: "item.changed",
    mapId,
    sequence: mapChanges.sequence,
  });
}
