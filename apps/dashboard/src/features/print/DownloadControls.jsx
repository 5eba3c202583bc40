import { exportMapPdf } from "@flankline/core/print";
import { Download, Lock } from "lucide-react";
import { downloadFile, useJob } from "../../runtime/index.js";
import { Banner, Button, ProgressBar } from "../../ui/index.js";
import { RequestError, useApiClient, useUser } from "../session/index.js";
import { loadJpegTile } from "./load-tile.js";
import { useStrings } from "./strings.js";

// The preview already shows the other warnings.
const BASEMAP_WARNING_CODES = ["missing_tiles", "no_basemap"];

/** Writes the page that the preview shows, from the same `options`. */
export function DownloadControls({ options, isGeoreferenced }) {
  const t = useStrings();
  const apiClient = useApiClient();
  const { plan } = useUser();
  const job = useJob();
  const format = t(isGeoreferenced ? "geoPdf" : "pdf");

  async function downloadPdf({ signal, onProgress }) {
    const loadTile = (tile) =>
      loadJpegTile(apiClient, {
        sourceId: options.tileSource.id,
        tile,
        signal,
      });
    const file = await exportMapPdf({
      ...options,
      loadTile,
      signal,
      onProgress,
    });
    downloadFile(file);
    return {
      warning:
        options.showsBasemap &&
        file.warnings.find(({ code }) => BASEMAP_WARNING_CODES.includes(code)),
    };
  }

  if (plan !== "pro")
    return (
      <Banner icon={Lock} title={t("locked.title")}>
        {t("locked.message")}
      </Banner>
    );
  if (job.isRunning) {
    return (
      <>
        <ProgressBar label={t("preparing", { format })} value={job.progress} />
        <Button variant="secondary" size="large" onClick={job.cancelJob}>
          {t("cancel")}
        </Button>
      </>
    );
  }

  const warning = job.result?.warning;
  return (
    <>
      <RequestError title={t("failed")} error={job.error} />
      {warning && (
        <Banner tone="warning" title={t(`exportWarning.${warning.code}.title`)}>
          {t(`exportWarning.${warning.code}.message`)}
        </Banner>
      )}
      <Button
        size="large"
        icon={Download}
        disabled={!options}
        onClick={() => job.runJob(downloadPdf)}
      >
        {t("download", { format })}
      </Button>
    </>
  );
}
