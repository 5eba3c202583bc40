import { describeImportError } from "@flankline/core/format-catalog";
import { useRouter } from "expo-router";
import { useEffect, useState } from "react";
import { createStore } from "zustand/vanilla";
import {
  defineInstance,
  useInstance,
  useServices,
} from "../../../runtime/index.js";
import { useAction, useSnackbar } from "../../../ui/index.js";
import { useStrings } from "../strings.js";

/** Carries a picked file to the import screen. A route parameter would decode an Android content URI. */
const getPickedFileStore = defineInstance(() =>
  createStore(() => ({ file: null })),
);

/** Opens the system's picker. Resolves with `{ source, name }`, or null if it is cancelled. */
export async function pickGisFile(documentPicker) {
  // The systems know no MIME type for several GIS formats, so a filter would hide them.
  const picked = await documentPicker.pickDocument();
  return picked && { source: picked.uri, name: picked.name };
}

/** Returns a function that opens the picker, and then the import screen for the picked file. */
export function usePickGisImport() {
  const t = useStrings();
  const router = useRouter();
  const { documentPicker } = useServices();
  const store = useInstance(getPickedFileStore);
  const showSnackbar = useSnackbar();

  const { runAction } = useAction(async () => {
    try {
      const file = await pickGisFile(documentPicker);
      if (!file) return;

      store.setState({ file });
      router.push("/import");
    } catch (error) {
      const { title } = describeImportError(error, t);
      showSnackbar({ message: title, tone: "warning" });
    }
  });
  return runAction;
}

/** Returns the file that was picked just before the import screen opened, if any. */
export function usePickedGisFile() {
  const store = useInstance(getPickedFileStore);
  const [file] = useState(store.getState().file);

  useEffect(() => store.setState({ file: null }), [store]);
  return file;
}
