import { radii, spacing } from "@flankline/core/design";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import ImageOff from "lucide-react-native/icons/image-off";
import { Image, StyleSheet, View } from "react-native";
import { useServices } from "../../runtime/index.js";
import { createThemedStyles, Icon, Spinner, Subtitle } from "../../ui/index.js";
import { getPhotoPath } from "./storage/create-photo-files.js";
import { useStrings } from "./strings.js";
import { usePhotoImage } from "./use-photo-image.js";

const ICONS_BY_STATUS = {
  awaitingUpload: Clock,
  offline: CloudOff,
  failed: ImageOff,
};

/** A photo cropped to its frame, or the reason why it is missing. `size` is `thumbnail` or `display`. */
export function PhotoImage({ photo, size = "thumbnail", style }) {
  const styles = useStyles();
  const t = useStrings();
  const { fileSystem } = useServices();
  const { status, file } = usePhotoImage(photo);
  const missingIcon = ICONS_BY_STATUS[status];

  return (
    <View style={[styles.frame, style]}>
      {file && (
        <Image
          testID="photo-image"
          source={{ uri: fileSystem.getUri(getPhotoPath(file, size)) }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === "loading" && <Spinner color="colorTextSecondary" />}
      {missingIcon && <Icon icon={missingIcon} color="colorTextSecondary" />}
      {missingIcon && size === "display" && (
        <Subtitle>{t(`image.${status}`)}</Subtitle>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    overflow: "hidden",
    borderRadius: radii.md,
    backgroundColor: theme.colorSurfaceMuted,
  },
}));
