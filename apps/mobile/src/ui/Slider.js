import { radii } from "@flankline/core/design";
import NativeSlider from "@react-native-community/slider";
import { useState } from "react";
import { View } from "react-native";
import { createThemedStyles } from "./theme.js";

const TARGET_HEIGHT_PT = 56;
const TRACK_HEIGHT_PT = 8;
const THUMB_SIZE_PT = 32;
const DEFAULT_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/**
 * A slider that is large enough for gloves. The platform's slider, whose track has a fixed height,
 * lies unseen over the drawing and handles touch. On iOS it passes neither a label nor a value's
 * text to VoiceOver, so screen readers get the outer view, which speaks `valueText`. Show that too.
 */
export function Slider({
  label,
  value,
  valueText,
  minimumValue = 0,
  maximumValue = 1,
  onValueChange,
  style,
  ...props
}) {
  const styles = useStyles();
  const [drag, setDrag] = useState(null);
  // A caller may update `value` only when sliding completes.
  const shownValue = drag?.startValue === value ? drag.value : value;
  const fraction =
    (shownValue - minimumValue) / (maximumValue - minimumValue) || 0;

  function handleValueChange(newValue) {
    setDrag({ startValue: value, value: newValue });
    onValueChange?.(newValue);
  }

  function handleSlidingComplete(newValue) {
    setDrag(null);
    props.onSlidingComplete?.(newValue);
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (props.disabled) return;

    const step =
      props.step ?? (maximumValue - minimumValue) / DEFAULT_STEP_COUNT;
    const newValue = actionName === "increment" ? value + step : value - step;
    onValueChange?.(Math.min(maximumValue, Math.max(minimumValue, newValue)));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      aria-disabled={props.disabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={style}
    >
      <View style={styles.track}>
        <View
          style={[
            styles.filledTrack,
            { width: `${Math.min(1, Math.max(0, fraction)) * 100}%` },
          ]}
        >
          <View style={styles.thumb} />
        </View>
      </View>
      <View aria-hidden>
        <NativeSlider
          {...props}
          tapToSeek
          thumbSize={THUMB_SIZE_PT}
          value={value}
          minimumValue={minimumValue}
          maximumValue={maximumValue}
          onValueChange={handleValueChange}
          onSlidingComplete={handleSlidingComplete}
          style={styles.nativeSlider}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  nativeSlider: { height: TARGET_HEIGHT_PT, opacity: 0.02 },
  track: {
    position: "absolute",
    top: (TARGET_HEIGHT_PT - TRACK_HEIGHT_PT) / 2,
    left: THUMB_SIZE_PT / 2,
    right: THUMB_SIZE_PT / 2,
    borderRadius: radii.full,
    backgroundColor: theme.colorBorder,
  },
  filledTrack: {
    height: TRACK_HEIGHT_PT,
    borderRadius: radii.full,
    backgroundColor: theme.colorPrimary,
  },
  thumb: {
    position: "absolute",
    top: (TRACK_HEIGHT_PT - THUMB_SIZE_PT) / 2,
    right: -THUMB_SIZE_PT / 2,
    width: THUMB_SIZE_PT,
    height: THUMB_SIZE_PT,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: theme.colorReadout,
    backgroundColor: theme.colorAccent,
  },
}));
