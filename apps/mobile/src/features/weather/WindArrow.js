import { getDownwindDeg, isCalm } from "@flankline/core/layers";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import CircleDot from "lucide-react-native/icons/circle-dot";
import { View } from "react-native";
import { Avatar } from "../../ui/index.js";

/** Points downwind. It is always seen beside the map, so it turns with the map's `headingDeg`. */
export function WindArrow({ step, headingDeg, size }) {
  const rotate = `${getDownwindDeg(step) - headingDeg}deg`;

  return (
    <View style={{ transform: [{ rotate }] }}>
      <Avatar icon={isCalm(step) ? CircleDot : ArrowUp} size={size} />
    </View>
  );
}
