import { AppState } from "react-native";

/** Whether the app is on screen. iOS reports `inactive` under a system prompt, which still counts. */
export const appState = {
  isActive: () => AppState.currentState !== "background",

  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "inactive") listener(state === "active");
    });
    return () => subscription.remove();
  },
};
