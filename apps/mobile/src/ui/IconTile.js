import { radii } from "@flankline/core/design";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon.js";
import { useTheme } from "./theme.js";

/** An icon, or any children, on a muted square. */
export function IconTile({
  icon,
  size = 40,
  color,
  fill = "colorSurfaceMuted",
  round,
  children,
}) {
  const theme = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: round ? radii.full : radii.md,
  };

  return (
    <View style={[styles.tile, shape, { backgroundColor: theme[fill] }]}>
      {icon ? (
        <Icon icon={icon} size={Math.round(size * 0.54)} color={color} />
      ) : (
        children
      )}
    </View>
  );
}

/** An icon on a dark disc, for a person or vehicle. It has the colours of a live crew's marker. */
export function Avatar({ icon, size }) {
  return (
    <IconTile
      icon={icon}
      size={size}
      round
      fill="colorReadout"
      color="colorAccent"
    />
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
