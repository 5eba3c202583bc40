import { spacing } from "@flankline/core/design";
import { formatDateTime } from "@flankline/core/units";
import { useRouter } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import Compass from "lucide-react-native/icons/compass";
import Images from "lucide-react-native/icons/images";
import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import { FlatList, StyleSheet, View } from "react-native";
import { useServices } from "../../../runtime/index.js";
import {
  Button,
  ButtonRow,
  EmptyState,
  FontScaleLimit,
  Screen,
  Text,
} from "../../../ui/index.js";
import { usePanels } from "../../map/index.js";
import { useCurrentMap } from "../../map-data/index.js";
import { DraftsBanner } from "../import/DraftsBanner.js";
import { usePhotoImport } from "../import/use-photo-import.js";
import { useSortedPhotos } from "../photo-hooks.js";
import { useStrings } from "../strings.js";
import { PhotoThumbnail } from "./PhotoThumbnail.js";

/** The photos of the current map, newest first. Tapping one shows it on the map. */
export function GalleryScreen() {
  const t = useStrings();
  const map = useCurrentMap();
  const photos = useSortedPhotos();
  const { openPanel } = usePanels();
  const screenProps = {
    title: t("gallery.title"),
    footer: map.canEdit && <AddPhotoButtons />,
  };
  const openPhoto = (photoId) =>
    openPanel("photo", { photoId, siblingIds: photos.map(({ id }) => id) });

  if (photos.length === 0) {
    return (
      <Screen {...screenProps}>
        <DraftsBanner />
        <EmptyState
          icon={Camera}
          satelliteIcons={[MapPin, Compass, Pencil, Images]}
          title={t("gallery.emptyTitle")}
          message={t("gallery.emptyMessage")}
        />
      </Screen>
    );
  }

  return (
    <Screen {...screenProps} scroll={false}>
      <FlatList
        data={photos}
        numColumns={2}
        windowSize={5}
        contentContainerStyle={styles.grid}
        ListHeaderComponent={
          <View style={styles.header}>
            <DraftsBanner />
            <Text variant="label" weight={500} color="colorTextSecondary">
              {t("gallery.summary", { count: photos.length, name: map.name })}
            </Text>
          </View>
        }
        renderItem={({ item: photo }) => (
          <GalleryCell photo={photo} onPress={() => openPhoto(photo.id)} />
        )}
      />
    </Screen>
  );
}

function GalleryCell({ photo, onPress }) {
  const t = useStrings();
  const { clock } = useServices();
  const caption = [formatDateTime(photo.takenAt, clock.now()), photo.authorName]
    .filter(Boolean)
    .join(" · ");

  return (
    <View style={styles.cell}>
      <FontScaleLimit>
        <PhotoThumbnail
          photo={photo}
          style={styles.thumbnail}
          onPress={onPress}
        />
        <Text variant="control" numberOfLines={2}>
          {photo.note || t("photo")}
        </Text>
        <Text variant="label" color="colorTextSecondary">
          {caption}
        </Text>
      </FontScaleLimit>
    </View>
  );
}

function AddPhotoButtons() {
  const t = useStrings();
  const router = useRouter();
  const { pickPhotos } = usePhotoImport();

  return (
    <ButtonRow>
      <Button
        grow
        variant="outline"
        icon={Images}
        label={t("import")}
        onPress={pickPhotos}
      />
      <Button
        grow
        icon={Camera}
        label={t("camera.shutter")}
        onPress={() => router.push("/camera")}
      />
    </ButtonRow>
  );
}

const CELL_PADDING_PT = spacing.md / 2;

const styles = StyleSheet.create({
  grid: {
    paddingHorizontal: spacing.lg - CELL_PADDING_PT,
    paddingBottom: spacing.md,
  },
  header: { gap: spacing.md, padding: CELL_PADDING_PT },
  cell: { width: "50%", padding: CELL_PADDING_PT, paddingBottom: spacing.md },
  thumbnail: { aspectRatio: 4 / 3, marginBottom: spacing.sm },
});
