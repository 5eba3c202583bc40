import { View } from "react-native";
import { useTheme } from "./theme.js";

/** A decorative Lucide icon in a token colour. */
export function Icon({
  icon: LucideIcon,
  size = 24,
  color = "colorText",
  strokeWidth = 2,
}) {
  const theme = useTheme();

  return (
    <View aria-hidden>
      <LucideIcon size={size} color={theme[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
