import { createApiClient } from "@flankline/api-client";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, use, useEffect, useState } from "react";
import { definePersistedStore } from "../../runtime/index.js";

const SIGNED_OUT = { token: null, user: null };
const MAX_RETRY_COUNT = 2;

// With the default network mode, a request made offline would wait silently instead of failing.
const QUERY_DEFAULTS = {
  queries: {
    networkMode: "always",
    refetchOnReconnect: true,
    retry: (retryCount, error) =>
      Boolean(error.isRetryable) && retryCount < MAX_RETRY_COUNT,
  },
  mutations: { networkMode: "always" },
};

const useSessionStore = definePersistedStore("session", SIGNED_OUT);
const ApiClientContext = createContext(null);

/** Applies `changes` unless another session has replaced that of `token`. */
function updateSession(token, changes) {
  if (useSessionStore.getState().token === token)
    useSessionStore.setState(changes);
}

function SessionScope({ apiUrl, token, children }) {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: QUERY_DEFAULTS }),
  );
  const [apiClient] = useState(() =>
    createApiClient({
      baseUrl: apiUrl,
      getToken: () => token,
      onUnauthenticated: () => updateSession(token, SIGNED_OUT),
    }),
  );

  // The plan is bought on the phone, so it is read again whenever the window gets the focus.
  useEffect(() => {
    if (!token) return undefined;

    async function refreshUser() {
      const user = await apiClient.getMe().catch(() => null);
      if (user) updateSession(token, { user });
    }
    refreshUser();
    window.addEventListener("focus", refreshUser);
    return () => window.removeEventListener("focus", refreshUser);
  }, [apiClient, token]);

  return (
    <ApiClientContext value={apiClient}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiClientContext>
  );
}

/** Provides the API client. Each session remounts `children`, so no account sees another's data. */
export function SessionProvider({ apiUrl, children }) {
  const token = useSessionStore((session) => session.token);
  return (
    <SessionScope key={token} apiUrl={apiUrl} token={token}>
      {children}
    </SessionScope>
  );
}

/** The API client of the current session. */
export function useApiClient() {
  return use(ApiClientContext);
}

/** The signed-in user with their `plan` and `limits`, or null. */
export function useUser() {
  return useSessionStore((session) => session.user);
}

/** Stores the session that `verifyCode` returned. */
export function startSession({ token, user }) {
  useSessionStore.setState({ token, user });
}

/** Revokes the session, and forgets it even if the server cannot be reached. */
export async function endSession(apiClient) {
  await Promise.allSettled([apiClient.signOut()]);
  useSessionStore.setState(SIGNED_OUT);
}

/** Saves the signed-in user's profile. */
export async function saveProfile(apiClient, profile) {
  const { token } = useSessionStore.getState();
  updateSession(token, { user: await apiClient.updateMe(profile) });
}
