import { radii } from "@flankline/core/design";
import { View } from "react-native";
import {
  CONTENT_COLUMN,
  createThemedStyles,
  Text,
  Touchable,
} from "../../../ui/index.js";
import { useStrings } from "../strings.js";

export const KEY_ROW_HEIGHT_PT = 56;

const KEYS = [
  { id: "degrees", character: "°" },
  { id: "minutes", character: "′" },
  { id: "seconds", character: "″" },
  { id: "north", character: "N", isLetter: true },
  { id: "south", character: "S", isLetter: true },
  { id: "east", character: "E", isLetter: true },
  { id: "west", character: "W", isLetter: true },
  { id: "minus", character: "−" },
  { id: "point", character: "." },
];

/** The characters of a coordinate that a phone's keyboard hides, in a row above it. */
export function CoordinateKeyRow({ onKeyPress }) {
  const styles = useStyles();
  const t = useStrings();

  return (
    <View style={styles.row}>
      {KEYS.map(({ id, character, isLetter }) => (
        <Touchable
          key={id}
          aria-label={t(`keys.${id}`)}
          haptic="selection"
          overlayColor="colorOnDark"
          style={styles.target}
          onPress={() => onKeyPress(character)}
        >
          <View style={styles.key}>
            <Text
              variant={isLetter ? "title" : "titleLarge"}
              weight={500}
              color={isLetter ? "colorAccent" : "colorOnDark"}
              maxFontSizeMultiplier={1.2}
            >
              {character}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    ...CONTENT_COLUMN,
    height: KEY_ROW_HEIGHT_PT,
    paddingHorizontal: 2,
    flexDirection: "row",
  },
  target: {
    flex: 1,
    paddingHorizontal: 2.5,
    paddingVertical: 5,
    borderRadius: radii.sm,
  },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.sm,
    backgroundColor: theme.colorKey,
  },
}));
