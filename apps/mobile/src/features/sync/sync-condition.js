import { ApiError } from "@flankline/api-client";

function getFailureCondition(error, isOnline) {
  if (!(error instanceof ApiError)) return "storageFailing";
  if (error.status !== 0) return "failing";
  return isOnline ? "unreachable" : "offline";
}

/**
 * Reduces the session and the engine's state to the one word that the user is told. "synced" needs
 * a successful attempt since launch, so a saved map is never presented as current.
 *
 * @returns {"signedOut" | "expired" | "offline" | "unreachable" | "failing" | "storageFailing" | "sending" | "connecting" | "synced"}
 */
export function getSyncCondition({
  sessionStatus,
  failure,
  lastSyncedAt,
  pendingCount,
  isOnline,
}) {
  if (sessionStatus !== "signedIn") return sessionStatus;
  if (failure) return getFailureCondition(failure.error, isOnline);
  if (pendingCount > 0) return "sending";
  return lastSyncedAt === null ? "connecting" : "synced";
}
