import { Image } from "react-native";
import { MARKER_IMAGES } from "./generated/marker-images.js";

/** A feed's map marker, as a decorative icon. */
export function FeedIcon({ markerId, size = 40 }) {
  return (
    <Image
      aria-hidden
      source={MARKER_IMAGES[markerId]}
      style={{ width: size, height: size }}
    />
  );
}
