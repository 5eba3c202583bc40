import { randomUUID } from "node:crypto";
import { createApiClient } from "@flankline/api-client";
import { createSession } from "../../backend/src/auth/sessions.js";
import {
  findOrCreateUser,
  updateUser,
} from "../../backend/src/users/queries.js";
import { serializeUser } from "../../backend/src/users/schemas.js";

/** Signs in without an emailed code, by writing to the database. */
export function createAccountFactory(dependencies, serverUrl) {
  const { database, clock } = dependencies;

  async function openSession(user) {
    const token = await createSession(dependencies, user.id);
    const apiClient = createApiClient({
      baseUrl: serverUrl,
      getToken: () => token,
    });
    return { token, user: serializeUser(user, clock.now()), apiClient };
  }

  return {
    /** Signs in to an account, and creates it if needed. */
    signIn: async (email) =>
      openSession(await findOrCreateUser(database, email)),

    /** Signs in to an account with the given profile and plan. */
    async createUser({
      email = `${randomUUID()}@example.org`,
      plan = "free",
      ...profile
    } = {}) {
      const { id } = await findOrCreateUser(database, email);
      const changes = {
        ...profile,
        hasProGrant: plan === "pro",
        firstSignInAt: clock.now(),
      };
      return openSession(await updateUser(database, id, changes));
    },
  };
}
