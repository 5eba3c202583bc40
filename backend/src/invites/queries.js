import { and, eq, gt } from "drizzle-orm";
import { maps } from "../maps/tables.js";
import { selectPersonName } from "../users/queries.js";
import { users } from "../users/tables.js";
import { normalizeInviteCode } from "./invite-code.js";

/** The map that `code` invites to, or undefined if the code is unknown, rotated or expired. */
export async function findInvitedMap(database, { code, now }) {
  const [invitedMap] = await database
    .select({
      mapId: maps.id,
      mapName: maps.name,
      ownerName: selectPersonName(),
    })
    .from(maps)
    .innerJoin(users, eq(users.id, maps.ownerId))
    .where(
      and(
        eq(maps.inviteCode, normalizeInviteCode(code)),
        gt(maps.inviteExpiresAt, now),
      ),
    );
  return invitedMap;
}
