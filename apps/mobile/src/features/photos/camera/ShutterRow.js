import { radii } from "@flankline/core/design";
import { useRouter } from "expo-router";
import Images from "lucide-react-native/icons/images";
import { View } from "react-native";
import {
  createThemedStyles,
  Spinner,
  ToolButton,
  Touchable,
} from "../../../ui/index.js";
import { usePhotoImport } from "../import/use-photo-import.js";
import { useSortedPhotos } from "../photo-hooks.js";
import { PhotoImage } from "../PhotoImage.js";
import { useStrings } from "../strings.js";

/** The shutter, between Import and the latest photo. */
export function ShutterRow({ itemId, isReady, isCapturing, onShutterPress }) {
  const styles = useStyles();
  const t = useStrings();
  const router = useRouter();
  const { pickPhotos } = usePhotoImport(itemId);
  const [latestPhoto] = useSortedPhotos();

  return (
    <View style={styles.row}>
      <ToolButton
        icon={Images}
        label={t("import")}
        style={styles.side}
        onPress={pickPhotos}
      />
      <Touchable
        aria-label={t("camera.shutter")}
        aria-busy={isCapturing}
        haptic="impact"
        disabled={!isReady || isCapturing}
        style={[styles.shutter, !isReady && styles.disabled]}
        onPress={onShutterPress}
      >
        <View style={styles.shutterFace}>
          {isCapturing && <Spinner color="colorOnAccent" />}
        </View>
      </Touchable>
      <View style={styles.side}>
        {latestPhoto && (
          <Touchable
            aria-label={t("camera.gallery")}
            style={styles.latestPhoto}
            onPress={() => router.dismissTo("/photos")}
          >
            <PhotoImage photo={latestPhoto} style={styles.latestPhoto} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: "row", alignItems: "center" },
  side: { flex: 1, alignItems: "center", paddingHorizontal: 0, borderWidth: 0 },
  shutter: {
    width: 80,
    height: 80,
    padding: 4,
    borderWidth: 4,
    borderRadius: radii.full,
    borderColor: theme.colorText,
  },
  shutterFace: {
    flex: 1,
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: theme.colorAccent,
  },
  disabled: { opacity: 0.4 },
  latestPhoto: { width: 52, height: 52, borderRadius: radii.md },
}));
