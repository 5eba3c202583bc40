import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Text } from "react-native";
import { pressButton, renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { getMapData, startMapData } from "../map-data/index.js";
import { MapsScreen } from "./MapsScreen.js";

async function renderMapsScreen(mapNames = []) {
  jest.useRealTimers();
  const services = await createTestServices();
  await startMapData(services);
  const mapData = getMapData(services);
  for (const name of mapNames) await mapData.createMap({ name });

  const routes = {
    maps: MapsScreen,
    subscription: () => <Text>Subscription screen</Text>,
  };
  renderWithServices(<Text>Home screen</Text>, services, {
    routes,
    initialUrl: "/maps",
  });
  return mapData;
}

async function submitNewMap(name) {
  await pressButton("New map");
  fireEvent.changeText(screen.getByLabelText("Name"), name);
  await pressButton("Create map");
}

test("a new map opens on the home screen", async () => {
  const mapData = await renderMapsScreen();

  await submitNewMap("Water points");

  await screen.findByText("Home screen");
  expect(mapData.getCurrentMap().name).toBe("Water points");
});

test("a fourth map on the free plan opens Subscription", async () => {
  await renderMapsScreen(["Second", "Third"]);

  await submitNewMap("Fourth");

  expect(await screen.findByText("Subscription screen")).toBeOnTheScreen();
});

test("Rename changes the name in the list", async () => {
  await renderMapsScreen();
  await pressButton("Options for My map");
  await pressButton("Rename");

  fireEvent.changeText(screen.getByLabelText("Name"), "Hydrants");
  await pressButton("Save");

  expect(await screen.findByText("Hydrants")).toBeOnTheScreen();
});

test("Undo restores an archived map", async () => {
  const mapData = await renderMapsScreen();
  await pressButton("Options for My map");
  await pressButton("Archive");

  await pressButton("Undo");

  await screen.findByText("Restored My map");
  expect(mapData.getCurrentMap().state).toBe("active");
});

test("a map is deleted after confirmation", async () => {
  await renderMapsScreen(["Old burn"]);
  await pressButton("Options for Old burn");
  await pressButton("Delete");

  await pressButton("Delete map");

  await waitFor(() =>
    expect(screen.queryByText("Old burn")).not.toBeOnTheScreen(),
  );
});
