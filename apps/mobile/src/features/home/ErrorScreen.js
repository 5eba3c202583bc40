import { spacing } from "@flankline/core/design";
import { SplashScreen } from "expo-router";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { ScrollView, useColorScheme } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useServices } from "../../runtime/index.js";
import {
  Button,
  createThemedStyles,
  EmptyState,
  ThemeProvider,
} from "../../ui/index.js";
import { useStrings } from "./strings.js";

/** Replaces the app after an uncaught error, reports it, and offers to start again. */
export function ErrorScreen({ error, retry }) {
  const { errorReporter } = useServices();
  // The saved theme is not readable if storage failed to open.
  const themeName = useColorScheme() === "dark" ? "dark" : "light";

  useEffect(() => {
    errorReporter.reportError(error);
    SplashScreen.hideAsync();
  }, [errorReporter, error]);

  return (
    <ThemeProvider themeName={themeName}>
      <ErrorContent onRetry={retry} />
    </ThemeProvider>
  );
}

function ErrorContent({ onRetry }) {
  const styles = useStyles();
  const t = useStrings();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          warning
          title={t("error.title")}
          message={t("error.message")}
        />
      </ScrollView>
      <Button icon={RefreshCw} label={t("error.retry")} onPress={onRetry} />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: {
    flex: 1,
    padding: spacing.lg,
    gap: spacing.sm,
    backgroundColor: theme.colorBackground,
  },
  content: { flexGrow: 1 },
}));
