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

/** Why a sheet's conversion stopped, with the choice to try again or give it up. */
export function ConversionFailure({ failure, pdfMap }) {
  const t = useStrings();
  const goBack = useGoBack();
  const { isPro } = usePlan();
  const conversionQueue = useInstance(getConversionQueue);
  const hasOverview = pdfMap.detail !== null;
  const canRetry = !hasOverview || isPro;

  const retrying = useAction(() => conversionQueue.retryConversion(pdfMap.id));
  const cancelling = useAction(async () => {
    // A sheet with no overview is deleted, which closes the screen.
    if (hasOverview) goBack();
    await conversionQueue.cancelConversion(pdfMap.id);
  });

  return (
    <Screen
      surface
      title={t(hasOverview ? "progress.full" : "import.title")}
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
            label={t(hasOverview ? "offer.keep" : "import.cancel")}
            onPress={cancelling.runAction}
          />
        </>
      }
    >
      <PageStage
        page={pdfMap.page}
        path={pdfMap.hasThumbnail && getThumbnailPath(pdfMap)}
        warningIcon={TriangleAlert}
        caption={pdfMap.name}
      />
      <FailureDetails failure={failure} />
      {hasOverview && (
        <StatusLine
          icon={CircleCheck}
          color="colorSuccess"
          text={t("progress.keepsOverview")}
        />
      )}
    </Screen>
  );
}
