import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useInstance, useInstanceState } from "../../../runtime/index.js";
import { IconTile, ListRow } from "../../../ui/index.js";
import { getUploadQueue } from "../instances.js";
import { useStrings } from "../strings.js";
import { UploadRow } from "./UploadRow.js";

const MAX_ROW_COUNT = 10;

/** Returns the props with which the Sync screen lists and retries waiting photos. */
export function usePhotoUploads() {
  const t = useStrings();
  const { retryUploads } = useInstance(getUploadQueue);
  const queuedPhotos = useInstanceState(
    getUploadQueue,
    (state) => state.photos,
  );
  // Until its metadata has synced, a photo is already listed as a pending edit.
  const photos = queuedPhotos.filter(({ isSynced }) => isSynced);

  const uploadRows = photos
    .slice(0, MAX_ROW_COUNT)
    .map((photo) => <UploadRow key={photo.id} photo={photo} />);
  if (photos.length > MAX_ROW_COUNT) {
    const title = t("upload.more", { count: photos.length - MAX_ROW_COUNT });
    uploadRows.push(
      <ListRow
        key="more"
        leading={<IconTile icon={Ellipsis} />}
        title={title}
      />,
    );
  }
  return { uploadRows, uploadCount: photos.length, onRetry: retryUploads };
}
