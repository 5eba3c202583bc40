import { screen, userEvent } from "@testing-library/react-native";
import { renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { getMapData, startMapData } from "../map-data/index.js";
import { PositionReadout } from "../position/index.js";
import { ActiveGridProvider } from "./ActiveGridProvider.js";
import { GridSystemControl } from "./GridSystemControl.js";
import { useActiveGrid } from "./use-active-grid.js";

const AMG66_READOUT = "Your position: AMG66 56H KH 54246 73017, ±4 m";

function GridChooser() {
  const position = { lat: -33.65, lon: 150.35 };
  return (
    <GridSystemControl activeGrid={useActiveGrid(null)} position={position} />
  );
}

async function renderReadoutWithChooser() {
  const services = await createTestServices();
  await startMapData(services);
  renderWithServices(
    <ActiveGridProvider>
      <PositionReadout />
      <GridChooser />
    </ActiveGridProvider>,
    services,
  );
  return services;
}

test("the readout follows the grid chosen for search", async () => {
  await renderReadoutWithChooser();

  await userEvent.press(await screen.findByText("AMG66"));

  expect(await screen.findByLabelText(AMG66_READOUT)).toBeOnTheScreen();
});

test("a chosen grid system applies even when it cannot be saved", async () => {
  const services = await renderReadoutWithChooser();
  jest
    .spyOn(getMapData(services), "updateMapSettings")
    .mockRejectedValue(new Error("database or disk is full"));

  await userEvent.press(await screen.findByText("AMG66"));

  expect(await screen.findByLabelText(AMG66_READOUT)).toBeOnTheScreen();
});
