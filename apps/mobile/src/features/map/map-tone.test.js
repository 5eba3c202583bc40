import { screen } from "@testing-library/react-native";
import { renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { Text, ThemeProvider } from "../../ui/index.js";
import { useMapToneOverride, useSymbolTone } from "./map-tone.js";

function SymbolTone({ groundTone }) {
  useMapToneOverride(groundTone, "sheet");
  return <Text>{useSymbolTone()}</Text>;
}

afterEach(() => jest.useRealTimers());

test.each([
  ["dark", "light", "light"],
  ["dark", "dark", "dark"],
  ["light", "dark", "light"],
])(
  "in the %s theme on %s ground, symbols have the %s tone",
  async (themeName, groundTone, expectedTone) => {
    renderWithServices(
      <ThemeProvider themeName={themeName}>
        <SymbolTone groundTone={groundTone} />
      </ThemeProvider>,
      await createTestServices(),
    );

    expect(screen.getByText(expectedTone)).toBeOnTheScreen();
  },
);
