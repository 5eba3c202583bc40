import { z } from "zod";
import { findSessionById } from "../auth/sessions.js";
import { verifyTicket } from "../auth/tickets.js";
import { authorizeMapAction } from "../authority/index.js";
import { ApiError, describeValidationError } from "../http/api-error.js";
import { idSchema } from "../http/schemas.js";
import { handleClientMessages } from "./client-messages.js";
import { closeWithError } from "./close-codes.js";

const querySchema = z.object({
  mapId: idSchema,
  ticket: z.string().default(""),
});

function parseSocketUrl(url) {
  const [path, queryString] = url.split("?");
  if (path !== "/ws")
    throw new ApiError(404, "route_not_found", "The socket's path must be /ws");

  const query = querySchema.safeParse(
    Object.fromEntries(new URLSearchParams(queryString)),
  );
  if (!query.success)
    throw new ApiError(
      400,
      "invalid_request",
      describeValidationError(query.error),
    );
  return query.data;
}

async function authorizeSession(dependencies, { mapId, sessionId }) {
  const session = sessionId && (await findSessionById(dependencies, sessionId));
  if (!session)
    throw new ApiError(401, "unauthenticated", "A valid ticket is required");

  await authorizeMapAction(dependencies.database, {
    mapId,
    userId: session.user.id,
    action: "read",
  });
  return session.user;
}

/**
 * Subscribes a new socket to its map and sends `ready`, or closes it with the reason.
 * Refusal follows the upgrade because a browser cannot read the status of a refused one.
 */
export async function acceptSocket(
  dependencies,
  { socket, url, subscriptions },
) {
  try {
    const { mapId, ticket } = parseSocketUrl(url);
    const sessionId = await verifyTicket(dependencies, {
      ticket,
      resource: `socket:${mapId}`,
    });
    const user = await authorizeSession(dependencies, { mapId, sessionId });
    if (socket.readyState !== socket.OPEN) return;

    const subscription = { socket, mapId, sessionId, user };
    subscriptions.add(subscription);
    // A revocation between the first check and the subscription would not have reached this socket.
    await authorizeSession(dependencies, subscription);

    handleClientMessages(dependencies, subscription);
    socket.send(JSON.stringify({ type: "ready", mapId }));
  } catch (error) {
    if (!(error instanceof ApiError))
      dependencies.logger.error({ err: error }, "socket not accepted");
    closeWithError(socket, error);
  }
}
