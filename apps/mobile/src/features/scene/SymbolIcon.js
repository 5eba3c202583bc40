import { renderItemIconSvg } from "@flankline/core/scene";
import { getItemColour, adaptColourToTone } from "@flankline/core/symbols";
import Type from "lucide-react-native/icons/type";
import { useMemo } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";
import { useTheme } from "../../ui/index.js";

/** An item's marker, or a sample of its line or area. It reads `type`, `symbolCode`, `status`, `colour` and `rotationDeg`. */
export function SymbolIcon({ item, size = 32, width = size }) {
  const { name: tone, colorText } = useTheme();
  const { type, symbolCode, status, rotationDeg } = item;
  const colour = getItemColour(item);
  const svg = useMemo(
    () =>
      renderItemIconSvg(
        { type, symbolCode, status, colour, rotationDeg },
        { widthPt: width, heightPt: size, tone },
      ),
    [type, symbolCode, status, colour, rotationDeg, width, size, tone],
  );

  return (
    <View aria-hidden>
      {type === "label" ? (
        <Type
          size={size * 0.7}
          color={colour ? adaptColourToTone(colour, tone) : colorText}
        />
      ) : (
        <SvgXml xml={svg} />
      )}
    </View>
  );
}
