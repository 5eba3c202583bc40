import { ApiError } from "../http/api-error.js";
import { listMemberUsers } from "../members/queries.js";
import { closeWithError } from "./close-codes.js";

// A client this far behind is disconnected. It catches up from its cursor when it returns.
const MAX_BUFFERED_BYTES = 256 * 1024;

/**
 * Routes events to this instance's sockets, and closes those that lose access.
 * A subscription is `{ socket, mapId, sessionId, user }`.
 */
export function createSubscriptions({ database, logger }) {
  const subscriptionsByMap = new Map();
  const listSubscriptions = (mapId) => [
    ...(subscriptionsByMap.get(mapId) ?? []),
  ];

  function broadcastEvent(event) {
    const message = JSON.stringify(event);

    for (const { socket } of listSubscriptions(event.mapId)) {
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
      else if (socket.readyState === socket.OPEN) socket.send(message);
    }
  }

  /** Closes the sockets of former members, and updates the profiles of the others. */
  async function refreshAccess(mapId) {
    const subscriptions = listSubscriptions(mapId);
    if (subscriptions.length === 0) return;

    const members = await listMemberUsers(database, mapId);
    const membersById = new Map(members.map((user) => [user.id, user]));
    // A map always has an Owner, so one with no members has been deleted.
    const refusal =
      members.length === 0
        ? new ApiError(404, "map_not_found", `Map ${mapId} was deleted`)
        : new ApiError(
            403,
            "not_a_member",
            `Access to map ${mapId} was removed`,
          );

    for (const subscription of subscriptions) {
      const user = membersById.get(subscription.user.id);
      if (user) subscription.user = user;
      else closeWithError(subscription.socket, refusal);
    }
  }

  function closeSessions({ userId, sessionId }) {
    const refusal = new ApiError(
      401,
      "unauthenticated",
      "The session was revoked",
    );

    for (const subscription of [...subscriptionsByMap.keys()].flatMap(
      listSubscriptions,
    )) {
      const isRevoked = sessionId
        ? subscription.sessionId === sessionId
        : subscription.user.id === userId;
      if (isRevoked) closeWithError(subscription.socket, refusal);
    }
  }

  return {
    /** Delivers the map's events to the socket until it closes. */
    add(subscription) {
      const { socket, mapId } = subscription;
      const subscriptions = subscriptionsByMap.get(mapId) ?? new Set();
      subscriptionsByMap.set(mapId, subscriptions.add(subscription));

      socket.once("close", () => {
        subscriptions.delete(subscription);
        if (subscriptions.size === 0) subscriptionsByMap.delete(mapId);
      });
    },

    async dispatchEvent(event) {
      if (event.type === "sessions.revoked") {
        closeSessions(event);
        return;
      }

      try {
        if (event.type === "member.changed") await refreshAccess(event.mapId);
        broadcastEvent(event);
      } catch (err) {
        // Access is unknown, so everyone has to prove it again.
        logger.error({ err }, "socket access check failed");
        for (const { socket } of listSubscriptions(event.mapId))
          closeWithError(socket, err);
      }
    },
  };
}
