/**
 * Reduces the session and the engine's state to the one word that the user is told. "synced" needs
 * a successful attempt since launch, so a saved map is never presented as current.
 *
 * @returns {"signedOut" | "expired" | "offline" | "failing" | "sending" | "connecting" | "synced"}
 */
export function getSyncCondition({
  sessionStatus,
  failure,
  lastSyncedAt,
  pendingCount,
}) {
  if (sessionStatus !== "signedIn") return sessionStatus;
  if (failure) return failure.error.status === 0 ? "offline" : "failing";
  if (pendingCount > 0) return "sending";
  return lastSyncedAt === null ? "connecting" : "synced";
}
