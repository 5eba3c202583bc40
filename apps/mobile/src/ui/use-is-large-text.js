import { useWindowDimensions } from "react-native";

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** Tests whether the system text is so large that a row's words need its whole width. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
}
