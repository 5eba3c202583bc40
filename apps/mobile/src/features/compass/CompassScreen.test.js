import { screen } from "@testing-library/react-native";
import { pressButton, renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { NavigateButton } from "../directions/index.js";
import { getMapData, startMapData } from "../map-data/index.js";
import { startSession } from "../session/index.js";
import { CompassScreen } from "./CompassScreen.js";
import { NavigationIndicator } from "./NavigationIndicator.js";

async function startNavigation(items = []) {
  const services = await createTestServices({
    device: { hasFix: false, compass: "missing" },
  });
  await startSession(services);
  await startMapData(services);
  const mapData = getMapData(services);
  await mapData.importItems(mapData.getCurrentMap().id, items);

  renderWithServices(
    <>
      <NavigateButton target={{ lat: -33.6, lon: 150.3, name: "Dam" }} />
      <NavigationIndicator />
    </>,
    services,
    { routes: { compass: CompassScreen } },
  );
  await pressButton("Navigate");
}

afterEach(() => jest.useRealTimers());

test("the target stays on the home screen after leaving the compass", async () => {
  await startNavigation();

  await pressButton("Back");

  expect(screen.getByRole("button", { name: /Dam$/ })).toBeOnTheScreen();
});

test("Stop clears the target", async () => {
  await startNavigation();

  await pressButton("Stop");

  expect(screen.queryByRole("button", { name: /Dam$/ })).toBeNull();
});

test("a line in several parts is offered as a target", async () => {
  const coordinates = [
    [
      [150, -33],
      [150.1, -33],
    ],
    [
      [150.2, -33],
      [150.3, -33],
    ],
  ];
  await startNavigation([
    {
      type: "line",
      name: "Paused track",
      geometry: { type: "MultiLineString", coordinates },
    },
  ]);

  await pressButton(/^Dam/);

  expect(screen.getByText("Paused track")).toBeOnTheScreen();
});
