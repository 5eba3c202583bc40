import {
  omitDefaultFields,
  rejectPendingEdits,
  resolveRecord,
} from "@flankline/core/sync";
import isEqual from "fast-deep-equal";
import { buildAuthor } from "./entity-commands.js";
import { requeueRecords } from "./requeue-records.js";
import { buildServerFields, buildSharedMap } from "./stored-map.js";

/** Returns the notices for what only this phone has of a record, when its map is removed. */
function listUnsentWork(record, accountId, reason) {
  const entity = resolveRecord(record);
  const hasUnsentFile =
    record.entity === "photo" &&
    entity.authorId === accountId &&
    !entity.isUploaded &&
    !entity.deleted;
  if (!hasUnsentFile) return rejectPendingEdits(record, reason);

  const fields = omitDefaultFields("photo", entity);
  return [
    {
      reason,
      actorName: null,
      fields,
      unsentEdit: { op: "create", payload: fields },
    },
  ];
}

/** Mirrors the server's list of an account's maps. */
export function createServerMaps({ storage, noticeLog, idGenerator }) {
  // The socket can report the loss of a map before the user's own request to leave it returns.
  const departingMapKeys = new Set();

  const findMap = (mapId, accountId) =>
    storage.store
      .getState()
      .maps.find((map) => map.id === mapId && map.accountId === accountId);

  function convertPrivateMap(mapKey, serverMap, user) {
    return storage.changeMap(mapKey, (map, replica) => {
      if (map.accountId !== null) return null;

      function hasNoDeletedParent(record) {
        const { itemId } = resolveRecord(record);
        return !itemId || replica.getView("item", itemId) !== undefined;
      }
      const { records, mapFields } = requeueRecords({
        map,
        replica,
        author: buildAuthor(user),
        createId: idGenerator.createId,
        shouldSend: hasNoDeletedParent,
      });
      return {
        records,
        mapFields: {
          ...mapFields,
          ...buildServerFields(map, serverMap),
          accountId: user.id,
        },
      };
    });
  }

  /**
   * Stores the server's description of a map. A private map with its id was shared by this user,
   * possibly just before the app was killed, so its contents are queued.
   */
  async function saveServerMap(serverMap, user) {
    const privateMap = findMap(serverMap.id, null);
    if (privateMap) {
      if (serverMap.ownerId === user.id)
        await convertPrivateMap(privateMap.key, serverMap, user);
      return;
    }

    await storage.insertMap(() =>
      findMap(serverMap.id, user.id)
        ? null
        : buildSharedMap(serverMap, user.id),
    );
    await storage.updateMapFields(
      findMap(serverMap.id, user.id)?.key,
      (map) => {
        const fields = buildServerFields(map, serverMap);
        return isEqual(map, { ...map, ...fields }) ? null : fields;
      },
    );
  }

  /** Removes a shared map from the phone, keeping its pending edits under "Not sent". */
  async function removeSharedMap(mapKey, lossReason = "map_unavailable") {
    const reason = departingMapKeys.has(mapKey) ? "map_left" : lossReason;

    function buildRemoval(map, replica) {
      const notices = replica
        .listRecords()
        .flatMap((record) =>
          noticeLog.buildNotices(
            map,
            record,
            listUnsentWork(record, map.accountId, reason),
          ),
        );
      if (notices.length === 0 && reason !== "map_left")
        notices.push(noticeLog.buildMapNotice(map, reason));
      return { isMapDeleted: true, notices };
    }

    try {
      await storage.changeMap(mapKey, buildRemoval);
    } catch (error) {
      // The user's request and the sync engine can both learn of the removal.
      if (error.code !== "not_found") throw error;
    }
  }

  /** Removes a map once `sendRequest`, the user's request to leave or delete it, succeeds. */
  async function departFromMap(mapKey, sendRequest) {
    departingMapKeys.add(mapKey);
    try {
      await sendRequest();
      await removeSharedMap(mapKey);
    } finally {
      departingMapKeys.delete(mapKey);
    }
  }

  /** Adds, updates and removes the shared maps of `user`. Resolves with the server's list. */
  async function pullMapList(apiClient, user) {
    // A map that is joined during the request is missing from the response, and must stay.
    const knownMaps = storage.store
      .getState()
      .maps.filter((map) => map.accountId === user.id);
    const { maps: serverMaps } = await apiClient.listMaps();

    // A map that is left during the request is still in the response, and must not return.
    const wasRemoved = ({ id }) =>
      knownMaps.some((map) => map.id === id) && !findMap(id, user.id);

    for (const serverMap of serverMaps) {
      if (!wasRemoved(serverMap)) await saveServerMap(serverMap, user);
    }
    for (const { id, key } of knownMaps) {
      if (!serverMaps.some((serverMap) => serverMap.id === id))
        await removeSharedMap(key);
    }
    return serverMaps;
  }

  return { saveServerMap, removeSharedMap, departFromMap, pullMapList };
}
