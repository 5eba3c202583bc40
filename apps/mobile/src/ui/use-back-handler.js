import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Makes Android's back button call `onBack`, if given, while the screen is focused. */
export function useBackHandler(onBack) {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!onBack || !isFocused || Platform.OS !== "android") return;

    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack, isFocused]);
}
