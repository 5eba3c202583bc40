import { spacing } from "@flankline/core/design";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useContext } from "react";
import { View } from "react-native";
import { Icon } from "./Icon.js";
import { RowInsetContext } from "./ListGroup.js";
import { Checkbox, Radio, Switch } from "./SelectionMarks.js";
import { Subtitle } from "./StatusLine.js";
import { Text } from "./Text.js";
import { createThemedStyles } from "./theme.js";
import { Touchable } from "./Touchable.js";
import { useIsLargeText } from "./use-is-large-text.js";

// At this size a ten-figure grid reference stays on one line.
const MAX_VALUE_FONT_SCALE = 1.7;

/**
 * A row of a list. The whole row is the target when it has `onPress`.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {import("react").ReactNode} [props.subtitle] Text, or an element such as `StatusLine`.
 * @param {import("react").ComponentType} [props.icon] A bare icon; `leading` takes any element.
 * @param {string} [props.value] Secondary text at the right, or under the title at large text sizes.
 * @param {import("react").ReactNode} [props.trailing] A mark or badge, inside the target.
 * @param {import("react").ReactNode} [props.action] A button with its own target, beside the row's.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  action,
  chevron,
  color,
  style,
  ...props
}) {
  const styles = useStyles();
  const inset = useContext(RowInsetContext);
  const Container = props.onPress ? Touchable : View;
  const titleColor = props.disabled ? "colorTextSecondary" : color;
  const isStacked = useIsLargeText();

  return (
    <View
      style={[styles.container, action && { paddingRight: inset / 2 }, style]}
    >
      <Container
        style={[
          styles.row,
          subtitle && styles.twoLines,
          { paddingLeft: inset, paddingRight: action ? spacing.xs : inset },
        ]}
        {...props}
      >
        {icon ? <Icon icon={icon} color={titleColor} /> : leading}
        <View style={styles.text}>
          <Text variant="headline" color={titleColor} numberOfLines={3}>
            {title}
          </Text>
          {isStacked && <Subtitle>{value}</Subtitle>}
          <Subtitle>{subtitle}</Subtitle>
        </View>
        {Boolean(value) && !isStacked && (
          <Text color="colorTextSecondary" align="right" style={styles.value}>
            {value}
          </Text>
        )}
        {trailing}
        {chevron && (
          <Icon icon={ChevronRight} size={20} color="colorTextSecondary" />
        )}
      </Container>
      {action}
    </View>
  );
}

/** A `ListRow` that turns a setting on or off. */
export function SwitchRow({ value, onValueChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      haptic="selection"
      onPress={() => onValueChange(!value)}
      trailing={<Switch value={value} />}
      {...props}
    />
  );
}

/** A `ListRow` that is one of several exclusive choices. */
export function RadioRow({ selected, ...props }) {
  const styles = useStyles();
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      haptic="selection"
      leading={<Radio selected={selected} />}
      style={selected && styles.selected}
      {...props}
    />
  );
}

/** A `ListRow` that is one of several independent choices. */
export function CheckboxRow({ selected, ...props }) {
  return (
    <RadioRow
      role="checkbox"
      selected={selected}
      leading={<Checkbox selected={selected} />}
      {...props}
    />
  );
}

/** A label and its value, which wraps and is never truncated. `icon` shows what `onPress` does. */
export function ValueRow({ label, value, icon, ...props }) {
  const styles = useStyles();
  const inset = useContext(RowInsetContext);
  const Container = props.onPress ? Touchable : View;
  const isStacked = useIsLargeText();

  return (
    <Container
      style={[styles.valueRow, { paddingHorizontal: inset }]}
      {...props}
    >
      <View style={[styles.text, !isStacked && styles.labelAndValue]}>
        <Text
          variant="label"
          color="colorTextSecondary"
          style={!isStacked && styles.value}
        >
          {label}
        </Text>
        <Text
          weight={500}
          tabular
          maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
          style={!isStacked && styles.rightValue}
        >
          {value}
        </Text>
      </View>
      {icon && <Icon icon={icon} size={20} color="colorTextSecondary" />}
    </Container>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: { flexDirection: "row", alignItems: "center" },
  row: {
    flex: 1,
    minHeight: 56,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  twoLines: { minHeight: 64 },
  text: { flex: 1 },
  value: { maxWidth: "48%" },
  selected: { backgroundColor: theme.colorSelected },
  valueRow: {
    minHeight: 48,
    paddingVertical: spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  labelAndValue: { flexDirection: "row", alignItems: "center", gap: 6 },
  rightValue: { flex: 1, textAlign: "right" },
}));
