import { QueryClientProvider } from "@tanstack/react-query";
import { renderRouter } from "expo-router/testing-library";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { getQueryClient, ServicesContext } from "../src/runtime/index.js";

/**
 * Renders `element` as the route "/", on `services`. It turns on Jest's fake timers.
 *
 * @param {{ routes?: Record<string, () => import("react").ReactNode>, initialUrl?: string }} [options]
 */
export function renderWithServices(
  element,
  services,
  { routes, initialUrl } = {},
) {
  function Providers({ children }) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={getQueryClient(services)}>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </QueryClientProvider>
      </ServicesContext>
    );
  }

  return renderRouter(
    { index: () => element, ...routes },
    { wrapper: Providers, initialUrl },
  );
}
