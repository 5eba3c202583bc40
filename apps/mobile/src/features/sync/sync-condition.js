import { ApiError } from "@flankline/api-client";

function getFailureCondition(error) {
  if (!(error instanceof ApiError)) return "storageFailing";
  return error.status === 0 ? "offline" : "failing";
}

/**
 * Reduces the session and the engine's state to the one word that the user is told. "synced" needs
 * a successful attempt since launch, so a saved map is never presented as current.
 *
 * @returns {"signedOut" | "expired" | "offline" | "failing" | "storageFailing" | "sending" | "connecting" | "synced"}
 */
export function getSyncCondition({
  sessionStatus,
  failure,
  lastSyncedAt,
  pendingCount,
}) {
  if (sessionStatus !== "signedIn") return sessionStatus;
  if (failure) return getFailureCondition(failure.error);
  if (pendingCount > 0) return "sending";
  return lastSyncedAt === null ? "connecting" : "synced";
}
