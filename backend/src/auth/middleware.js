import { ApiError } from "../http/api-error.js";
import {
  findSessionById,
  findSessionByToken,
  isDeletedAccountToken,
} from "./sessions.js";
import { verifyTicket } from "./tickets.js";

function readBearerToken(c) {
  return c.req.header("Authorization")?.match(/^Bearer (\S+)$/i)?.[1];
}

async function findRequestSession(c, dependencies, getResource) {
  const token = readBearerToken(c);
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

async function buildSessionError(c, { database }) {
  const token = readBearerToken(c);
  return token && (await isDeletedAccountToken(database, token))
    ? new ApiError(401, "account_deleted", "The session's account was deleted")
    : new ApiError(401, "unauthenticated", "A valid session is required");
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
    if (!c.get("user")) throw await buildSessionError(c, dependencies);
    await next();
  };
}
