import { createHmac, randomInt } from "node:crypto";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { ApiError } from "../http/api-error.js";
import { signInCodes } from "./tables.js";

export const RESEND_DELAY_MS = 30_000;
const CODE_LENGTH = 8;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** Keyed, because all 10^8 codes could be tried against a plain hash in seconds. */
function hashCode(config, email, code) {
  return createHmac("sha256", config.SECRET_KEY)
    .update(`sign-in:${email}:${code}`)
    .digest("base64url");
}

function buildMessage(email, code) {
  return {
    to: email,
    subject: `${code} is your Flankline code`,
    text: [
      `Your Flankline sign-in code is ${code}.`,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
      "If you did not ask for it, you can ignore this email.",
    ].join("\n\n"),
  };
}

/**
 * Emails a new code, which replaces the previous one only if it was sent.
 *
 * @returns {Promise<number>} When the code expires.
 */
export async function sendSignInCode(
  { config, database, mailer, clock, logger },
  email,
) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");

  try {
    await mailer.sendMail(buildMessage(email, code));
  } catch (error) {
    // The SMTP server's own message usually quotes the recipient.
    logger.error(
      { code: error.code, responseCode: error.responseCode },
      "sign-in code not sent",
    );
    throw new ApiError(
      503,
      "code_not_sent",
      "The SMTP server did not accept the message",
      { retryAfterMs: RESEND_DELAY_MS },
    );
  }

  const expiresAt = clock.now() + CODE_LIFETIME_MINUTES * 60_000;
  const row = {
    email,
    codeHash: hashCode(config, email, code),
    attemptCount: 0,
    expiresAt,
  };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.email, set: row });
  return expiresAt;
}

/**
 * Uses up a code. Counting and deleting are each one statement, so concurrent requests
 * can neither exceed the attempts nor use a code twice.
 *
 * @throws {ApiError} 400 `code_expired` or `invalid_code`.
 */
export async function consumeSignInCode(
  { config, database, clock },
  { email, code },
) {
  const attempt = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, clock.now()),
      ),
    );
  if (attempt.rowCount === 0)
    throw new ApiError(
      400,
      "code_expired",
      "email has no usable code; request a new one",
    );

  const deletion = await database
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.email, email),
        eq(signInCodes.codeHash, hashCode(config, email, code)),
      ),
    );
  if (deletion.rowCount === 0)
    throw new ApiError(
      400,
      "invalid_code",
      "code does not match the one that was sent",
    );
}
