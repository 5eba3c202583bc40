import { screen } from "@testing-library/react-native";
import { renderWithServices } from "../../test/render.js";
import { createTestServices } from "../../test/services.js";
import { BottomSheet } from "./BottomSheet.js";
import { Dock } from "./Dock.js";
import { Text } from "./Text.js";

async function getMaxFontScale(element) {
  renderWithServices(element, await createTestServices());
  return screen.getByText("Dam").props.maxFontSizeMultiplier;
}

afterEach(() => jest.useRealTimers());

test("text in a dock grows to 130%", async () => {
  const dock = (
    <Dock>
      <Text>Dam</Text>
    </Dock>
  );

  expect(await getMaxFontScale(dock)).toBe(1.3);
});

test("text in a sheet that a dock opens grows to 200%", async () => {
  const dock = (
    <Dock>
      <BottomSheet title="Items">
        <Text>Dam</Text>
      </BottomSheet>
    </Dock>
  );

  expect(await getMaxFontScale(dock)).toBe(2);
});
