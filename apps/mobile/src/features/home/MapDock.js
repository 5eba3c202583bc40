import { radii, spacing } from "@flankline/core/design";
import { useRouter } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import Layers from "lucide-react-native/icons/layers";
import PenLine from "lucide-react-native/icons/pen-line";
import Ruler from "lucide-react-native/icons/ruler";
import ScanLine from "lucide-react-native/icons/scan-line";
import Search from "lucide-react-native/icons/search";
import { View } from "react-native";
import {
  Button,
  createThemedStyles,
  Dock,
  Icon,
  Text,
  ToolButton,
  ToolRow,
  Touchable,
} from "../../ui/index.js";
import { useCurrentMap } from "../map-data/index.js";
import { usePanels } from "../map/index.js";
import { PositionReadout } from "../position/index.js";
import { RecordToolButton } from "../tracks/index.js";
import { useStrings } from "./strings.js";

/** The position, search and the tools. Tools that edit are absent on a read-only map. */
export function MapDock() {
  const styles = useStyles();
  const t = useStrings();
  const router = useRouter();
  const { openPanel } = usePanels();
  const { canEdit } = useCurrentMap();

  return (
    <Dock readout={<PositionReadout />}>
      <View style={styles.searchRow}>
        <Touchable
          onPress={() => openPanel("search")}
          style={styles.searchField}
        >
          <Icon icon={Search} />
          <Text
            color="colorTextSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.25}
            style={styles.searchText}
          >
            {t("dock.search")}
          </Text>
        </Touchable>
        <Button
          variant="secondary"
          icon={ScanLine}
          label={t("dock.scan")}
          style={styles.scanButton}
          onPress={() => router.push("/scanner")}
        />
      </View>
      <ToolRow>
        <ToolButton
          icon={Layers}
          label={t("dock.layers")}
          onPress={() => openPanel("layers")}
        />
        <ToolButton
          icon={Ruler}
          label={t("dock.measure")}
          onPress={() => openPanel("measure")}
        />
        {canEdit && (
          <ToolButton
            icon={PenLine}
            label={t("dock.draw")}
            onPress={() => openPanel("draw")}
          />
        )}
        <RecordToolButton />
        {canEdit && (
          <ToolButton
            icon={Camera}
            label={t("dock.camera")}
            onPress={() => router.push("/camera")}
          />
        )}
      </ToolRow>
    </Dock>
  );
}

const useStyles = createThemedStyles((theme) => ({
  searchRow: {
    flexDirection: "row",
    gap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  searchField: {
    flex: 1,
    minHeight: 56,
    paddingLeft: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: theme.colorSurfaceMuted,
  },
  searchText: { flex: 1 },
  scanButton: { paddingHorizontal: spacing.md },
}));
