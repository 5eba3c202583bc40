import {
  describeImportError,
  describeImportNotices,
} from "@flankline/core/format-catalog";
import { Check, CircleCheck, TriangleAlert, X } from "lucide-react";
import {
  Banner,
  Button,
  Card,
  IconButton,
  ListRow,
  ProgressBar,
  Sidebar,
  Stack,
} from "../../ui/index.js";
import { useCurrentMap, useMapItems } from "../map-data/index.js";
import { DropZone } from "./DropZone.jsx";
import styles from "./Import.module.css";
import { SaveResult } from "./SaveResult.jsx";
import { LayerSettings } from "./LayerSettings.jsx";
import { useStrings } from "./strings.js";

function listNotices({ result, error }, t) {
  if (error) return [describeImportError(error, t)];
  if (!result) return [];

  const notices = describeImportNotices(result, t);
  return result.items.length > 0
    ? notices
    : [describeImportError({ code: "no_items" }, t), ...notices];
}

/** @param {{ state: ReturnType<import("./use-import.js").useImport> }} props */
export function ImportSidebar({ state }) {
  const t = useStrings();
  const map = useCurrentMap();
  const { file, reading, layers, saving, saveResult } = state;

  return (
    <Sidebar
      title={t("title")}
      subtitle={t("subtitle", { mapName: map.name })}
      footer={<ImportFooter state={state} />}
    >
      <DropZone disabled={saving !== null} onFile={state.chooseFile} />
      {saveResult && (
        <SaveResult saveResult={saveResult} onUndone={state.clearSaveResult} />
      )}
      <Stack as="fieldset" disabled={saving !== null}>
        {(reading.result || reading.error) && (
          <FileCard
            file={file}
            result={reading.result}
            onRemove={() => state.chooseFile(null)}
          />
        )}
        {layers.length > 0 && (
          <LayerSettings
            layers={layers}
            skippedFeatures={reading.result.skippedFeatures}
            getChoices={state.getChoices}
            onChange={state.changeChoices}
          />
        )}
        {listNotices(reading, t).map(({ title, message }) => (
          <Banner key={title} tone="warning" title={title}>
            {message}
          </Banner>
        ))}
      </Stack>
    </Sidebar>
  );
}

function FileCard({ file, result, onRemove }) {
  const t = useStrings();
  return (
    <Card>
      <ListRow
        leading={
          result ? (
            <CircleCheck className={styles.success} />
          ) : (
            <TriangleAlert className={styles.warning} />
          )
        }
        title={file.name}
        subtitle={
          result && `${t(`format.${result.format}.name`)} · ${result.crsName}`
        }
        trailing={
          <IconButton icon={X} label={t("removeFile")} onClick={onRemove} />
        }
        className={styles.file}
      />
    </Card>
  );
}

function CancellableProgress({ label, value, onCancel }) {
  const t = useStrings();
  return (
    <>
      <ProgressBar label={label} value={value} />
      <Button variant="secondary" size="large" onClick={onCancel}>
        {t("cancel")}
      </Button>
    </>
  );
}

function ImportFooter({
  state: {
    file,
    reading,
    layers,
    items,
    saving,
    saveResult,
    chooseFile,
    startSaving,
  },
}) {
  const t = useStrings();
  const limit = useCurrentMap().limits.itemsPerMap;
  const remainingCount = Math.max(0, limit - useMapItems().length);
  const isOverLimit = items.length > remainingCount;

  if (saving)
    return (
      <CancellableProgress
        label={t("saving")}
        value={saving.progress}
        onCancel={saving.cancel}
      />
    );
  if ("progress" in reading) {
    return (
      <CancellableProgress
        label={t("reading", { fileName: file.name })}
        value={reading.progress}
        onCancel={() => chooseFile(null)}
      />
    );
  }
  if (layers.length === 0 || saveResult?.status === "interrupted") return null;

  return (
    <>
      {isOverLimit && (
        <Banner tone="warning" title={t("limit.title")}>
          {t("limit.message", { remainingCount, limit })}
        </Banner>
      )}
      <Button
        size="large"
        icon={Check}
        disabled={isOverLimit || items.length === 0}
        onClick={startSaving}
      >
        {t("confirm", { count: items.length })}
      </Button>
    </>
  );
}
