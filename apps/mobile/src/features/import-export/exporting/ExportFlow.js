import { spacing } from "@flankline/core/design";
import { useRouter } from "expo-router";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Banner, Button, ListRow, Screen } from "../../../ui/index.js";
import { usePlan } from "../../session/index.js";
import { useStrings } from "../strings.js";
import { ExportProgress, ExportResult } from "./ExportStatus.js";
import { FormatList } from "./FormatList.js";
import { PageSetup } from "./PageSetup.js";
import { useExport } from "./use-export.js";

const SUBSCRIPTION_REASONS = {
  pdf: "pdf_export",
  photoReport: "pdf_export",
  kmz: "kmz_export",
  mbtiles: "mbtiles_export",
};
const PREVIEW_HEIGHT_FRACTIONS = { status: 0.34, pageSetup: 0.22 };

/**
 * Leads from the choice of a format, through its progress, to the share sheet.
 *
 * @param {object} props
 * @param {Omit<import("./write-export.js").ExportRequest, "formatId">} props.content
 * @param {(props: { height: number, omitsBasemap?: boolean }) => import("react").ReactNode} props.renderPreview
 */
export function ExportFlow({
  content,
  formats,
  summary,
  thumbnail,
  renderPreview,
}) {
  const t = useStrings();
  const router = useRouter();
  const { isPro } = usePlan();
  const windowHeight = useWindowDimensions().height;
  const job = useExport();
  const [formatId, setFormatId] = useState(null);
  const [isSettingUpPage, setIsSettingUpPage] = useState(false);

  const format = formats.find(({ id }) => id === formatId) ?? formats[0];
  const formatName = t(`format.${format.id}.name`);

  function runIfUnlocked({ id, isPro: needsPro }, action) {
    if (needsPro && !isPro)
      router.push({
        pathname: "/subscription",
        params: { reason: SUBSCRIPTION_REASONS[id] },
      });
    else action();
  }

  function startExport(pageSetup) {
    setIsSettingUpPage(false);
    job.startExport({ ...content, formatId: format.id, pageSetup });
  }

  const selectFormat = (selectedFormat) =>
    runIfUnlocked(selectedFormat, () => setFormatId(selectedFormat.id));
  const confirmFormat = () =>
    runIfUnlocked(format, () =>
      format.id === "pdf" ? setIsSettingUpPage(true) : startExport(),
    );

  if (job.status === "running" || job.status === "done") {
    const Status = job.status === "running" ? ExportProgress : ExportResult;
    const preview = renderPreview({
      height: windowHeight * PREVIEW_HEIGHT_FRACTIONS.status,
      omitsBasemap: job.result?.warnings.some(
        ({ code }) => code === "no_basemap",
      ),
    });
    return (
      <Status
        title={content.title}
        summary={summary}
        formatName={formatName}
        preview={preview}
        job={job}
      />
    );
  }
  if (isSettingUpPage) {
    const preview = renderPreview({
      height: windowHeight * PREVIEW_HEIGHT_FRACTIONS.pageSetup,
    });
    return (
      <PageSetup
        items={content.items}
        gridSystem={content.gridSystem}
        preview={preview}
        onConfirm={startExport}
        onBack={() => setIsSettingUpPage(false)}
      />
    );
  }

  const footer = (
    <>
      {job.error && (
        <Banner
          title={t("export.failedTitle")}
          message={t([
            `export.failed.${job.error.code}`,
            "export.failed.unknown",
          ])}
        />
      )}
      <Button
        icon={Share}
        label={t("export.confirm", { format: formatName })}
        onPress={confirmFormat}
      />
    </>
  );
  return (
    <Screen closeIcon title={t("export.title")} footer={footer}>
      <ListRow
        leading={thumbnail}
        title={content.title}
        subtitle={summary}
        style={styles.subject}
      />
      <FormatList
        formats={formats}
        selectedFormat={format}
        onSelect={selectFormat}
      />
    </Screen>
  );
}

// The row's own padding would add to the screen's gap.
const styles = StyleSheet.create({ subject: { marginVertical: -spacing.sm } });
