import { eq, sql } from "drizzle-orm";
import { defineBatchedLookup } from "../database/batched-lookup.js";
import { definePreparedQuery } from "../database/database.js";
import { ApiError } from "../http/api-error.js";
import { maps } from "../maps/tables.js";
import { effectiveRoles } from "../members/tables.js";
import { users } from "../users/tables.js";
import { assertPermitted } from "./permissions.js";

/** The selection of a MapAccess: a map, its Owner's plan columns and one user's effective role. */
export const mapAccessColumns = {
  map: maps,
  owner: {
    hasProGrant: users.hasProGrant,
    subscriptionExpiresAt: users.subscriptionExpiresAt,
  },
  role: effectiveRoles.role,
};

/** The subquery hides the array's length, for which PostgreSQL would otherwise plan every call anew. */
function bindIdArray(name) {
  return sql`(select ${sql.placeholder(name)}::uuid[])::uuid[]`;
}

const rolesByUserId = sql`(
  select json_object_agg(user_id, role) from effective_roles
  where map_id = ${maps.id} and user_id = any(${bindIdArray("userIds")})
)`;

const selectMapsWithRoles = definePreparedQuery(
  "maps_with_roles",
  (database) => {
    // `limit 1` keeps this a lookup by key. A plain join is planned as a scan of every user.
    const owner = database
      .select(mapAccessColumns.owner)
      .from(users)
      .where(eq(users.id, maps.ownerId))
      .limit(1)
      .as("owner");
    const { hasProGrant, subscriptionExpiresAt } = owner;

    return database
      .select({
        map: maps,
        owner: { hasProGrant, subscriptionExpiresAt },
        rolesByUserId,
      })
      .from(maps)
      .crossJoinLateral(owner)
      .where(sql`${maps.id} = any(${bindIdArray("mapIds")})`);
  },
);

const lockMapRow = definePreparedQuery("lock_map", (database) =>
  database
    .select({ id: maps.id })
    .from(maps)
    .where(eq(maps.id, sql.placeholder("mapId")))
    .for("no key update"),
);

const lookUpMapAccess = defineBatchedLookup(async (database, requests) => {
  const rows = await selectMapsWithRoles(database, {
    mapIds: [...new Set(requests.map(({ mapId }) => mapId))],
    userIds: requests.map(({ userId }) => userId),
  });
  const rowsByMapId = new Map(rows.map((row) => [row.map.id, row]));

  return requests.map(({ mapId, userId }) => {
    const row = rowsByMapId.get(mapId);
    return (
      row && {
        map: row.map,
        owner: row.owner,
        role: row.rolesByUserId?.[userId] ?? null,
      }
    );
  });
});

/**
 * Loads a map with the user's role, which is null for a non-member.
 *
 * @throws {ApiError} 404 if the map does not exist.
 */
export async function loadMapAccess(database, { mapId, userId }) {
  const access = await lookUpMapAccess(database, { mapId, userId });
  if (!access)
    throw new ApiError(404, "map_not_found", `Map ${mapId} does not exist`);
  return access;
}

/**
 * Locks a map's row until the transaction ends, then loads the access.
 * These are two statements so that the second sees what the lock's previous holder wrote.
 */
export async function lockMapAccess(transaction, { mapId, userId }) {
  await lockMapRow(transaction, { mapId });
  return loadMapAccess(transaction, { mapId, userId });
}

/** Loads the access and asserts that it permits `action`. */
export async function authorizeMapAction(database, { mapId, userId, action }) {
  const access = await loadMapAccess(database, { mapId, userId });
  assertPermitted(access, action);
  return access;
}
