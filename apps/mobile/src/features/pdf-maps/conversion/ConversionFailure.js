import CircleCheck from "lucide-react-native/icons/circle-check";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useInstance } from "../../../runtime/index.js";
import {
  Button,
  Screen,
  StatusLine,
  useAction,
  useGoBack,
} from "../../../ui/index.js";
import { usePlan } from "../../session/index.js";
import { FailureDetails } from "../FailureDetails.js";
import { PageStage } from "../PageStage.js";
import { getConversionQueue } from "../pdf-map-instances.js";
import { getThumbnailPath } from "../storage-paths.js";
import { useStrings } from "../strings.js";

/** Why a conversion stopped. `pdfMap` is undefined when the overview failed, which removes the sheet. */
export function ConversionFailure({ failure, pdfMap }) {
  const t = useStrings();
  const goBack = useGoBack();
  const { isPro } = usePlan();
  const conversionQueue = useInstance(getConversionQueue);
  const retrying = useAction(() =>
    conversionQueue.queueFullDetail(failure.pdfMapId),
  );
  const canRetry = Boolean(pdfMap) && isPro;

  function dismissFailure() {
    conversionQueue.dismissFailure(failure.pdfMapId);
    // With neither a sheet nor a failure, the screen closes by itself.
    if (pdfMap) goBack();
  }

  return (
    <Screen
      surface
      title={t(pdfMap ? "progress.full" : "import.title")}
      footer={
        <>
          {canRetry && (
            <Button
              icon={RotateCw}
              label={t("import.retry")}
              onPress={retrying.runAction}
            />
          )}
          <Button
            variant={canRetry ? "text" : "primary"}
            label={t("progress.dismiss")}
            onPress={dismissFailure}
          />
        </>
      }
    >
      <PageStage
        page={pdfMap?.page}
        path={pdfMap?.hasThumbnail && getThumbnailPath(pdfMap)}
        warningIcon={TriangleAlert}
        caption={failure.name}
      />
      <FailureDetails failure={failure} />
      {pdfMap && (
        <StatusLine
          icon={CircleCheck}
          color="colorSuccess"
          text={t("progress.keepsOverview")}
        />
      )}
    </Screen>
  );
}
