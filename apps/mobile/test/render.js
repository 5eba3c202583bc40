import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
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

/** Waits for the button with the accessible `name`, presses it, and waits for its handler. */
export async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}
