import { useEffect, useMemo, useState } from "react";
import { useItemEditor } from "../map-data/index.js";
import {
  applyLayerChoices,
  DEFAULT_CHOICES,
  listImportLayers,
} from "./import-layers.js";
import { saveItems } from "./save-items.js";
import { useFileReading } from "./use-file-reading.js";

/** Closing the tab between two batches would leave half of an import on the map. */
function useUnloadWarning(isEnabled) {
  useEffect(() => {
    if (!isEnabled) return undefined;

    const requestConfirmation = (event) => event.preventDefault();
    window.addEventListener("beforeunload", requestConfirmation);
    return () =>
      window.removeEventListener("beforeunload", requestConfirmation);
  }, [isEnabled]);
}

/** The state of the Import page: a file, the choices for its layers, and the saving of its items. */
export function useImport() {
  const itemEditor = useItemEditor();
  const [file, setFile] = useState(null);
  const [choicesByLayer, setChoicesByLayer] = useState({});
  const [saving, setSaving] = useState(null);
  const [saveResult, setSaveResult] = useState(null);
  const reading = useFileReading(file);
  useUnloadWarning(saving !== null);

  const layers = useMemo(
    () => listImportLayers(reading.result?.items ?? []),
    [reading.result],
  );
  const items = useMemo(
    () =>
      layers.flatMap((layer) =>
        applyLayerChoices(layer, choicesByLayer[layer.key] ?? DEFAULT_CHOICES),
      ),
    [layers, choicesByLayer],
  );

  const getChoices = (layer) => choicesByLayer[layer.key] ?? DEFAULT_CHOICES;
  const changeChoices = (layer, changes) =>
    setChoicesByLayer({
      ...choicesByLayer,
      [layer.key]: { ...getChoices(layer), ...changes },
    });

  function chooseFile(nextFile) {
    setFile(nextFile);
    setChoicesByLayer({});
    if (saveResult?.status !== "interrupted") setSaveResult(null);
  }

  async function startSaving() {
    const controller = new AbortController();
    const onProgress = (progress) =>
      setSaving({ progress, cancel: () => controller.abort() });
    setSaveResult(null);
    onProgress(0);

    const nextSaveResult = await saveItems(itemEditor, items, {
      signal: controller.signal,
      onProgress,
    });
    setSaving(null);
    setSaveResult(nextSaveResult);
    if (nextSaveResult.status === "saved") setFile(null);
  }

  return {
    file,
    chooseFile,
    reading,
    layers,
    getChoices,
    changeChoices,
    items,
    saving,
    startSaving,
    saveResult,
    clearSaveResult: () => setSaveResult(null),
  };
}
