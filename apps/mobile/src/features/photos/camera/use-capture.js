import { useRouter } from "expo-router";
import { useServices } from "../../../runtime/index.js";
import { useAction, useSnackbar } from "../../../ui/index.js";
import { getHeadingTracker } from "../../heading/index.js";
import { isLimitError } from "../../map-data/index.js";
import { getPositionTracker } from "../../position/index.js";
import { usePlan } from "../../session/index.js";
import { describePhotoError } from "../describe-photo-error.js";
import { getPhotoDrafts } from "../instances.js";
import { useStrings } from "../strings.js";

const JPEG_QUALITY = 0.9;

/**
 * Returns `capturePhoto({ cameraView, note, onStored })`, which adds a new photo to
 * `target`. A photo with no fix, or one that the map refuses, is kept as a draft.
 */
export function useCapture(target) {
  const t = useStrings();
  const services = useServices();
  const router = useRouter();
  const showSnackbar = useSnackbar();
  const { isPro } = usePlan();

  async function takePhoto({ cameraView, note, onStored }) {
    const photoDrafts = getPhotoDrafts(services);
    // Read before the capture, which can take seconds in a moving vehicle.
    const fix = getPositionTracker(services).getCurrentFix();
    const takenAt = services.clock.now();

    const [headingDeg, { uri }] = await Promise.all([
      getHeadingTracker(services).waitForLensHeadingDeg(),
      cameraView.takePictureAsync({ quality: JPEG_QUALITY }),
    ]);
    const photoId = await photoDrafts.saveCapture({
      uri,
      fix,
      headingDeg,
      takenAt,
      note,
      itemId: target.itemId,
    });
    onStored();
    if (!fix)
      return showSnackbar({
        message: t("camera.keptWithoutPosition"),
        tone: "warning",
      });

    await photoDrafts.addDraftToMap(photoId, target.map.id);
    showSnackbar({ message: t("added", { count: 1, name: target.name }) });
  }

  function handleError(error) {
    if (isLimitError(error) && !isPro)
      return router.push(`/subscription?reason=${error.code}`);

    const hasOwnMessage =
      error.name === "MapDataError" || error.code === "disk_full";
    if (!hasOwnMessage) services.errorReporter.reportError(error);
    services.haptics.playHaptic("warning");
    showSnackbar({
      message: hasOwnMessage
        ? describePhotoError(error)
        : t("errors.captureFailed"),
      tone: "warning",
    });
  }

  const { runAction, isRunning } = useAction((options) =>
    takePhoto(options).catch(handleError),
  );
  return { capturePhoto: runAction, isCapturing: isRunning };
}
