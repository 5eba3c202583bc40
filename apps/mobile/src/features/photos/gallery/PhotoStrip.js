import { spacing } from "@flankline/core/design";
import { FlatList, StyleSheet } from "react-native";
import { usePanels } from "../../map/index.js";
import { useSortedPhotos } from "../photo-hooks.js";
import { PhotoThumbnail } from "./PhotoThumbnail.js";

/** The photos of an item in one row, or nothing if it has none. */
export function PhotoStrip({ itemId }) {
  const { openPanel } = usePanels();
  const photos = useSortedPhotos().filter((photo) => photo.itemId === itemId);
  if (photos.length === 0) return null;

  const openPhoto = (photoId) =>
    openPanel("photo", {
      photoId,
      siblingIds: photos.map(({ id }) => id),
      returnItemId: itemId,
    });

  return (
    <FlatList
      horizontal
      data={photos}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
      renderItem={({ item: photo }) => (
        <PhotoThumbnail
          photo={photo}
          style={styles.thumbnail}
          onPress={() => openPhoto(photo.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  thumbnail: { width: 106, height: 84 },
});
