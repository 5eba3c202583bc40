import { useLocalSearchParams } from "expo-router";
import FileUp from "lucide-react-native/icons/file-up";
import MapPin from "lucide-react-native/icons/map-pin";
import Pentagon from "lucide-react-native/icons/pentagon";
import Route from "lucide-react-native/icons/route";
import Spline from "lucide-react-native/icons/spline";
import { useEffect, useEffectEvent, useState } from "react";
import { useServices } from "../../../runtime/index.js";
import { Button, EmptyState, Screen, useAction } from "../../../ui/index.js";
import { useStrings } from "../strings.js";
import { useJob } from "../use-job.js";
import { ImportFailure } from "./ImportFailure.js";
import { ImportNotices } from "./ImportNotices.js";
import { ImportProgress } from "./ImportProgress.js";
import { ImportReview } from "./ImportReview.js";
import { pickGisFile, usePickedGisFile } from "./pick-gis-file.js";
import { readGisFile } from "./read-gis-file.js";

/** Imports a GIS file from the picker, or the one at the `path` parameter that another app handed over. */
export function ImportScreen() {
  const { path, name = "" } = useLocalSearchParams();
  const pickedFile = usePickedGisFile();
  // A second file that is opened while this screen shows changes only the parameters.
  return (
    <ImportFlow
      key={path}
      initialFile={path ? { source: path, name } : pickedFile}
    />
  );
}

function ImportFlow({ initialFile }) {
  const t = useStrings();
  const services = useServices();
  const [file, setFile] = useState(initialFile);
  const reading = useJob();

  const picking = useAction(async () => {
    const pickedFile = await pickGisFile(services.documentPicker);
    if (pickedFile) setFile(pickedFile);
  });

  const startReading = useEffectEvent(() =>
    reading.runJob((jobOptions) => readGisFile(services, file, jobOptions)),
  );
  useEffect(() => {
    if (file) startReading();
  }, [file]);

  const { status, progress, result } = reading;
  const error = picking.error ?? reading.error;
  if (status === "running")
    return (
      <ImportProgress
        step="read"
        fileName={file.name}
        progress={progress}
        onCancel={reading.cancelJob}
      />
    );
  if (error)
    return (
      <ImportFailure
        file={file}
        error={error}
        onChooseFile={picking.runAction}
      />
    );
  if (result?.items.length > 0)
    return <ImportReview file={file} result={result} />;
  if (result) {
    return (
      <ImportFailure
        file={file}
        error={{ code: "no_items" }}
        onChooseFile={picking.runAction}
      >
        <ImportNotices result={result} />
      </ImportFailure>
    );
  }

  return (
    <Screen
      surface
      closeIcon
      title={t("import.title")}
      footer={
        <Button
          icon={FileUp}
          label={t("import.choose")}
          busy={picking.isRunning}
          onPress={picking.runAction}
        />
      }
    >
      <EmptyState
        icon={FileUp}
        satelliteIcons={[MapPin, Spline, Pentagon, Route]}
        title={t("import.emptyTitle")}
        message={t("import.emptyMessage")}
      />
    </Screen>
  );
}
