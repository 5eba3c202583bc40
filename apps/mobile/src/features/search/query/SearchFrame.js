import { spacing } from "@flankline/core/design";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  CONTENT_COLUMN,
  createThemedStyles,
  SnackbarHost,
} from "../../../ui/index.js";

/**
 * Holds `field` at the top and `keyRow` on the keyboard. `children` fill the space between and
 * hide the map; without them the map shows through. The field stays mounted, and so keeps its focus.
 */
export function SearchFrame({ field, keyRow, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so that much of it needs no padding.
      keyboardVerticalOffset={-insets.bottom}
      style={[
        StyleSheet.absoluteFill,
        children ? styles.opaque : styles.transparent,
      ]}
    >
      <View style={[styles.column, { paddingTop: insets.top + spacing.sm }]}>
        {field}
        {children && (
          <>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            <SnackbarHost />
          </>
        )}
      </View>
      {keyRow && (
        <View style={[styles.keyArea, { paddingBottom: insets.bottom }]}>
          {keyRow}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  opaque: {
    backgroundColor: theme.isDark ? theme.colorBackground : theme.colorSurface,
  },
  transparent: { pointerEvents: "box-none" },
  column: { ...CONTENT_COLUMN, flex: 1, pointerEvents: "box-none" },
  content: { padding: spacing.lg, paddingTop: spacing.md, gap: spacing.lg },
  keyArea: { backgroundColor: theme.colorReadout },
}));
