import { formatByteSize } from "@flankline/core/units";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useServices } from "../../../runtime/index.js";
import { Button, Screen } from "../../../ui/index.js";
import { FailureDetails } from "../FailureDetails.js";
import { PageStage } from "../PageStage.js";
import { joinDetails } from "../sheet-text.js";
import { useStrings } from "../strings.js";
import { useSharePdf } from "../use-share-pdf.js";
import { ImportButtons } from "./ImportButtons.js";
import { parsePdfLink } from "./pdf-link.js";

const RETRYABLE_CODES = [
  "disk_full",
  "render_timeout",
  "out_of_memory",
  "link_offline",
  "link_failed",
];
const BROWSER_CODES = ["link_refused", "link_failed", "link_not_pdf"];

/** Why a file was not imported, with the ways forward that apply. Nothing was added to the library. */
export function ImportFailure({ state, origin, onChoose }) {
  const t = useStrings();
  const { failure, fileName, fileSizeBytes, pages, thumbnailPaths } = state;
  const canRetry = RETRYABLE_CODES.includes(failure.code);

  return (
    <Screen
      surface
      closeIcon
      title={t("import.title")}
      footer={
        <>
          {canRetry && (
            <Button
              icon={RotateCw}
              label={t("import.retry")}
              onPress={() => onChoose({ ...origin })}
            />
          )}
          <ImportButtons
            variant={canRetry ? "secondary" : "primary"}
            label={t("import.chooseAnother")}
            onChoose={onChoose}
          />
          <OpenExternallyButton state={state} link={origin.link} />
        </>
      }
    >
      <PageStage
        page={pages[0]}
        path={thumbnailPaths[0]}
        warningIcon={
          failure.code === "not_georeferenced" ? MapPinOff : TriangleAlert
        }
        caption={joinDetails(
          fileName,
          pages.length > 0 && t("import.pageCount", { count: pages.length }),
          fileSizeBytes && formatByteSize(fileSizeBytes),
        )}
      />
      <FailureDetails failure={failure} />
    </Screen>
  );
}

function OpenExternallyButton({
  state: { failure, fileSizeBytes, pdfPath },
  link,
}) {
  const t = useStrings();
  const { linking, errorReporter } = useServices();
  const sharePdf = useSharePdf();

  if (BROWSER_CODES.includes(failure.code)) {
    const openLink = () =>
      linking.openUrl(parsePdfLink(link)).catch(errorReporter.reportError);
    return (
      <Button
        variant="text"
        label={t("import.openInBrowser")}
        onPress={openLink}
      />
    );
  }
  if (!fileSizeBytes || failure.code === "not_pdf") return null;
  return (
    <Button
      variant="text"
      label={t("import.openElsewhere")}
      onPress={() => sharePdf(pdfPath)}
    />
  );
}
