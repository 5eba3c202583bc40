import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { SplashScreen, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  getQueryClient,
  useInstance,
  useKeepAwake,
  useServices,
} from "../../runtime/index.js";
import { FONT_ASSETS, ThemeProvider, useTheme } from "../../ui/index.js";
import { ActiveGridProvider } from "../grid/index.js";
import { ConversionNotifier } from "../pdf-maps/index.js";
import { usePreferences, useThemeName } from "../preferences/index.js";
import { TileRendererHost } from "../tile-renderer/index.js";
import { startApp } from "./start-app.js";

const KEEP_AWAKE_TAG = "preference";

SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until storage and fonts are ready, then shows the navigation stack. */
export function RootLayout() {
  const services = useServices();
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const [startup, setStartup] = useState({ isDone: false, error: null });
  const isReady = startup.isDone && (hasFonts || Boolean(fontError));

  useEffect(() => {
    startApp(services).then(
      () => setStartup({ isDone: true }),
      (error) => setStartup({ error }),
    );
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (startup.error) throw startup.error;
  return isReady ? (
    <Providers>
      <Navigation />
    </Providers>
  ) : null;
}

function Providers({ children }) {
  const themeName = useThemeName();
  const queryClient = useInstance(getQueryClient);

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider themeName={themeName}>
          <ActiveGridProvider>{children}</ActiveGridProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

function Navigation() {
  const theme = useTheme();
  const { keepsScreenOn } = usePreferences();

  useKeepAwake(KEEP_AWAKE_TAG, keepsScreenOn);

  return (
    <>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: theme.colorBackground },
        }}
      />
      <TileRendererHost />
      <ConversionNotifier />
    </>
  );
}
