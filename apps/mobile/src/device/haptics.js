import {
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

const PLAYERS = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** Haptic feedback. */
export const haptics = {
  /** @param {keyof PLAYERS} kind */
  playHaptic(kind) {
    // A device with no vibration motor is not an error.
    PLAYERS[kind]().catch(() => {});
  },
};
