import { spacing } from "@flankline/core/design";
import { useRouter } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import X from "lucide-react-native/icons/x";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Footer } from "./Footer.js";
import { IconButton } from "./IconButton.js";
import { SnackbarHost } from "./Snackbar.js";
import { useStrings } from "./strings.js";
import { Text } from "./Text.js";
import { CONTENT_COLUMN, createThemedStyles } from "./theme.js";
import { useScrollOverflow } from "./use-scroll-overflow.js";

/** Returns a function that leaves the screen, also when a link opened it with no history. */
export function useGoBack() {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}

/** A title with a back button (a cross when `closeIcon`) and optional `actions` at the right. */
export function AppBar({ title, closeIcon, onBack, actions, color }) {
  const styles = useStyles();
  const t = useStrings();
  const goBack = useGoBack();

  return (
    <View style={styles.appBar}>
      <IconButton
        icon={closeIcon ? X : ArrowLeft}
        label={t(closeIcon ? "close" : "back")}
        color={color}
        onPress={onBack ?? goBack}
      />
      <Text
        role={title ? "heading" : undefined}
        variant="title"
        color={color}
        numberOfLines={2}
        style={styles.fill}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

/**
 * A full screen: app bar, scrolling content and a fixed `footer`, clear of the keyboard and the
 * safe areas. It takes `AppBar`'s props, and:
 *
 * @param {object} props
 * @param {boolean} [props.scroll] False when the content scrolls by itself; it is then not padded.
 * @param {boolean} [props.surface] A white ground in the light theme, for content that is not in cards.
 * @param {boolean} [props.fullWidth] Uses a tablet's whole width, for a picture.
 */
export function Screen({
  scroll = true,
  surface,
  fullWidth,
  footer,
  children,
  ...appBarProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isOverflowing, scrollProps } = useScrollOverflow();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, spacing.md),
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, surface && styles.surface]}
    >
      <View
        style={[styles.fill, !fullWidth && CONTENT_COLUMN, safeAreaPadding]}
      >
        <AppBar {...appBarProps} />
        <View style={styles.fill}>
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
          <SnackbarHost />
        </View>
        {footer && <Footer divided={isOverflowing}>{footer}</Footer>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colorBackground },
  surface: {
    backgroundColor: theme.isDark ? theme.colorBackground : theme.colorSurface,
  },
  fill: { flex: 1 },
  appBar: {
    minHeight: 56,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    gap: spacing.lg,
  },
}));
