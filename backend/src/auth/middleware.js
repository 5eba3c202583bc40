import { ApiError } from "../http/api-error.js";
import { findSessionById, findSessionByToken } from "./sessions.js";
import { verifyTicket } from "./tickets.js";

async function findRequestSession(c, dependencies, getResource) {
  const token = c.req.header("Authorization")?.match(/^Bearer (\S+)$/i)?.[1];
  if (token) return findSessionByToken(dependencies, token);

  const ticket = getResource && c.req.query("ticket");
  if (!ticket) return undefined;

  const sessionId = await verifyTicket(dependencies, {
    ticket,
    resource: getResource(c),
  });
  return sessionId && findSessionById(dependencies, sessionId);
}

async function attachSession(c, dependencies, getResource) {
  const session = await findRequestSession(c, dependencies, getResource);
  c.set("sessionId", session?.id);
  c.set("user", session?.user);
}

/**
 * Sets `user` and `sessionId` on the context when the caller is signed in.
 *
 * @param {object} dependencies
 * @param {(c: object) => string} [getResource] Also accepts `?ticket=` for this resource.
 */
export function identifyUser(dependencies, getResource) {
  return async (c, next) => {
    await attachSession(c, dependencies, getResource);
    await next();
  };
}

/** Like `identifyUser`, but answers 401 when the caller is not signed in. */
export function requireSession(dependencies, getResource) {
  return async (c, next) => {
    await attachSession(c, dependencies, getResource);
    if (!c.get("user"))
      throw new ApiError(401, "unauthenticated", "A valid session is required");
    await next();
  };
}
