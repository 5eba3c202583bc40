import { eq } from "drizzle-orm";
import { publishMemberChanges } from "../members/events.js";
import { listUserMapIds } from "../members/queries.js";
import { markDatabaseRestored } from "../sync/database-restore.js";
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

const USAGE = [
  `Usage: npm run operator -- <${[...COMMAND_CHANGES.keys()].join("|")}> <email>`,
  "       npm run operator -- mark-restored",
].join("\n");

/** A command that cannot run as typed. The message is for the operator. */
export class UsageError extends Error {}

async function runAccountCommand({ database, clock }, command, email) {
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

/**
 * Runs an operator command.
 *
 * @param {object} dependencies
 * @param {string[]} commandLine The command, and for an account command its email address.
 * @returns {Promise<string>} The outcome, for the terminal.
 */
export async function runOperatorCommand(dependencies, [command, email]) {
  if (command === "mark-restored") {
    const { database, clock } = dependencies;
    const mapCount = await markDatabaseRestored(database, clock.now());
    return `Maps marked as restored: ${mapCount}`;
  }

  if (!COMMAND_CHANGES.has(command) || !email) throw new UsageError(USAGE);
  return runAccountCommand(dependencies, command, email);
}
