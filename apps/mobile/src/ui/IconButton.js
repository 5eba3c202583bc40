import { radii } from "@flankline/core/design";
import { Icon } from "./Icon.js";
import { createThemedStyles } from "./theme.js";
import { Touchable } from "./Touchable.js";

/** An icon-only button: `plain`, `muted`, `outline` or `floating`. `label` is for screen readers. */
export function IconButton({
  icon,
  label,
  variant = "plain",
  size = 48,
  round,
  color,
  style,
  ...props
}) {
  const styles = useStyles();
  const shape = {
    width: size,
    height: size,
    borderRadius: round ? radii.full : radii.lg,
  };

  return (
    <Touchable
      aria-label={label}
      overlayColor={color}
      style={[
        styles.button,
        styles[variant],
        shape,
        props.disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: { alignItems: "center", justifyContent: "center" },
  muted: { backgroundColor: theme.colorSurfaceMuted },
  outline: { borderWidth: 1.5, borderColor: theme.colorBorderStrong },
  floating: { backgroundColor: theme.colorSurface, ...theme.elevationFloating },
  disabled: { opacity: 0.45 },
}));
