/**
 * A map as the phone stores it.
 *
 * @typedef {ReturnType<typeof buildPrivateMap> & { key: number }} StoredMap
 */

const SERVER_FIELDS = [
  "name",
  "state",
  "role",
  "ownerId",
  "limits",
  "memberCount",
  "createdAt",
  "archivedAt",
];

/** Returns a new, empty private map. */
export function buildPrivateMap({ id, name, nowMs }) {
  return {
    id,
    name,
    // The account that has access to a shared map; null for a private map.
    accountId: null,
    ownerId: null,
    state: "active",
    role: "owner",
    limits: null,
    memberCount: 1,
    createdAt: nowMs,
    updatedAt: nowMs,
    archivedAt: null,
    settings: { gridSystem: null, symbolSet: "AAHS", isSharingLocation: false },
    itemCount: 0,
    pendingCount: 0,
    nextQueueIndex: 0,
    cursor: 0,
    isHistoryLimited: false,
    isDownloaded: true,
  };
}

/** Returns the fields of `map` that the server's description of it replaces. */
export function buildServerFields(map, serverMap) {
  const presentFields = SERVER_FIELDS.filter((field) => field in serverMap);
  const isSharingLocation =
    map.settings.isSharingLocation && serverMap.state === "active";
  return {
    ...Object.fromEntries(
      presentFields.map((field) => [field, serverMap[field]]),
    ),
    updatedAt: Math.max(map.updatedAt, serverMap.updatedAt),
    settings: { ...map.settings, isSharingLocation },
  };
}

/** Returns a shared map whose entities are still to be pulled. */
export function buildSharedMap(serverMap, accountId) {
  const map = buildPrivateMap({ ...serverMap, nowMs: serverMap.updatedAt });
  return {
    ...map,
    ...buildServerFields(map, serverMap),
    accountId,
    settings: { ...map.settings, symbolSet: serverMap.symbolSet },
    isDownloaded: serverMap.sequence === 0,
  };
}

/** @returns {"archived" | "viewer" | null} */
export function getReadOnlyReason({ state, role }) {
  if (state === "archived") return "archived";
  return role === "viewer" ? "viewer" : null;
}

/** Returns what screens get for a stored map. `planLimits` apply to a private map. */
export function buildMapView(map, planLimits) {
  const { accountId, cursor, isHistoryLimited, nextQueueIndex, ...fields } =
    map;
  const { itemsPerMap, photosPerItem } = map.limits ?? planLimits;
  const readOnlyReason = getReadOnlyReason(map);
  return {
    ...fields,
    kind: accountId === null ? "private" : "shared",
    limits: { itemsPerMap, photosPerItem },
    readOnlyReason,
    canEdit: readOnlyReason === null,
  };
}
