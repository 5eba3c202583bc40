import { and, eq, sql } from "drizzle-orm";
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

const selectMapAccess = definePreparedQuery("map_access", (database) =>
  database
    .select(mapAccessColumns)
    .from(maps)
    .innerJoin(users, eq(users.id, maps.ownerId))
    .leftJoin(
      effectiveRoles,
      and(
        eq(effectiveRoles.mapId, maps.id),
        eq(effectiveRoles.userId, sql.placeholder("userId")),
      ),
    )
    .where(eq(maps.id, sql.placeholder("mapId"))),
);

/**
 * Loads a map with the user's role, which is null for a non-member.
 *
 * @throws {ApiError} 404 if the map does not exist.
 */
export async function loadMapAccess(database, { mapId, userId }) {
  const [access] = await selectMapAccess(database, { mapId, userId });
  if (!access)
    throw new ApiError(404, "map_not_found", `Map ${mapId} does not exist`);
  return access;
}

/**
 * Locks a map's row until the transaction ends, then loads the access.
 * These are two statements so that the second sees what the lock's previous holder wrote.
 */
export async function lockMapAccess(transaction, { mapId, userId }) {
  await transaction.execute(
    sql`select from maps where id = ${mapId} for no key update`,
  );
  return loadMapAccess(transaction, { mapId, userId });
}

/** Loads the access and asserts that it permits `action`. */
export async function authorizeMapAction(database, { mapId, userId, action }) {
  const access = await loadMapAccess(database, { mapId, userId });
  assertPermitted(access, action);
  return access;
}
