import { formatByteSize } from "@flankline/core/units";
import FileUp from "lucide-react-native/icons/file-up";
import { useState } from "react";
import {
  Button,
  EmptyState,
  ProgressBar,
  ProgressSteps,
  Screen,
  useGoBack,
} from "../../../ui/index.js";
import { PageStage } from "../PageStage.js";
import { joinDetails } from "../sheet-text.js";
import { SlowWorkNotice } from "../SlowWorkNotice.js";
import { useStrings } from "../strings.js";
import { ImportButtons } from "./ImportButtons.js";
import { ImportFailure } from "./ImportFailure.js";
import { ImportPassword } from "./ImportPassword.js";
import { ImportReview } from "./ImportReview.js";
import { useInitialOrigin } from "./pending-import.js";
import { usePdfImport } from "./use-pdf-import.js";

/** Reads the file that was just chosen, or the link in `url`, and shows its review or its failure. */
export function PdfImportScreen() {
  const t = useStrings();
  const [origin, setOrigin] = useState(useInitialOrigin());

  if (origin) return <ImportAttempt origin={origin} onChoose={setOrigin} />;
  return (
    <Screen
      surface
      closeIcon
      title={t("import.title")}
      footer={
        <ImportButtons label={t("import.chooseFile")} onChoose={setOrigin} />
      }
    >
      <EmptyState
        icon={FileUp}
        title={t("import.startTitle")}
        message={t("import.startMessage")}
      />
    </Screen>
  );
}

function ImportAttempt({ origin, onChoose }) {
  const { state, unlockPdf, addFrames } = usePdfImport(origin);

  if (state.status === "locked")
    return <ImportPassword state={state} onUnlock={unlockPdf} />;
  if (state.status === "review")
    return <ImportReview review={state} onAddFrames={addFrames} />;
  if (state.status === "failed")
    return <ImportFailure state={state} origin={origin} onChoose={onChoose} />;
  return <ImportReading state={state} isLink={Boolean(origin.link)} />;
}

function ImportReading({
  state: { status, fileName, fileSizeBytes, download },
  isLink,
}) {
  const t = useStrings();
  const goBack = useGoBack();
  const isDownloading = status === "downloading";
  const hasTotal = download?.totalBytes > 0;
  const written = download && formatByteSize(download.bytesWritten);

  const downloadStep = {
    label: t("import.downloading"),
    detail: hasTotal
      ? t("import.downloadedOf", {
          written,
          total: formatByteSize(download.totalBytes),
        })
      : written,
    status: isDownloading ? "active" : "done",
  };
  const readStep = {
    label: t("import.reading"),
    status: isDownloading ? "pending" : "active",
  };

  return (
    <Screen
      surface
      closeIcon
      title={t("import.title")}
      footer={
        <Button variant="text" label={t("import.cancel")} onPress={goBack} />
      }
    >
      <PageStage
        caption={joinDetails(
          fileName,
          fileSizeBytes && formatByteSize(fileSizeBytes),
        )}
      />
      {hasTotal && (
        <ProgressBar
          label={t("import.downloading")}
          progress={download.bytesWritten / download.totalBytes}
        />
      )}
      <ProgressSteps steps={isLink ? [downloadStep, readStep] : [readStep]} />
      {!isDownloading && <SlowWorkNotice />}
    </Screen>
  );
}
