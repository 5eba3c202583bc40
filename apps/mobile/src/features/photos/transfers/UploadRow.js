import Clock from "lucide-react-native/icons/clock";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet } from "react-native";
import { useInstanceState } from "../../../runtime/index.js";
import { Badge, ListRow } from "../../../ui/index.js";
import { describePhotoError } from "../describe-photo-error.js";
import { getUploadQueue } from "../instances.js";
import { PhotoImage } from "../PhotoImage.js";
import { useStrings } from "../strings.js";
import { usePhotoLabel } from "../photo-hooks.js";
import { getUploadState } from "./create-upload-queue.js";

const BADGE_PROPS_BY_STATE = {
  pending: { icon: Clock },
  uploading: { icon: CloudUpload, tone: "location" },
  failed: { icon: TriangleAlert, tone: "warning" },
};

/** The state of a photo's upload, or nothing once none is needed. */
export function UploadBadge({ photoId, pendingLabel }) {
  const t = useStrings();
  const uploadState = useInstanceState(getUploadQueue, (state) =>
    getUploadState(state, photoId),
  );
  if (uploadState === "done") return null;

  const label =
    (uploadState === "pending" && pendingLabel) || t(`upload.${uploadState}`);
  return <Badge label={label} {...BADGE_PROPS_BY_STATE[uploadState]} />;
}

/** A photo that waits to be uploaded, with the reason if the server refused it. */
export function UploadRow({ photo }) {
  const t = useStrings();
  const label = usePhotoLabel(photo);
  const refusal = useInstanceState(
    getUploadQueue,
    (state) => state.refusalsById[photo.id],
  );

  return (
    <ListRow
      leading={<PhotoImage photo={photo} style={styles.thumbnail} />}
      title={label}
      subtitle={refusal ? describePhotoError(refusal) : t("upload.kept")}
      trailing={<UploadBadge photoId={photo.id} />}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40 },
});
