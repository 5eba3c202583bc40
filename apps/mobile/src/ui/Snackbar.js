import { radii, spacing } from "@flankline/core/design";
import { useIsFocused } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { createStore } from "zustand/vanilla";
import { defineInstance, useInstanceState } from "../runtime/index.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { createThemedStyles } from "./theme.js";
import { Touchable } from "./Touchable.js";

const DISPLAY_DURATION_MS = 6000;

const getSnackbarStore = defineInstance(() =>
  createStore((set) => ({
    snackbar: null,
    showSnackbar(snackbar) {
      set({ snackbar });
      AccessibilityInfo.announceForAccessibility(snackbar.message);
    },
    hideSnackbar: () => set({ snackbar: null }),
  })),
);

/** @returns {(snackbar: { message: string, tone?: "warning", action?: { label: string, onPress: () => void } }) => void} */
export function useSnackbar() {
  return useInstanceState(getSnackbarStore, (state) => state.showSnackbar);
}

/** Shows the current snackbar at the bottom of its parent. `Screen` and the map overlay include one. */
export function SnackbarHost() {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { snackbar, hideSnackbar } = useInstanceState(getSnackbarStore);

  useEffect(() => {
    if (!snackbar) return;
    const timer = setTimeout(hideSnackbar, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar, hideSnackbar]);

  if (!snackbar || !isFocused) return null;
  const { message, tone, action } = snackbar;

  function handleAction() {
    hideSnackbar();
    action.onPress();
  }

  return (
    <View role="status" style={styles.snackbar}>
      <View style={styles.content}>
        {tone === "warning" ? (
          <Icon icon={TriangleAlert} size={20} color="colorWarningOnReadout" />
        ) : (
          <Icon icon={CircleCheck} size={20} color="colorOnDark" />
        )}
        <Text color="colorOnDark" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          onPress={handleAction}
          overlayColor="colorOnDark"
          style={styles.action}
        >
          <Text weight={500} color="colorAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  snackbar: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.sm,
    minHeight: 48,
    flexDirection: "row",
    borderRadius: radii.md,
    backgroundColor: theme.colorSnackbar,
    pointerEvents: "box-none",
    ...theme.elevationFloating,
  },
  content: {
    flex: 1,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  message: { flex: 1 },
  action: {
    paddingHorizontal: spacing.lg,
    justifyContent: "center",
    borderRadius: radii.md,
  },
}));
