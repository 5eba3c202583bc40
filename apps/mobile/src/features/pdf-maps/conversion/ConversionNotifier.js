import { usePathname, useRouter } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useInstance } from "../../../runtime/index.js";
import { useSnackbar } from "../../../ui/index.js";
import { useOpenSheet } from "../display/use-open-sheet.js";
import { getConversionQueue, getPdfLibrary } from "../pdf-map-instances.js";
import { getProgressRoute, PROGRESS_PATHNAME } from "../routes.js";
import { useStrings } from "../strings.js";

/** Tells a user who left the progress screen that the last overview is ready, or that a conversion failed. */
export function ConversionNotifier() {
  const t = useStrings();
  const router = useRouter();
  const isWatching = usePathname() === PROGRESS_PATHNAME;
  const pdfLibrary = useInstance(getPdfLibrary);
  const conversionQueue = useInstance(getConversionQueue);
  const showSnackbar = useSnackbar();
  const openSheet = useOpenSheet();

  const handleLibraryChange = useEffectEvent((state, previousState) => {
    const pendingSheets = previousState.pdfMaps.filter(
      (pdfMap) => !pdfMap.detail && !conversionQueue.hasFailed(pdfMap),
    );
    const pdfMap =
      pendingSheets.length === 1
        ? pdfLibrary.getPdfMap(pendingSheets[0].id)
        : undefined;
    if (isWatching || !pdfMap?.detail) return;

    showSnackbar({
      message: t("progress.readyNotice", { name: pdfMap.name }),
      action: {
        label: t("progress.openAction"),
        onPress: () => openSheet(pdfMap.id),
      },
    });
  });

  const handleQueueChange = useEffectEvent(({ failures }, previousState) => {
    const failure = failures.find(
      (other) => !previousState.failures.includes(other),
    );
    if (isWatching || !failure) return;

    showSnackbar({
      tone: "warning",
      message: t("progress.failedNotice", {
        name: pdfLibrary.getPdfMap(failure.pdfMapId).name,
      }),
      action: {
        label: t("progress.details"),
        onPress: () => router.push(getProgressRoute(failure.pdfMapId)),
      },
    });
  });

  useEffect(
    () => pdfLibrary.store.subscribe(handleLibraryChange),
    [pdfLibrary],
  );
  useEffect(
    () => conversionQueue.store.subscribe(handleQueueChange),
    [conversionQueue],
  );
  return null;
}
