import { radii } from "@flankline/core/design";
import {
  getItemColour,
  getItemSymbol,
  ITEM_COLOURS,
} from "@flankline/core/symbols";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import {
  createThemedStyles,
  Icon,
  Section,
  Touchable,
} from "../../ui/index.js";
import { useStrings } from "./strings.js";

const [DEFAULT_SHAPE_COLOUR, DEFAULT_TEXT_COLOUR] = ITEM_COLOURS;

/** Chooses `item`'s colour. A standard symbol keeps its own colours, so there it tints only the name. */
export function ColourField({ item, onChange }) {
  const t = useStrings();
  const styles = useStyles();
  const hasSymbol = Boolean(getItemSymbol(item));
  const defaultColour =
    hasSymbol || item.type === "label"
      ? DEFAULT_TEXT_COLOUR
      : DEFAULT_SHAPE_COLOUR;
  const selectedValue = getItemColour(item) ?? defaultColour.value;
  const selectedName = ITEM_COLOURS.find(
    ({ value }) => value === selectedValue,
  )?.name;
  const title = t(hasSymbol ? "form.nameColour" : "form.colour");

  return (
    <Section title={title} detail={selectedName ?? t("form.importedColour")}>
      <View role="radiogroup" aria-label={title} style={styles.row}>
        {ITEM_COLOURS.map(({ name, value }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              haptic="selection"
              style={[styles.target, isSelected && styles.selected]}
              onPress={() => onChange({ colour: value })}
            >
              <View style={[styles.swatch, { backgroundColor: value }]}>
                {isSelected && (
                  <Icon icon={Check} size={20} color="colorOnDark" />
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: "row", justifyContent: "space-between" },
  target: {
    width: 48,
    height: 48,
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: "transparent",
  },
  selected: { borderColor: theme.colorPrimary },
  swatch: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: theme.isDark ? 1 : 0,
    borderColor: theme.colorBorderStrong,
  },
}));
