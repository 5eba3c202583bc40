import {
  assertActiveMapAllowed,
  assertMapAllowed,
  authorizeMapAction,
  getPlanLimits,
} from "../authority/index.js";
import { runTransaction } from "../database/database.js";
import { generateInvite } from "../invites/invite-code.js";
import { upsertUserGrant } from "../members/queries.js";
import { deletePhotoFiles, listPhotoKeys } from "../photos/photo-files.js";
import { markPositionsStopped } from "../positions/queries.js";
import { changeMap } from "./map-request.js";
import {
  deleteMapRows,
  insertMap,
  lockOwnerUsage,
  updateMap,
} from "./queries.js";

/** Creates a map with the client's id. Repeating the request changes nothing. */
export async function createMap(
  { database, clock },
  { id: mapId, name, symbolSet, userId },
) {
  const now = clock.now();
  const map = {
    id: mapId,
    name,
    symbolSet,
    ownerId: userId,
    createdAt: now,
    updatedAt: now,
    ...generateInvite(now),
  };

  await runTransaction(database, async (transaction) => {
    const { owner, mapCount, activeMapCount } = await lockOwnerUsage(
      transaction,
      userId,
    );
    if (!(await insertMap(transaction, map))) {
      await authorizeMapAction(transaction, { mapId, userId, action: "read" });
      return;
    }

    const limits = getPlanLimits(owner, now);
    assertMapAllowed(limits, mapCount);
    assertActiveMapAllowed(limits, activeMapCount);
    await upsertUserGrant(transaction, {
      mapId,
      userId,
      role: "owner",
      source: "creator",
      createdAt: now,
    });
  });
}

/** Makes a map read-only and ends location sharing on it. */
export function archiveMap({ database, clock }, request) {
  return changeMap(database, request, async (transaction, map) => {
    if (map.archivedAt !== null) return;

    const now = clock.now();
    await updateMap(transaction, map.id, { archivedAt: now, updatedAt: now });
    await markPositionsStopped(transaction, { mapId: map.id, now });
  });
}

/** Makes an archived map active, if its Owner's plan allows another. */
export function restoreMap({ database, clock }, request) {
  return changeMap(database, request, async (transaction, map) => {
    if (map.archivedAt === null) return;

    const { owner, activeMapCount } = await lockOwnerUsage(
      transaction,
      map.ownerId,
    );
    assertActiveMapAllowed(getPlanLimits(owner, clock.now()), activeMapCount);
    await updateMap(transaction, map.id, {
      archivedAt: null,
      updatedAt: clock.now(),
    });
  });
}

/** Deletes a map for everyone, with its photo files. */
export async function deleteMap(dependencies, request) {
  const photoKeys = await changeMap(
    dependencies.database,
    request,
    async (transaction, map) => {
      const keys = await listPhotoKeys(transaction, map.id);
      await deleteMapRows(transaction, map.id);
      return keys;
    },
  );

  await deletePhotoFiles(dependencies, photoKeys);
}
