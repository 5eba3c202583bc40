import { EXPORT_FORMATS } from "@flankline/core/format-catalog";
import { getItemTitle } from "@flankline/core/symbols";
import { Download } from "lucide-react";
import { useState } from "react";
import { useNavigate } from "react-router";
import { useJob } from "../../runtime/index.js";
import {
  Banner,
  Button,
  Dialog,
  DialogActions,
  EmptyState,
  ProgressBar,
} from "../../ui/index.js";
import { useCurrentMap, useMapItems, useMapPhotos } from "../map-data/index.js";
import { usePreferences } from "../preferences/index.js";
import { RequestError, useApiClient, useUser } from "../session/index.js";
import { FormatList } from "./FormatList.jsx";
import { useStrings } from "./strings.js";

function useExportContent(item) {
  const map = useCurrentMap();
  const items = useMapItems();
  const photos = useMapPhotos();
  const context = {
    apiClient: useApiClient(),
    mapId: map.id,
    gridSystem: usePreferences().gridSystem,
  };

  if (!item) return { ...context, title: map.name, items, photos };
  return {
    ...context,
    title: getItemTitle(item),
    items: [item],
    photos: photos.filter(({ itemId }) => itemId === item.id),
  };
}

/** Exports the open map, or only `item`. A PDF is set up on the Print page. */
export function ExportDialog({ item, onClose }) {
  const t = useStrings();
  const navigate = useNavigate();
  const { plan } = useUser();
  const content = useExportContent(item);
  const job = useJob();
  const [chosenFormat, setChosenFormat] = useState(null);

  const formats = EXPORT_FORMATS.filter(
    (candidate) => content[candidate.content].length > 0,
  );
  const format = formats.includes(chosenFormat) ? chosenFormat : formats[0];
  if (!format) {
    return (
      <Dialog title={t("title")} onClose={onClose}>
        <EmptyState icon={Download} title={t("empty.title")} titleElement="h3">
          {t("empty.message")}
        </EmptyState>
      </Dialog>
    );
  }

  const isLocked = format.isPro && plan !== "pro";
  const names = { format: t(`format.${format.id}.name`) };
  const counts = [
    t("count.item", { count: content.items.length }),
    t("count.photo", { count: content.photos.length }),
  ];

  async function exportFormat(jobOptions) {
    // The writers and their libraries are loaded only when one is needed.
    const { runExport } = await import("./run-export.js");
    const result = await runExport(
      { ...content, formatId: format.id },
      jobOptions,
    );
    if (result.warnings.length === 0) onClose();
    return result;
  }

  function handleSubmit() {
    if (isLocked) return;
    if (format.id === "pdf")
      navigate({
        pathname: `/maps/${content.mapId}/print`,
        search: item ? `item=${item.id}` : "",
      });
    else job.runJob(exportFormat);
  }

  const footer = job.isRunning ? (
    <Button variant="secondary" onClick={job.cancelJob}>
      {t("cancel")}
    </Button>
  ) : (
    <DialogActions
      cancelLabel={t("close")}
      disabled={isLocked}
      onCancel={onClose}
    >
      {isLocked ? t("getPro") : t([`action.${format.id}`, "download"], names)}
    </DialogActions>
  );

  return (
    <Dialog
      title={t("title")}
      subtitle={[content.title, ...counts].join(" · ")}
      footer={footer}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {job.isRunning && (
        <ProgressBar label={t("preparing", names)} value={job.progress} />
      )}
      <RequestError title={t("failed")} error={job.error} />
      {job.result?.warnings.map(({ code, count }) => (
        <Banner
          key={code}
          tone="warning"
          title={t(`exportWarning.${code}.title`, { count })}
        >
          {t(`exportWarning.${code}.message`)}
        </Banner>
      ))}
      <FormatList
        formats={formats}
        selectedFormat={format}
        disabled={job.isRunning}
        onSelect={setChosenFormat}
      />
    </Dialog>
  );
}
