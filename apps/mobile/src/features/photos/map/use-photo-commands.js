import { useServices } from "../../../runtime/index.js";
import { useSnackbar } from "../../../ui/index.js";
import { useMapData } from "../../map-data/index.js";
import { describePhotoError } from "../describe-photo-error.js";
import { getPhotoFiles } from "../instances.js";
import { getPhotoPath } from "../storage/create-photo-files.js";
import { useStrings } from "../strings.js";

/** Returns the commands on a photo. Each reports its own result, and a change can be undone. */
export function usePhotoCommands(photo) {
  const t = useStrings();
  const services = useServices();
  const mapData = useMapData();
  const showSnackbar = useSnackbar();
  const showError = (error) =>
    showSnackbar({ message: describePhotoError(error), tone: "warning" });

  function offerUndo(message, undoChange) {
    showSnackbar({
      message,
      action: {
        label: t("undo"),
        onPress: () => undoChange().catch(showError),
      },
    });
  }

  async function deletePhoto() {
    await mapData.deletePhoto(photo.mapId, photo.id);

    // A pending file would otherwise be recovered as a draft at the next launch.
    const photoFiles = getPhotoFiles(services);
    if (photoFiles.getFile(photo.id)?.state === "pending")
      await photoFiles.updateFile(photo.id, "saved");
    offerUndo(t("detail.deleted"), () =>
      mapData.restorePhoto(photo.mapId, photo.id),
    );
  }

  async function movePhoto(position) {
    const { id, mapId, lat, lon, isApproximate } = photo;
    await mapData.updatePhoto(mapId, id, { ...position, isApproximate: false });
    offerUndo(t("placement.moved"), () =>
      mapData.updatePhoto(mapId, id, { lat, lon, isApproximate }),
    );
  }

  function sharePhoto() {
    const uri = services.fileSystem.getUri(
      getPhotoPath({ photoId: photo.id }, "display"),
    );
    return services.sharing.shareFile(uri, { mimeType: "image/jpeg" });
  }

  return {
    deletePhoto: () => deletePhoto().catch(showError),
    movePhoto: (position) => movePhoto(position).catch(showError),
    sharePhoto: () => sharePhoto().catch(showError),
  };
}
