import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { CalculatorScreen } from "./CalculatorScreen.js";

test("on a short screen, the result stays in view over the scrolled inputs", async () => {
  Dimensions.set({
    window: { width: 360, height: 640, scale: 2, fontScale: 1 },
  });
  renderWithServices(<CalculatorScreen />, await createTestServices());

  fireEvent.scroll(screen.getByText("Humidity"), {
    nativeEvent: { contentOffset: { y: 300 } },
  });

  expect(screen.getByTestId("result-bar")).toBeOnTheScreen();
});
