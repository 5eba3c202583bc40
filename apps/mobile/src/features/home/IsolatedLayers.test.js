import { screen } from "@testing-library/react-native";
import { View } from "react-native";
import { renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { IsolatedLayers, LayerFailureBanner } from "./IsolatedLayers.js";

function FailingLayer() {
  throw new Error("simulated failure");
}

async function renderWithFailingLayer() {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const element = (
    <>
      <IsolatedLayers>
        <FailingLayer />
        <View testID="other-layer" />
      </IsolatedLayers>
      <LayerFailureBanner />
    </>
  );
  renderWithServices(element, await createTestServices());
}

test("a layer that throws leaves the other layers mounted", async () => {
  await renderWithFailingLayer();

  expect(screen.getByTestId("other-layer")).toBeOnTheScreen();
});

test("a layer that throws is announced", async () => {
  await renderWithFailingLayer();

  expect(
    screen.getByText("Part of the map could not be drawn"),
  ).toBeOnTheScreen();
});
