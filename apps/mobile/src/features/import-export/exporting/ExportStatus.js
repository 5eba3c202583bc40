import { formatByteSize } from "@flankline/core/units";
import FileCheck from "lucide-react-native/icons/file-check";
import Share from "lucide-react-native/icons/share";
import {
  Banner,
  Button,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  useBackHandler,
  useGoBack,
} from "../../../ui/index.js";
import { JobProgress } from "../JobProgress.js";
import { useStrings } from "../strings.js";

/** An export that is being written. */
export function ExportProgress({ title, summary, formatName, preview, job }) {
  const t = useStrings();
  useBackHandler(job.cancelJob);
  const steps = [
    { label: t("export.steps.gather"), detail: summary },
    { label: t("export.steps.write", { format: formatName }) },
    { label: t("export.steps.share") },
  ];

  return (
    <Screen
      surface
      title={t("export.progressTitle")}
      onBack={job.cancelJob}
      footer={
        <Button
          variant="secondary"
          label={t("export.cancel")}
          onPress={job.cancelJob}
        />
      }
    >
      {preview}
      <JobProgress
        title={title}
        hint={t("export.progressHint")}
        progress={job.progress}
        steps={steps}
        activeStepIndex={1}
      />
    </Screen>
  );
}

/** A finished export, with anything that the user should know before sending it. */
export function ExportResult({ formatName, preview, job }) {
  const t = useStrings();
  const goBack = useGoBack();
  useBackHandler(job.cancelJob);
  const { fileName, sizeBytes, warnings } = job.result;

  const footer = (
    <>
      <Button icon={Share} label={t("export.share")} onPress={job.shareFile} />
      <Button variant="text" label={t("export.done")} onPress={goBack} />
    </>
  );

  return (
    <Screen
      surface
      title={t("export.readyTitle")}
      onBack={job.cancelJob}
      footer={footer}
    >
      {job.shareError && (
        <Banner
          title={t("export.shareFailedTitle")}
          message={t("export.shareFailedMessage")}
        />
      )}
      {warnings.map(({ code, count }) => (
        <Banner
          key={code}
          title={t(`exportWarning.${code}.title`, { count })}
          message={t(`exportWarning.${code}.message`)}
        />
      ))}
      {preview}
      <ListGroup>
        <ListRow
          leading={
            <IconTile
              icon={FileCheck}
              fill="colorSuccessSurface"
              color="colorSuccess"
            />
          }
          title={fileName}
          subtitle={`${formatName} · ${formatByteSize(sizeBytes)}`}
        />
      </ListGroup>
    </Screen>
  );
}
