import { radii, spacing } from "@flankline/core/design";
import { formatInteger } from "@flankline/core/units";
import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import { View } from "react-native";
import { createThemedStyles, Icon, Text } from "../../ui/index.js";
import { PLAN_LIMITS } from "../session/index.js";
import { useStrings } from "./strings.js";

const PRO_FEATURES = ["pdfExport", "overlayExport", "conversion"];
const ALLOWANCES = ["maps", "activeSharedMaps", "itemsPerMap", "photosPerItem"];
// The plan columns have a fixed width.
const MAX_CELL_FONT_SCALE = 1.3;

/** Compares the two plans. */
export function PlanTable() {
  const styles = useStyles();
  const t = useStrings();
  const rows = [
    ...PRO_FEATURES.map((id) => ({ id, free: false, pro: true })),
    ...ALLOWANCES.map((id) => ({
      id,
      free: formatInteger(PLAN_LIMITS.free[id]),
      pro: formatInteger(PLAN_LIMITS.pro[id]),
    })),
    {
      id: "trackHistory",
      free: t("days", { days: PLAN_LIMITS.free.trackHistoryDays }),
      pro: t("all"),
    },
    { id: "noAds", free: false, pro: true },
  ];

  function describeRow({ id, free, pro }) {
    const freeText = free || t("notIncluded");
    const proText = pro === true ? t("included") : pro;
    return `${t(`benefits.${id}`)}. ${t("free")}: ${freeText}. ${t("pro")}: ${proText}.`;
  }

  return (
    <View>
      <View style={styles.proColumn} />
      <View style={styles.heading}>
        <View style={styles.cell}>
          <Text
            variant="control"
            color="colorTextSecondary"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          >
            {t("free")}
          </Text>
        </View>
        <View style={[styles.cell, styles.proHeading]}>
          <Text
            variant="control"
            color="colorOnAccent"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          >
            {t("pro")}
          </Text>
        </View>
      </View>
      {rows.map((row) => (
        <View
          key={row.id}
          accessible
          aria-label={describeRow(row)}
          style={styles.row}
        >
          <Text variant="control" weight={400} style={styles.benefit}>
            {t(`benefits.${row.id}`)}
          </Text>
          <PlanCell value={row.free} color="colorTextSecondary" weight={400} />
          <PlanCell value={row.pro} />
        </View>
      ))}
    </View>
  );
}

function PlanCell({ value, color, weight }) {
  const styles = useStyles();
  const icon = value ? Check : Minus;

  return (
    <View style={styles.cell}>
      {typeof value === "boolean" ? (
        <Icon icon={icon} size={20} color={color} />
      ) : (
        <Text
          variant="control"
          color={color}
          weight={weight}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {value}
        </Text>
      )}
    </View>
  );
}

const COLUMN_WIDTH_PT = 76;

const useStyles = createThemedStyles((theme) => ({
  proColumn: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: COLUMN_WIDTH_PT,
    borderRadius: radii.md,
    backgroundColor: theme.colorSelected,
  },
  heading: { minHeight: 38, flexDirection: "row", justifyContent: "flex-end" },
  proHeading: {
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
    backgroundColor: theme.colorAccent,
  },
  row: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    borderTopWidth: 1,
    borderTopColor: theme.colorBorder,
  },
  benefit: { flex: 1, paddingVertical: spacing.xs },
  cell: {
    width: COLUMN_WIDTH_PT,
    alignItems: "center",
    justifyContent: "center",
  },
}));
