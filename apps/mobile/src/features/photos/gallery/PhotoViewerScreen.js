import { formatDateTime } from "@flankline/core/units";
import { Redirect, useLocalSearchParams } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useServices } from "../../../runtime/index.js";
import {
  Screen,
  Text,
  ThemeProvider,
  ZoomableImage,
} from "../../../ui/index.js";
import { useMapPhotos } from "../../map-data/index.js";
import { usePhotoFile, usePhotoLabel } from "../photo-hooks.js";
import { getPhotoPath } from "../storage/create-photo-files.js";

/** For a photo whose sender recorded no size. */
const DEFAULT_SIZE = { widthPx: 2048, heightPx: 1536 };

/** The photo `photoId` of the current map, on a full dark screen with zoom. */
export function PhotoViewerScreen() {
  const { photoId } = useLocalSearchParams();
  const photo = useMapPhotos().find(({ id }) => id === photoId);
  const file = usePhotoFile(photoId);

  return photo && file ? (
    <PhotoViewer photo={photo} file={file} />
  ) : (
    <Redirect href="/photos" />
  );
}

function PhotoViewer({ photo, file }) {
  const { clock } = useServices();
  const label = usePhotoLabel(photo);
  const size =
    photo.width && photo.height
      ? { widthPx: photo.width, heightPx: photo.height }
      : DEFAULT_SIZE;

  return (
    <ThemeProvider themeName="dark">
      <StatusBar style="light" />
      <Screen
        title={formatDateTime(photo.takenAt, clock.now())}
        closeIcon
        fullWidth
        scroll={false}
        footer={
          Boolean(photo.note) && <Text numberOfLines={3}>{photo.note}</Text>
        }
      >
        <ZoomableImage
          image={{ path: getPhotoPath(file, "display"), ...size }}
          label={photo.note || label}
        />
      </Screen>
    </ThemeProvider>
  );
}
