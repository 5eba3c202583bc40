import { radii, spacing } from "@flankline/core/design";
import Keyboard from "lucide-react-native/icons/keyboard";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import { useState } from "react";
import { View } from "react-native";
import { createThemedStyles, Icon, Text, Touchable } from "../../ui/index.js";
import { CoordinateSheet } from "./CoordinateSheet.js";
import { useStrings } from "./strings.js";

/** The buttons over the map that place a vertex at the user's position or at a typed coordinate. */
export function PositionSources({ onOwnPosition, onCoordinate }) {
  const t = useStrings();
  const styles = useStyles();
  const [isTyping, setIsTyping] = useState(false);

  return (
    <View style={styles.row}>
      <SourceButton
        icon={MapPinPlus}
        label={t("myPosition")}
        onPress={onOwnPosition}
      />
      <SourceButton
        icon={Keyboard}
        label={t("typeCoordinate")}
        onPress={() => setIsTyping(true)}
      />
      {isTyping && (
        <CoordinateSheet
          onSelect={onCoordinate}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}

function SourceButton({ icon, label, onPress }) {
  const styles = useStyles();

  return (
    <Touchable style={styles.button} onPress={onPress}>
      <Icon icon={icon} size={22} />
      <Text variant="control">{label}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  button: {
    ...theme.elevationFloating,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: theme.colorSurface,
  },
}));
