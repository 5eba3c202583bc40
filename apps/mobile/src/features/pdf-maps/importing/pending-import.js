import { useRoute, useRouter } from "expo-router";
import { useEffect, useState } from "react";
import { createStore } from "zustand/vanilla";
import {
  defineInstance,
  useInstance,
  useServices,
} from "../../../runtime/index.js";

/** Carries a chosen file to the import screen. A route parameter would decode an Android content URI. */
const getPendingImportStore = defineInstance(() =>
  createStore(() => ({ origin: null })),
);

/** Returns a function that opens the import screen for `{ source, fileName, isTemporary }` or `{ link }`. */
export function useStartPdfImport() {
  const router = useRouter();
  const store = useInstance(getPendingImportStore);

  return function startPdfImport(origin, { replacesScreen = false } = {}) {
    store.setState({ origin });
    if (replacesScreen) router.replace("/pdf-import");
    else router.push("/pdf-import");
  };
}

/** Returns the origin that the import screen was opened with, if any. A temporary source is deleted on unmount. */
export function useInitialOrigin() {
  // `useLocalSearchParams` would decode the link a second time, which breaks a signed one.
  const url = useRoute().params?.url;
  const { fileSystem, errorReporter } = useServices();
  const store = useInstance(getPendingImportStore);
  const [origin] = useState(() =>
    url ? { link: String(url) } : store.getState().origin,
  );

  useEffect(() => {
    store.setState({ origin: null });
    if (!origin?.isTemporary) return;
    return () =>
      void fileSystem
        .deletePath(origin.source)
        .catch(errorReporter.reportError);
  }, [store, origin, fileSystem, errorReporter]);

  return origin;
}
