const HEARTBEAT_INTERVAL_MS = 15_000;
const PING_MESSAGE = JSON.stringify({ type: "ping" });

/**
 * Opens one socket. A dead mobile connection gives no close event,
 * so a socket that is silent for a whole heartbeat interval counts as lost.
 *
 * @param {object} options
 * @param {(event: object) => void} options.onEvent
 * @param {(closeEvent: { code?: number }) => void} options.onLost Called at most once, and never after `close`.
 */
export function openSocketConnection({ WebSocket, url, onEvent, onLost }) {
  const socket = new WebSocket(url);
  let hasReceivedMessage = false;

  const heartbeatTimer = setInterval(() => {
    if (!hasReceivedMessage) {
      reportLoss({});
      return;
    }
    hasReceivedMessage = false;
    socket.send(PING_MESSAGE);
  }, HEARTBEAT_INTERVAL_MS);

  function closeSocket() {
    clearInterval(heartbeatTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function reportLoss(closeEvent) {
    closeSocket();
    onLost(closeEvent);
  }

  socket.onmessage = ({ data }) => {
    hasReceivedMessage = true;
    onEvent(JSON.parse(data));
  };
  socket.onclose = reportLoss;
  // A close event follows every error, and the ws package throws errors that have no handler.
  socket.onerror = () => {};

  return {
    close: closeSocket,
    send: (message) => socket.send(JSON.stringify(message)),
  };
}
