import { Rubik_400Regular } from "@expo-google-fonts/rubik/400Regular";
import { Rubik_500Medium } from "@expo-google-fonts/rubik/500Medium";
import { Rubik_600SemiBold } from "@expo-google-fonts/rubik/600SemiBold";
import { typeScale } from "@flankline/core/design";

/** Font files by family name. Android does not select a loaded font by `fontWeight`. */
export const FONT_ASSETS = {
  Rubik400: Rubik_400Regular,
  Rubik500: Rubik_500Medium,
  Rubik600: Rubik_600SemiBold,
};

/** Returns the font of a type scale variant. It has no line height, which misplaces iOS input text. */
export function getFontStyle(variant, weight = typeScale[variant].weight) {
  return {
    fontFamily: `Rubik${weight}`,
    fontSize: typeScale[variant].fontSize,
  };
}
