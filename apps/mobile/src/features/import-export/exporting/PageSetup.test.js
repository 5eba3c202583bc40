import { screen } from "@testing-library/react-native";
import { renderWithServices } from "../../../../test/render.js";
import { createTestServices } from "../../../../test/services.js";
import { PageSetup } from "./PageSetup.js";

const POINT_ITEM = {
  type: "point",
  geometry: { type: "Point", coordinates: [150.35, -33.65] },
};

test("a landscape page's dimensions start with its long edge", async () => {
  const services = await createTestServices();

  renderWithServices(<PageSetup items={[POINT_ITEM]} />, services);

  expect(await screen.findByText("297 × 210 mm")).toBeOnTheScreen();
});
