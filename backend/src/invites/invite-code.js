import { randomInt } from "node:crypto";

// No 0, O, 1, I or L: codes are read aloud and copied from a whiteboard.
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_LENGTH = 8;
const INVITE_LIFETIME_MS = 7 * 86_400_000;

/** The invite columns of a map, with a new random code. */
export function generateInvite(now) {
  const characters = Array.from(
    { length: CODE_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  );
  return {
    inviteCode: characters.join(""),
    inviteExpiresAt: now + INVITE_LIFETIME_MS,
  };
}

/** Converts a code as typed to its stored form, ignoring case, spaces and punctuation. */
export function normalizeInviteCode(text) {
  return text.toUpperCase().replace(/[^0-9A-Z]/g, "");
}
