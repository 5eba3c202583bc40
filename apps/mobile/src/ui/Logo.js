import { lightColors, LOGO } from "@flankline/core/design";
import { Circle, Path, Rect, Svg } from "react-native-svg";

/** The app's mark. `inverted` is for a dark ground. */
export function Logo({ size = 56, inverted }) {
  const { colorPrimary, colorAccent, colorOnPrimary } = lightColors;

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
      <Rect
        width={LOGO.size}
        height={LOGO.size}
        rx={LOGO.cornerRadius}
        fill={inverted ? colorAccent : colorPrimary}
      />
      <Path
        d={LOGO.linePath}
        fill="none"
        stroke={inverted ? colorPrimary : colorAccent}
        strokeWidth={LOGO.lineWidth}
        strokeLinecap="round"
      />
      {LOGO.dots.map(([x, y]) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={LOGO.dotRadius}
          fill={inverted ? colorPrimary : colorOnPrimary}
        />
      ))}
    </Svg>
  );
}
