import { radii, spacing } from "@flankline/core/design";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import CircleX from "lucide-react-native/icons/circle-x";
import { View } from "react-native";
import { useServices } from "../../../runtime/index.js";
import {
  Button,
  createThemedStyles,
  FontScaleLimit,
  IconButton,
  TextInput,
  useSnackbar,
} from "../../../ui/index.js";
import { useStrings } from "../strings.js";

export const SEARCH_FIELD_HEIGHT_PT = 56;

// A longer query is set smaller, so that a whole coordinate stays in view.
const MAX_LARGE_TEXT_LENGTH = 18;
const MAX_FONT_SCALE = 1.2;

/** The search box, with Back and Paste or Clear. Other props go to its TextInput. */
export function SearchField({
  isActive,
  isInvalid,
  onBack,
  onReplaceText,
  ...inputProps
}) {
  const styles = useStyles();
  const t = useStrings();
  const showSnackbar = useSnackbar();
  const { clipboard, platform } = useServices();
  const { length } = inputProps.value;

  async function pasteText() {
    // The field has one line, and a dropped line break would join two numbers.
    const text = (await clipboard.getText()).replace(/\s+/g, " ").trim();
    if (text) onReplaceText(text);
    else showSnackbar({ message: t("emptyClipboard"), tone: "warning" });
  }

  return (
    <View
      style={[
        styles.frame,
        isActive && styles.active,
        isInvalid && styles.invalid,
      ]}
    >
      <IconButton icon={ArrowLeft} label={t("back")} onPress={onBack} />
      <TextInput
        aria-label={t("placeholder")}
        placeholder={t("placeholder")}
        variant={
          length > 0 && length <= MAX_LARGE_TEXT_LENGTH ? "coordinate" : "body"
        }
        weight={length > 0 ? 500 : 400}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // Android has no keyboard that opens on digits and still offers letters and dictation.
        keyboardType={
          platform === "ios" ? "numbers-and-punctuation" : "default"
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        enterKeyHint="search"
        submitBehavior="submit"
        style={styles.input}
        {...inputProps}
      />
      {length > 0 ? (
        <IconButton
          icon={CircleX}
          label={t("clear")}
          color="colorTextSecondary"
          onPress={() => onReplaceText("")}
        />
      ) : (
        <FontScaleLimit maxScale={MAX_FONT_SCALE}>
          <Button
            small
            variant="secondary"
            label={t("paste")}
            style={styles.paste}
            onPress={pasteText}
          />
        </FontScaleLimit>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: {
    height: SEARCH_FIELD_HEIGHT_PT,
    marginHorizontal: spacing.md,
    paddingHorizontal: 2,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: theme.colorBorderStrong,
    backgroundColor: theme.colorSurface,
  },
  active: { borderColor: theme.colorPrimary },
  invalid: { borderColor: theme.colorWarning },
  input: { flex: 1, alignSelf: "stretch", fontVariant: ["tabular-nums"] },
  paste: { borderRadius: radii.md },
}));
