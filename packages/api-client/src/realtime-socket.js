import { openSocketConnection } from "./socket-connection.js";

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 20_000;

// 4401 is absent: it can mean an expired ticket, and the next ticket request settles it.
const DENIALS_BY_CLOSE_CODE = { 4403: "not_a_member", 4404: "map_not_found" };

/** Exponential, with jitter so that a restarted server is not reconnected to all at once. */
function calculateBackoffMs(failureCount) {
  const maxDelayMs = Math.min(
    INITIAL_BACKOFF_MS * 2 ** failureCount,
    MAX_BACKOFF_MS,
  );
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/**
 * Keeps a socket to one map open until it is closed or access is denied.
 * Events are not replayed, so pull changes whenever the status becomes "open".
 *
 * @param {object} options
 * @param {ReturnType<import("./api-client.js").createApiClient>} options.apiClient
 * @param {typeof WebSocket} options.WebSocket
 * @param {string} options.mapId
 * @param {(event: { type: string }) => void} options.onEvent
 * @param {(status: "connecting" | "open" | "waiting" | "denied", denialCode?: string) => void} [options.onStatusChange]
 */
export function createRealtimeSocket({
  apiClient,
  WebSocket,
  mapId,
  onEvent,
  onStatusChange,
}) {
  let status;
  let connection;
  let retryTimer;
  let failureCount = 0;
  // Incremented on every disconnect, so that an abandoned attempt's ticket is ignored.
  let attemptId = 0;

  function setStatus(nextStatus, denialCode) {
    status = nextStatus;
    onStatusChange?.(nextStatus, denialCode);
  }

  function closeConnection() {
    attemptId += 1;
    clearTimeout(retryTimer);
    connection?.close();
    connection = undefined;
  }

  function handleFailure(denialCode) {
    closeConnection();
    if (denialCode) {
      setStatus("denied", denialCode);
      return;
    }
    retryTimer = setTimeout(startConnection, calculateBackoffMs(failureCount));
    failureCount += 1;
    setStatus("waiting");
  }

  function handleEvent(serverEvent) {
    if (serverEvent.type === "ready") {
      failureCount = 0;
      setStatus("open");
    } else if (serverEvent.type !== "pong") {
      onEvent(serverEvent);
    }
  }

  async function startConnection() {
    closeConnection();
    const ownAttemptId = attemptId;
    setStatus("connecting");

    try {
      const { ticket } = await apiClient.createTicket(`socket:${mapId}`);
      if (ownAttemptId !== attemptId) return;

      connection = openSocketConnection({
        WebSocket,
        url: apiClient
          .buildUrl("/ws", { mapId, ticket })
          .replace(/^http/, "ws"),
        onEvent: handleEvent,
        onLost: ({ code }) => handleFailure(DENIALS_BY_CLOSE_CODE[code]),
      });
    } catch (error) {
      if (ownAttemptId === attemptId)
        handleFailure(error.status === 401 ? error.code : undefined);
    }
  }

  startConnection();

  return {
    /** @returns {boolean} False if the socket is not open, so the fix was not sent. */
    sendPosition(fix) {
      if (status !== "open") return false;
      connection.send({ type: "position", position: fix });
      return true;
    },

    /** Connects now instead of after the backoff, as when the network returns. */
    reconnect() {
      if (status !== "waiting" && status !== "connecting") return;
      failureCount = 0;
      startConnection();
    },

    close() {
      status = "closed";
      closeConnection();
    },
  };
}
