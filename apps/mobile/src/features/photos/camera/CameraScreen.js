import { useIsFocused, useLocalSearchParams, useRouter } from "expo-router";
import { StatusBar } from "expo-status-bar";
import CameraOff from "lucide-react-native/icons/camera-off";
import Lock from "lucide-react-native/icons/lock";
import {
  Button,
  EmptyState,
  OpenSettingsButton,
  PermissionDenied,
  Screen,
  ThemeProvider,
} from "../../../ui/index.js";
import { useCameraAccess } from "../../camera-access/index.js";
import { usePhotoImport } from "../import/use-photo-import.js";
import { usePhotoTarget } from "../photo-hooks.js";
import { useStrings } from "../strings.js";
import { CaptureView } from "./CaptureView.js";

/** Takes photos for the current map, or for its item `itemId`. It is always dark. */
export function CameraScreen() {
  const { itemId } = useLocalSearchParams();
  const target = usePhotoTarget(itemId);
  const isFocused = useIsFocused();

  return (
    <ThemeProvider themeName="dark">
      {isFocused && <StatusBar style="light" />}
      {target.map.canEdit ? (
        <CameraWithAccess target={target} />
      ) : (
        <ReadOnlyMap map={target.map} />
      )}
    </ThemeProvider>
  );
}

function CameraWithAccess({ target }) {
  const t = useStrings();
  const access = useCameraAccess();

  if (access === "asking")
    return <Screen title={t("camera.title")} closeIcon />;
  return access === "granted" ? (
    <CaptureView target={target} />
  ) : (
    <CameraDenied itemId={target.itemId} />
  );
}

function CameraDenied({ itemId }) {
  const t = useStrings();
  const { pickPhotos } = usePhotoImport(itemId);
  const footer = (
    <>
      <OpenSettingsButton />
      <Button
        variant="text"
        label={t("camera.denied.import")}
        onPress={pickPhotos}
      />
    </>
  );

  return (
    <Screen title={t("camera.title")} closeIcon footer={footer}>
      <PermissionDenied
        icon={CameraOff}
        title={t("camera.denied.title")}
        message={t("camera.denied.message")}
        steps={t("camera.denied.steps", { returnObjects: true })}
      />
    </Screen>
  );
}

function ReadOnlyMap({ map }) {
  const t = useStrings();
  const router = useRouter();
  const footer = (
    <Button
      label={t("readOnly.switchMap")}
      onPress={() => router.push("/maps")}
    />
  );

  return (
    <Screen title={t("camera.title")} closeIcon footer={footer}>
      <EmptyState
        warning
        icon={Lock}
        title={t("readOnly.title")}
        message={t("readOnly.message", { name: map.name })}
      />
    </Screen>
  );
}
