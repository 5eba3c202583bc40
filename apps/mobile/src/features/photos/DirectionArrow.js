import ArrowUp from "lucide-react-native/icons/arrow-up";
import { View } from "react-native";
import { Icon } from "../../ui/index.js";

/** An arrow turned to `headingDeg`, with north at the top. Other props go to `Icon`. */
export function DirectionArrow({ headingDeg, ...iconProps }) {
  return (
    <View style={{ transform: [{ rotate: `${headingDeg}deg` }] }}>
      <Icon icon={ArrowUp} strokeWidth={2.5} {...iconProps} />
    </View>
  );
}
