import { spacing } from "@flankline/core/design";
import { splitQuantity } from "@flankline/core/units";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Redo2 from "lucide-react-native/icons/redo-2";
import Undo2 from "lucide-react-native/icons/undo-2";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "../../ui/index.js";
import { useFormatters } from "../preferences/index.js";
import { useStrings } from "./strings.js";

// A phone's compass is no more exact than this.
const STRAIGHT_AHEAD_TOLERANCE_DEG = 4;
const TURN_ICONS = { ahead: ArrowUp, left: Undo2, right: Redo2 };

function getTurnDirection(turnDeg) {
  if (Math.abs(turnDeg) <= STRAIGHT_AHEAD_TOLERANCE_DEG) return "ahead";
  return turnDeg > 0 ? "right" : "left";
}

/** The distance, and the bearing error in words when `turnDeg` is known. */
export function CompassHeadline({ distanceM, turnDeg }) {
  const t = useStrings();
  const { formatDistance } = useFormatters();
  const { value, unit } = splitQuantity(formatDistance(distanceM));
  const direction = getTurnDirection(turnDeg);

  return (
    <View accessible style={styles.headline}>
      <Text variant="display" tabular maxFontSizeMultiplier={1.3}>
        {value}
        <Text variant="title">{` ${unit}`}</Text>
      </Text>
      {turnDeg !== null && (
        <View style={styles.turn}>
          <Icon icon={TURN_ICONS[direction]} size={26} strokeWidth={2.5} />
          <Text variant="title" tabular>
            {t(`turn.${direction}`, { degrees: Math.round(Math.abs(turnDeg)) })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  turn: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
