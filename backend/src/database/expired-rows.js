import { lt } from "drizzle-orm";
import {
  deletedAccountSessions,
  sessions,
  signInCodes,
} from "../auth/tables.js";
import { rateLimits } from "../rate-limits/tables.js";

const CLEANUP_INTERVAL_MS = 3_600_000;

/** Deletes expired sessions, sign-in codes and rate limit counters. */
export async function deleteExpiredRows(database, now) {
  await database.delete(sessions).where(lt(sessions.expiresAt, now));
  await database
    .delete(deletedAccountSessions)
    .where(lt(deletedAccountSessions.expiresAt, now));
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  await database.delete(rateLimits).where(lt(rateLimits.expire, now));
}

/** Deletes expired rows every hour, and returns a function that stops doing so. */
export function startExpiredRowCleanup({ database, clock, logger }) {
  const timer = setInterval(() => {
    deleteExpiredRows(database, clock.now()).catch((err) =>
      logger.error({ err }, "cleanup failed"),
    );
  }, CLEANUP_INTERVAL_MS);

  return () => clearInterval(timer);
}
