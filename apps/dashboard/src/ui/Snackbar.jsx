import { createContext, use, useCallback, useEffect, useState } from "react";
import styles from "./Snackbar.module.css";
import { useStrings } from "./strings.js";

const VISIBLE_DURATION_MS = 6000;

const SnackbarContext = createContext(null);

/** Shows one short message at a time at the foot of the window. */
export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  const showSnackbar = useCallback(
    (message, action) => setSnackbar({ message, action }),
    [],
  );

  useEffect(() => {
    const timer = setTimeout(() => setSnackbar(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  function handleAction() {
    setSnackbar(null);
    snackbar.action.onSelect();
  }

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <div role="status">
        {snackbar && (
          <div className={styles.snackbar}>
            {snackbar.message}
            {snackbar.action && (
              <button type="button" onClick={handleAction}>
                {snackbar.action.label}
              </button>
            )}
          </div>
        )}
      </div>
    </SnackbarContext>
  );
}

/** @returns {(message: string, action?: { label: string, onSelect(): void }) => void} */
export function useSnackbar() {
  return use(SnackbarContext);
}

/** Returns a function that copies text and says whether that worked. */
export function useCopyText() {
  const t = useStrings();
  const showSnackbar = useSnackbar();

  return async (text) => {
    try {
      await navigator.clipboard.writeText(text);
      showSnackbar(t("copied"));
    } catch {
      showSnackbar(t("copyFailed"));
    }
  };
}
