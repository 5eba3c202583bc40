import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";

/** A status as a small icon and words in a token colour, with optional secondary `detail`. */
export function StatusLine({
  icon,
  text,
  detail,
  color = "colorTextSecondary",
  weight,
  numberOfLines,
}) {
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={16} color={color} />
      <Text
        variant="label"
        color={color}
        weight={weight}
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {text}
        {Boolean(detail) && (
          <Text
            variant="label"
            color="colorTextSecondary"
          >{` · ${detail}`}</Text>
        )}
      </Text>
    </View>
  );
}

/** Sets a string as secondary text, and passes an element through. */
export function Subtitle({ children }) {
  if (!children) return null;
  if (typeof children !== "string") return children;
  return (
    <Text variant="label" color="colorTextSecondary">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 5 },
  text: { flexShrink: 1 },
});
