import {
  AFTER_FIRST_UNLOCK,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

// With the default accessibility, a locked iPhone could not read the token to publish its position.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

/** Strings in the iOS keychain or the Android keystore. */
export const secureStore = {
  getItem: (key) => getItemAsync(key, OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => deleteItemAsync(key, OPTIONS),
};
