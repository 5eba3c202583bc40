import { hash, randomBytes } from "node:crypto";
import { eq, sql } from "drizzle-orm";
import { defineBatchedLookup } from "../database/batched-lookup.js";
import { definePreparedQuery } from "../database/database.js";
import { users } from "../users/tables.js";
import { deletedAccountSessions, sessions } from "./tables.js";

const DAY_MS = 86_400_000;
// A volunteer may not open the app between fire seasons, and may have no signal when they do.
const SESSION_LIFETIME_MS = 365 * DAY_MS;

function defineSessionLookup(name, column) {
  const selectSessions = definePreparedQuery(name, (database) =>
    database
      .select({
        key: column,
        id: sessions.id,
        expiresAt: sessions.expiresAt,
        user: users,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(sql`${column} = any(${sql.placeholder("keys")})`),
  );

  async function loadSessions(database, keys) {
    const rows = await selectSessions(database, { keys });
    const rowsByKey = new Map(rows.map((row) => [row.key, row]));
    return keys.map((key) => rowsByKey.get(key));
  }
  return defineBatchedLookup(loadSessions);
}

const lookUpByTokenHash = defineSessionLookup(
  "sessions_by_token_hash",
  sessions.tokenHash,
);
const lookUpById = defineSessionLookup("sessions_by_id", sessions.id);

function hashToken(token) {
  return hash("sha256", token, "base64url");
}

/** Starts a session and returns its token. Only the token's hash is stored. */
export async function createSession({ database, clock }, userId) {
  const token = randomBytes(32).toString("base64url");
  const expiresAt = clock.now() + SESSION_LIFETIME_MS;
  await database
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, expiresAt });
  return token;
}

/** Finds the unexpired session of a token, and extends it at most once a day. */
export async function findSessionByToken({ database, clock }, token) {
  const session = await lookUpByTokenHash(database, hashToken(token));
  if (!session || session.expiresAt <= clock.now()) return undefined;

  const expiresAt = clock.now() + SESSION_LIFETIME_MS;
  if (expiresAt - session.expiresAt > DAY_MS) {
    await database
      .update(sessions)
      .set({ expiresAt })
      .where(eq(sessions.id, session.id));
  }
  return session;
}

/** Finds an unexpired session. */
export async function findSessionById({ database, clock }, sessionId) {
  const session = await lookUpById(database, sessionId);
  return session?.expiresAt > clock.now() ? session : undefined;
}

/** Revokes a session, and with it the tickets that it was given. */
export async function deleteSession(database, sessionId) {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
}

/** Records the sessions of an account that `transaction` is about to delete. */
export async function recordDeletedAccountSessions(transaction, userId) {
  const { tokenHash, expiresAt } = sessions;
  await transaction
    .insert(deletedAccountSessions)
    .select(
      transaction
        .select({ tokenHash, expiresAt })
        .from(sessions)
        .where(eq(sessions.userId, userId)),
    )
    .onConflictDoNothing();
}

/** Tests whether the session of `token` ended because its account was deleted. */
export async function isDeletedAccountToken(database, token) {
  const isMatch = eq(deletedAccountSessions.tokenHash, hashToken(token));
  return (await database.$count(deletedAccountSessions, isMatch)) > 0;
}
