import { fireEvent, screen } from "@testing-library/react-native";
import { renderWithServices } from "../../test/render.js";
import { createTestServices } from "../../test/services.js";
import { Slider } from "./Slider.js";

async function renderSlider(props) {
  renderWithServices(
    <Slider label="Time" value={0.5} valueText="14:32" {...props} />,
    await createTestServices(),
  );
  return screen.getByRole("adjustable", { name: "Time" });
}

function performAction(slider, actionName) {
  fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName } });
}

test("a screen reader is given the value's text", async () => {
  expect(await renderSlider()).toHaveAccessibilityValue({ text: "14:32" });
});

test("a screen reader's decrement lowers the value by one step", async () => {
  const onValueChange = jest.fn();

  performAction(await renderSlider({ step: 0.25, onValueChange }), "decrement");

  expect(onValueChange).toHaveBeenCalledWith(0.25);
});

test("a screen reader's increment stops at the maximum", async () => {
  const onValueChange = jest.fn();

  performAction(
    await renderSlider({ value: 0.99, onValueChange }),
    "increment",
  );

  expect(onValueChange).toHaveBeenCalledWith(1);
});
