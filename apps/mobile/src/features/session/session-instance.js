import { useShallow } from "zustand/react/shallow";
import {
  defineInstance,
  definePersistedStore,
  getQueryClient,
  useInstance,
  useInstanceState,
} from "../../runtime/index.js";
import { createSession, INITIAL_SESSION_STATE } from "./create-session.js";

const getSessionStore = definePersistedStore("session", INITIAL_SESSION_STATE);

/** Returns the session of a phone. */
export const getSession = defineInstance((services) =>
  createSession({ ...services, store: getSessionStore(services) }),
);

/** Returns the API client that acts as whoever is signed in. */
export const getApiClient = (services) => getSession(services).apiClient;

/** Reads the session token. Await it before any other feature starts. */
export async function startSession(services) {
  const session = getSession(services);
  await session.loadToken();
  // The store is often unreachable, and the saved purchase then stands.
  session.refreshPurchase().catch(() => {});

  return session.subscribeToAccountDeletion((accountId) =>
    getQueryClient(services).removeQueries({
      predicate: ({ queryKey }) => queryKey.includes(accountId),
    }),
  );
}

/** Finishes an account deletion that the app's end interrupted. Call it after every feature has started. */
export const resumeAccountDeletion = (services) =>
  getSession(services).deleteAccountData();

/** @returns {{ status: "signedOut" | "signedIn" | "expired", user: object | null }} */
export function useSession() {
  return useInstanceState(
    getSession,
    useShallow(({ status, user }) => ({ status, user })),
  );
}

/** @returns {{ plan: "free" | "pro", isPro: boolean, limits: object }} */
export function usePlan() {
  return useInstanceState(getSession, useInstance(getSession).getPlan);
}
