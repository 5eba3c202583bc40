import { Pressable, StyleSheet, View } from "react-native";
import { useServices } from "../runtime/index.js";
import { useTheme } from "./theme.js";

/**
 * A press target that shows an overlay while pressed.
 *
 * @param {object} props Pressable's props, and:
 * @param {"selection" | "impact" | "success" | "warning"} [props.haptic]
 * @param {string} [props.overlayColor] A token name.
 */
export function Touchable({
  haptic,
  overlayColor = "colorText",
  onPress,
  style,
  children,
  ...props
}) {
  const theme = useTheme();
  const { haptics } = useServices();
  const overlayStyle = {
    backgroundColor: theme[overlayColor],
    borderRadius: StyleSheet.flatten(style)?.borderRadius,
  };

  function handlePress() {
    if (haptic) haptics.playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable role="button" onPress={handlePress} style={style} {...props}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && (
            <View
              style={[StyleSheet.absoluteFill, styles.overlay, overlayStyle]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  overlay: { opacity: 0.12, pointerEvents: "none" },
});
