import { durations, radii, spacing } from "@flankline/core/design";
import X from "lucide-react-native/icons/x";
import { ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useEffect } from "react";
import { Footer } from "./Footer.js";
import { IconButton } from "./IconButton.js";
import { RowInsetContext } from "./ListGroup.js";
import { Subtitle } from "./StatusLine.js";
import { useStrings } from "./strings.js";
import { FontScaleLimit, Text } from "./Text.js";
import { CONTENT_COLUMN, createThemedStyles } from "./theme.js";
import { useScrollOverflow } from "./use-scroll-overflow.js";

const ENTRY_OFFSET_PT = 48;
const CLOSE_DRAG_DISTANCE_PT = 80;

function useSheetMotion(onClose) {
  const offsetPt = useSharedValue(ENTRY_OFFSET_PT);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetPt.get() }],
  }));

  useEffect(() => {
    offsetPt.set(withTiming(0, { duration: durations.medium }));
  }, [offsetPt]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.md)
    .onUpdate(({ translationY }) => offsetPt.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offsetPt.set(withTiming(0, { duration: durations.medium }));
      if (translationY > CLOSE_DRAG_DISTANCE_PT) onClose();
    });

  return { animatedStyle, dragGesture };
}

/**
 * The surface of a sheet: handle, heading, close button, scrolling content and a fixed `footer`.
 * It is as tall as its content, within its parent. `fullHeight` fills the parent, and
 * `scroll={false}` suits content that scrolls by itself.
 */
export function Sheet({
  title,
  subtitle,
  leading,
  onClose,
  fullHeight,
  scroll = true,
  footer,
  children,
}) {
  const styles = useStyles();
  const t = useStrings();
  const insets = useSafeAreaInsets();
  const { isOverflowing, scrollProps } = useScrollOverflow();
  const { animatedStyle, dragGesture } = useSheetMotion(onClose);

  return (
    <Animated.View
      style={[
        styles.sheet,
        fullHeight && styles.fill,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
        animatedStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.heading}>
            {leading}
            <View style={styles.fill}>
              <Text role="heading" variant="title" numberOfLines={3}>
                {title}
              </Text>
              <FontScaleLimit maxScale={1.4}>
                <Subtitle>{subtitle}</Subtitle>
              </FontScaleLimit>
            </View>
            <IconButton
              icon={X}
              label={t("close")}
              variant="muted"
              round
              onPress={onClose}
            />
          </View>
        </View>
      </GestureDetector>
      <RowInsetContext value={0}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            {...scrollProps}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </RowInsetContext>
      {footer && <Footer divided={isOverflowing}>{footer}</Footer>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  sheet: {
    ...CONTENT_COLUMN,
    ...theme.elevationFloating,
    flexShrink: 1,
    backgroundColor: theme.colorSurface,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: theme.colorBorderStrong,
  },
  heading: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  content: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    gap: spacing.md,
  },
}));
