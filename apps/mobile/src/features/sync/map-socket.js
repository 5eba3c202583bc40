import { createRealtimeSocket } from "@flankline/api-client";

/**
 * Keeps at most one realtime socket, for the map last given to `connectTo`. Besides the server's
 * events, `onEvent` gets `socket.opened` and `socket.denied`.
 */
export function createMapSocket({
  apiClient,
  WebSocket,
  onEvent,
  onConnectionLost,
}) {
  let connection = null;

  function handleStatusChange(mapId, status) {
    if (status === "open") onEvent({ type: "socket.opened", mapId });
    if (status === "waiting") onConnectionLost(mapId);
    if (status === "denied") {
      connection = null;
      onEvent({ type: "socket.denied", mapId });
    }
  }

  /** @param {string | null} mapId Null closes the socket. */
  function connectTo(mapId) {
    if (connection?.mapId === mapId) return;

    connection?.socket.close();
    connection = null;
    if (mapId === null) return;

    const onStatusChange = (status) => handleStatusChange(mapId, status);
    connection = {
      mapId,
      socket: createRealtimeSocket({
        apiClient,
        WebSocket,
        mapId,
        onEvent,
        onStatusChange,
      }),
    };
  }

  return { connectTo, reconnect: () => connection?.socket.reconnect() };
}
