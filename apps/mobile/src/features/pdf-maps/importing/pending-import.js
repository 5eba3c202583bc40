import { useRouter } from "expo-router";
import { createStore } from "zustand/vanilla";
import { defineInstance, useInstance } from "../../../runtime/index.js";

/** Carries a chosen file to the import screen. A route parameter would decode an Android content URI. */
export const getPendingImportStore = defineInstance(() =>
  createStore(() => ({ origin: null })),
);

/** Returns a function that opens the import screen for `{ source, fileName }` or `{ link }`. */
export function useStartPdfImport() {
  const router = useRouter();
  const store = useInstance(getPendingImportStore);

  return function startPdfImport(origin, { replacesScreen = false } = {}) {
    store.setState({ origin });
    if (replacesScreen) router.replace("/pdf-import");
    else router.push("/pdf-import");
  };
}
