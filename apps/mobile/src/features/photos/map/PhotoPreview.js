import { radii, spacing } from "@flankline/core/design";
import { useRouter } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Badge, IconButton, Touchable } from "../../../ui/index.js";
import { PhotoImage } from "../PhotoImage.js";
import { useStrings } from "../strings.js";
import { UploadBadge } from "../transfers/UploadRow.js";
import { usePhotoImage } from "../use-photo-image.js";

const WINDOW_HEIGHT_FRACTION = 0.22;

/** The image in a photo's sheet. With `onStep`, it has buttons that step through the photo's siblings. */
export function PhotoPreview({ photo, onStep }) {
  const t = useStrings();
  const router = useRouter();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const { status, retryDownload } = usePhotoImage(photo);

  const pressProps =
    status === "ready"
      ? {
          "aria-label": t("detail.enlarge"),
          onPress: () =>
            router.push({ pathname: "/photo", params: { photoId: photo.id } }),
        }
      : { disabled: status !== "failed", onPress: retryDownload };

  return (
    <View style={styles.frame}>
      <Touchable style={styles.image} {...pressProps}>
        <PhotoImage
          photo={photo}
          size="display"
          style={[styles.image, { height }]}
        />
      </Touchable>
      <View style={styles.badges}>
        {photo.isApproximate && (
          <Badge
            tone="warning"
            icon={TriangleAlert}
            label={t("detail.approximate")}
          />
        )}
        <UploadBadge photoId={photo.id} pendingLabel={t("upload.waiting")} />
      </View>
      {onStep && (
        <View style={styles.steps}>
          <IconButton
            round
            variant="floating"
            icon={ChevronLeft}
            label={t("detail.previous")}
            onPress={() => onStep(-1)}
          />
          <IconButton
            round
            variant="floating"
            icon={ChevronRight}
            label={t("detail.next")}
            onPress={() => onStep(1)}
          />
        </View>
      )}
    </View>
  );
}

const OVERLAY_ROW = {
  position: "absolute",
  left: spacing.sm,
  right: spacing.sm,
  flexDirection: "row",
};

const styles = StyleSheet.create({
  frame: { justifyContent: "center" },
  image: { borderRadius: radii.lg },
  badges: {
    ...OVERLAY_ROW,
    bottom: spacing.sm,
    flexWrap: "wrap",
    gap: spacing.xs,
    pointerEvents: "none",
  },
  steps: {
    ...OVERLAY_ROW,
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
});
