import { radii, spacing } from "@flankline/core/design";
import { useRouter } from "expo-router";
import ScanSearch from "lucide-react-native/icons/scan-search";
import {
  Badge,
  createThemedStyles,
  Icon,
  Spinner,
  Text,
  Touchable,
} from "../../../ui/index.js";
import { useMapView } from "../../map/index.js";
import { usePlan } from "../../session/index.js";
import { getProgressRoute } from "../routes.js";
import { convertToPercent } from "../sheet-text.js";
import { useStrings } from "../strings.js";

/** Once the user zooms past the overview's resolution, offers full detail or shows its progress. */
export function DetailNotice({ pdfMap: { id, detail, maxZoom, conversion } }) {
  const t = useStrings();
  const styles = useStyles();
  const router = useRouter();
  const { zoom } = useMapView();
  const { isPro } = usePlan();
  if (detail === "full" || zoom <= maxZoom) return null;

  return (
    <Touchable
      style={styles.notice}
      onPress={() => router.push(getProgressRoute(id))}
    >
      {conversion ? <Spinner /> : <Icon icon={ScanSearch} size={20} />}
      <Text variant="control" tabular style={styles.text}>
        {conversion
          ? t("library.full", {
              percent: convertToPercent(conversion.progress),
            })
          : t("sheet.sharpen")}
      </Text>
      {!isPro && <Badge tone="accent" label={t("pro")} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  notice: {
    ...theme.elevationFloating,
    alignSelf: "flex-start",
    minHeight: 48,
    paddingHorizontal: 14,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: theme.colorSurface,
  },
  text: { flexShrink: 1 },
}));
