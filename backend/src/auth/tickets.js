import { errors, jwtVerify, SignJWT } from "jose";

const SOCKET_TICKET_LIFETIME_MS = 60_000;
const IMAGE_TICKET_LIFETIME_MS = 3_600_000;

/**
 * Signs a ticket: proof of a session for one resource, for clients that cannot send a header.
 * It carries no permission; each route checks access when the ticket is used.
 *
 * @param {{ config: object, clock: object }} dependencies
 * @param {{ sessionId: string, resource: string }} subject
 */
export async function signTicket({ config, clock }, { sessionId, resource }) {
  const lifetimeMs = resource.startsWith("socket:")
    ? SOCKET_TICKET_LIFETIME_MS
    : IMAGE_TICKET_LIFETIME_MS;
  const expiresAt = clock.now() + lifetimeMs;

  const ticket = await new SignJWT()
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(sessionId)
    .setAudience(resource)
    .setExpirationTime(new Date(expiresAt))
    .sign(Buffer.from(config.SECRET_KEY));
  return { ticket, expiresAt };
}

/** Returns the ticket's session id, or undefined if it is invalid, expired or for another resource. */
export async function verifyTicket({ config, clock }, { ticket, resource }) {
  try {
    const { payload } = await jwtVerify(
      ticket,
      Buffer.from(config.SECRET_KEY),
      {
        algorithms: ["HS256"],
        audience: resource,
        currentDate: new Date(clock.now()),
      },
    );
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
