import { createApiClient } from "@flankline/api-client";
import { resolvePlan } from "./plan.js";
import { createPurchases } from "./purchases.js";

const CREDENTIALS_KEY = "session-credentials";
// A smaller error is not worth a database write.
const CLOCK_TOLERANCE_MS = 250;

/** The persisted state of a phone on which nobody has signed in. */
export const INITIAL_SESSION_STATE = {
  status: "signedOut",
  user: null,
  purchase: null,
  clockOffsetMs: 0,
  // Set until a deleted account's data has left the phone.
  deletedAccountId: null,
  // False only if the user confirmed the deletion on this phone.
  keepsUnsentWork: false,
};

/**
 * The account on this phone. An expired session keeps its `user`, so that their maps and unsent
 * work stay usable until they sign in again.
 */
export function createSession({
  store,
  secureStore,
  billing,
  clock,
  config,
  httpAdapter,
  errorReporter,
}) {
  const deletionListeners = new Set();
  let token = null;
  let isDeletingAccount = false;

  const deleteCredentials = () =>
    secureStore.deleteItem(CREDENTIALS_KEY).catch(errorReporter.reportError);

  function handleRefusedToken(refusedToken, code) {
    if (token === null || refusedToken !== token) return;
    if (code === "account_deleted") {
      // Another request can be refused before this phone's own deletion is answered.
      removeAccount({ keepsUnsentWork: !isDeletingAccount });
      return;
    }
    token = null;
    store.setState({ status: "expired" });
    deleteCredentials();
  }

  const buildApiClient = (getToken) =>
    createApiClient({
      baseUrl: config.apiUrl,
      adapter: httpAdapter,
      getToken,
      onUnauthenticated: handleRefusedToken,
    });
  const apiClient = buildApiClient(() => token);
  const { verifyPurchase, ...purchases } = createPurchases({
    store,
    billing,
    apiClient,
    getTimeMs: () => getServerTimeMs(),
  });

  /** Returns a client fixed to the present token, which can never act as a later account. */
  function createAccountClient() {
    const accountToken = token;
    return buildApiClient(() => accountToken);
  }

  async function loadToken() {
    const { user } = store.getState();
    if (user === null || token !== null) return;

    // An unreadable keychain must not stop the app from opening its maps. The next launch reads it again.
    const savedText = await secureStore
      .getItem(CREDENTIALS_KEY)
      .catch((error) => void errorReporter.reportError(error));
    // A restored backup has the database but not the keychain, or has another account's keychain.
    const credentials = JSON.parse(savedText ?? "null");
    if (credentials?.userId === user.id) token = credentials.token;
    store.setState({ status: token === null ? "expired" : "signedIn" });
  }

  /** Starts the session that the server issued. */
  async function signIn({ token: issuedToken, user }) {
    await secureStore.setItem(
      CREDENTIALS_KEY,
      JSON.stringify({ userId: user.id, token: issuedToken }),
    );
    token = issuedToken;
    store.setState({ status: "signedIn", user });
  }

  async function verifyCode(email, code) {
    const response = await apiClient.verifyCode({ email, code });
    await signIn(response);
    return { user: response.user, isNewUser: response.isNewUser };
  }

  function saveUser(user) {
    if (store.getState().user?.id === user.id) store.setState({ user });
    return user;
  }

  async function refreshUser() {
    saveUser(await apiClient.getMe());
    // A refused receipt leaves the account's plan as it is; Restore shows the user the reason.
    await verifyPurchase().catch(() => {});
  }

  async function clearSession(stateChanges) {
    token = null;
    store.setState({ status: "signedOut", user: null, ...stateChanges });
    await deleteCredentials();
  }

  async function signOut() {
    // Signing out works offline. The token then stays valid on the server, but nobody has it.
    if (token !== null)
      createAccountClient()
        .signOut()
        .catch(() => {});
    await clearSession();
  }

  /** Runs the deletion listeners in subscription order, if an account's data is still to be deleted. */
  async function deleteAccountData() {
    const { deletedAccountId, keepsUnsentWork } = store.getState();
    if (deletedAccountId === null) return;

    try {
      for (const listener of deletionListeners)
        await listener(deletedAccountId, { keepsUnsentWork });
      store.setState({ deletedAccountId: null });
    } catch (error) {
      // The next launch tries again.
      errorReporter.reportError(error);
    }
  }

  async function removeAccount({ keepsUnsentWork }) {
    const { user } = store.getState();
    if (user === null) return;

    await clearSession({ deletedAccountId: user.id, keepsUnsentWork });
    await deleteAccountData();
  }

  async function deleteAccount() {
    isDeletingAccount = true;
    try {
      await apiClient.deleteMe();
      await removeAccount({ keepsUnsentWork: false });
    } finally {
      isDeletingAccount = false;
    }
  }

  function subscribeToAccountDeletion(listener) {
    deletionListeners.add(listener);
    return () => deletionListeners.delete(listener);
  }

  const getServerTimeMs = () =>
    Math.round(clock.now() + store.getState().clockOffsetMs);

  /** Corrects the clock by a response's `serverTimeMs`, which may be as old as its round trip. */
  function setServerTime(serverTimeMs, roundTripMs) {
    const errorMs = Math.abs(serverTimeMs - getServerTimeMs());
    if (errorMs > roundTripMs + CLOCK_TOLERANCE_MS)
      store.setState({ clockOffsetMs: serverTimeMs - clock.now() });
  }

  return {
    ...purchases,
    store,
    apiClient,
    createAccountClient,
    loadToken,
    requestCode: (email) => apiClient.requestCode(email),
    verifyCode,
    signIn,
    signOut,
    refreshUser,
    updateProfile: async (fields) => saveUser(await apiClient.updateMe(fields)),
    deleteAccount,
    deleteAccountData,
    subscribeToAccountDeletion,
    getPlan: () => resolvePlan(store.getState(), getServerTimeMs()),
    getServerTimeMs,
    setServerTime,
  };
}
