import { spacing } from "@flankline/core/design";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { Image, PixelRatio, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useServices } from "../runtime/index.js";
import { IconButton } from "./IconButton.js";
import { useStrings } from "./strings.js";
import { changeImageZoom, FITTED_ZOOM } from "./image-zoom.js";

const ZOOM_STEP = 2;

/** A stored `image`, `{ path, widthPx, heightPx }`. Pinch, drag, tap a point to zoom to it, or use the buttons. */
export function ZoomableImage({ image, label }) {
  const t = useStrings();
  const { fileSystem } = useServices();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const zoom = useSharedValue(FITTED_ZOOM);

  // Both platforms decode an image at its layout size, so it is laid out in full and scaled down.
  const size = {
    width: image.widthPx / PixelRatio.get(),
    height: image.heightPx / PixelRatio.get(),
  };
  const fitScale = Math.min(
    frame.width / size.width,
    frame.height / size.height,
  );
  const layout = {
    frameWidth: frame.width,
    frameHeight: frame.height,
    imageWidth: size.width * fitScale,
    imageHeight: size.height * fitScale,
  };
  const placement = {
    left: (frame.width - size.width) / 2,
    top: (frame.height - size.height) / 2,
  };

  const changeZoom = (change) =>
    zoom.set(changeImageZoom(zoom.get(), change, layout));
  const getFocus = (x, y) => ({
    focusX: x - frame.width / 2,
    focusY: y - frame.height / 2,
  });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      changeZoom({ factor: scaleChange, ...getFocus(focalX, focalY) }),
    );
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      changeZoom({ deltaX: changeX, deltaY: changeY }),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }) => changeZoom({ factor: ZOOM_STEP, ...getFocus(x, y) }));

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { scale: scale * fitScale },
      ],
    };
  });

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <GestureDetector
        gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), tap)}
      >
        <View
          collapsable={false}
          accessible
          role="img"
          aria-label={label}
          style={styles.frame}
        >
          <Animated.View style={[styles.image, placement, size, zoomStyle]}>
            <Image
              source={{ uri: fileSystem.getUri(image.path) }}
              resizeMethod="none"
              style={size}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          icon={Plus}
          label={t("zoomIn")}
          variant="floating"
          size={56}
          round
          onPress={() => changeZoom({ factor: ZOOM_STEP })}
        />
        <IconButton
          icon={Minus}
          label={t("zoomOut")}
          variant="floating"
          size={56}
          round
          onPress={() => changeZoom({ factor: 1 / ZOOM_STEP })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  image: { position: "absolute", pointerEvents: "none" },
  buttons: {
    position: "absolute",
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: "row-reverse",
    gap: spacing.sm,
  },
});
