import { eq, sql } from "drizzle-orm";
import { MAX_DISPLAY_NAME_LENGTH } from "./schemas.js";
import { users } from "./tables.js";

/** The selection of `personSchema`. */
export const personColumns = {
  userId: users.id,
  displayName: users.displayName,
  callsign: users.callsign,
  vehicleType: users.vehicleType,
};

/** SQL for the name that a person appears by. */
export function selectPersonName() {
  return sql`coalesce(${users.callsign}, ${users.displayName})`;
}

/** Returns the account of `email`, and creates it if there is none. */
export async function findOrCreateUser(database, email) {
  const displayName = email.split("@")[0].slice(0, MAX_DISPLAY_NAME_LENGTH);

  // The update changes nothing; it makes the statement return an existing row.
  const [user] = await database
    .insert(users)
    .values({ email, displayName })
    .onConflictDoUpdate({
      target: users.email,
      set: { displayName: users.displayName },
    })
    .returning();
  return user;
}

/** Applies `changes` and returns the updated row. */
export async function updateUser(database, userId, changes) {
  const [user] = await database
    .update(users)
    .set(changes)
    .where(eq(users.id, userId))
    .returning();
  return user;
}
