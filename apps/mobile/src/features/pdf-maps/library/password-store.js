const getKey = ({ fingerprint }) => `pdf-password.${fingerprint}`;

/**
 * Keeps the password of each encrypted PDF in the keychain or keystore, because conversions and the
 * page viewer open the original again. Each method takes an object with the PDF's `fingerprint`.
 */
export function createPasswordStore({ secureStore, errorReporter }) {
  return {
    savePassword: (pdf, password) => secureStore.setItem(getKey(pdf), password),

    /** Never rejects, so that a faulty keystore cannot stop a PDF that has no password. */
    async readPassword(pdf) {
      try {
        return (await secureStore.getItem(getKey(pdf))) ?? undefined;
      } catch (error) {
        errorReporter.reportError(error);
        return undefined;
      }
    },

    deletePassword: (pdf) =>
      secureStore.deleteItem(getKey(pdf)).catch(errorReporter.reportError),
  };
}
