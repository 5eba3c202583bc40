import { eq } from "drizzle-orm";
import { publishMemberChanges } from "../members/events.js";
import { listUserMapIds } from "../members/queries.js";
import { updateUser } from "../users/queries.js";
import { serializeUser } from "../users/schemas.js";
import { users } from "../users/tables.js";

const COMMAND_CHANGES = new Map([
  ["show", null],
  ["grant-pro", { hasProGrant: true }],
  ["revoke-pro", { hasProGrant: false }],
  ["grant-agency", { agencyAuthorised: true }],
  ["revoke-agency", { agencyAuthorised: false }],
]);

export class UsageError extends Error {}

/**
 * Runs an operator command on an existing account.
 *
 * @param {object} dependencies
 * @param {string[]} commandLine The command and the account's email address.
 * @returns {Promise<string>} The account's resulting state.
 */
export async function runOperatorCommand(
  { database, clock },
  [command, email],
) {
  if (!COMMAND_CHANGES.has(command) || !email) {
    throw new UsageError(
      `Usage: npm run operator -- <${[...COMMAND_CHANGES.keys()].join("|")}> <email>`,
    );
  }

  let [user] = await database
    .select()
    .from(users)
    .where(eq(users.email, email.trim().toLowerCase()));
  if (!user)
    throw new UsageError(
      `No account has the email ${email}. The person must sign in once first.`,
    );

  const changes = COMMAND_CHANGES.get(command);
  if (changes) {
    user = await updateUser(database, user.id, changes);
    await publishMemberChanges(
      database,
      await listUserMapIds(database, user.id),
    );
  }

  const { plan, agencyAuthorised } = serializeUser(user, clock.now());
  return `${user.email}: plan=${plan} agencyAuthorised=${agencyAuthorised}`;
}
