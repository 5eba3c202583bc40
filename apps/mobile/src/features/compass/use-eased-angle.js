import { computeTurnDeg } from "@flankline/core/heading";
import { useEffect, useRef } from "react";
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

// The longest interval between sensor samples, so that the dial never pauses between them.
const TIMING = { duration: 200, easing: Easing.linear };

/** Returns a shared value that follows `angleDeg` the short way round. */
export function useEasedAngle(angleDeg) {
  const easedDeg = useSharedValue(angleDeg);
  const continuousDegRef = useRef(angleDeg);

  useEffect(() => {
    continuousDegRef.current += computeTurnDeg(
      continuousDegRef.current,
      angleDeg,
    );
    easedDeg.set(withTiming(continuousDegRef.current, TIMING));
  }, [easedDeg, angleDeg]);

  return easedDeg;
}

/** Returns the animated style that turns a view clockwise by `easedDeg` times `direction`. */
export function useRotationStyle(easedDeg, direction = 1) {
  return useAnimatedStyle(() => ({
    transform: [{ rotate: `${direction * easedDeg.get()}deg` }],
  }));
}
