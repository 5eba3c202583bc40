import { and, desc, eq, ne } from "drizzle-orm";
import { recordDeletedAccountSessions } from "../auth/sessions.js";
import { runTransaction } from "../database/database.js";
import { deleteMapRows, updateMap } from "../maps/queries.js";
import { maps } from "../maps/tables.js";
import { publishMemberChanges } from "../members/events.js";
import { listUserMapIds, upsertUserGrant } from "../members/queries.js";
import { effectiveRoles, userGrants } from "../members/tables.js";
import { deletePhotoFiles, listPhotoKeys } from "../photos/photo-files.js";
import { publishEvent } from "../realtime/event-bus.js";
import { entities } from "../sync/tables.js";
import { teamMembers, teams } from "../teams/tables.js";
import { users } from "./tables.js";

/** The other member with the highest role, and among those the earliest to join. */
async function findMapSuccessor(transaction, { mapId, userId }) {
  const [successor] = await transaction
    .select({ userId: effectiveRoles.userId })
    .from(effectiveRoles)
    .leftJoin(
      userGrants,
      and(
        eq(userGrants.mapId, mapId),
        eq(userGrants.userId, effectiveRoles.userId),
      ),
    )
    .where(
      and(eq(effectiveRoles.mapId, mapId), ne(effectiveRoles.userId, userId)),
    )
    .orderBy(desc(effectiveRoles.role), userGrants.createdAt)
    .limit(1);
  return successor?.userId;
}

/** Transfers or deletes each map that the user owns. Returns the deleted maps' photo keys. */
async function releaseMaps(transaction, { userId, now }) {
  const ownedMaps = await transaction
    .select({ mapId: maps.id })
    .from(maps)
    .where(eq(maps.ownerId, userId))
    .for("update");

  const photoKeys = [];
  for (const { mapId } of ownedMaps) {
    const successorId = await findMapSuccessor(transaction, { mapId, userId });
    if (successorId) {
      await upsertUserGrant(transaction, {
        mapId,
        userId: successorId,
        role: "owner",
        createdAt: now,
      });
      await updateMap(transaction, mapId, { ownerId: successorId });
    } else {
      photoKeys.push(await listPhotoKeys(transaction, mapId));
      await deleteMapRows(transaction, mapId);
    }
  }
  return photoKeys.flat();
}

async function releaseTeams(transaction, userId) {
  const ownedTeams = await transaction
    .select()
    .from(teams)
    .where(eq(teams.ownerId, userId))
    .for("update");

  for (const team of ownedTeams) {
    const [successor] = await transaction
      .select()
      .from(teamMembers)
      .where(
        and(eq(teamMembers.teamId, team.id), ne(teamMembers.userId, userId)),
      )
      .orderBy(teamMembers.createdAt)
      .limit(1);

    if (successor)
      await transaction
        .update(teams)
        .set({ ownerId: successor.userId })
        .where(eq(teams.id, team.id));
    else await transaction.delete(teams).where(eq(teams.id, team.id));
  }
}

/**
 * Deletes an account with its sessions, positions and timed tracks.
 * Other people's work is never deleted: a map or team that has other members passes to one of them.
 */
export async function deleteAccount(dependencies, userId) {
  const { database, clock } = dependencies;

  const photoKeys = await runTransaction(database, async (transaction) => {
    await publishEvent(transaction, { type: "sessions.revoked", userId });
    await publishMemberChanges(
      transaction,
      await listUserMapIds(transaction, userId),
    );

    const deletedPhotoKeys = await releaseMaps(transaction, {
      userId,
      now: clock.now(),
    });
    await releaseTeams(transaction, userId);
    await transaction
      .delete(entities)
      .where(
        and(eq(entities.kind, "trackChunk"), eq(entities.authorId, userId)),
      );
    await recordDeletedAccountSessions(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
    return deletedPhotoKeys;
  });

  await deletePhotoFiles(dependencies, photoKeys);
}
