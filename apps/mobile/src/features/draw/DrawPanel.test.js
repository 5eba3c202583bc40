import { fireEventAsync, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { getMapData, startMapData } from "../map-data/index.js";
import { startSession } from "../session/index.js";
import { DrawPanel } from "./DrawPanel.js";

const WATER_POINT = {
  type: "point",
  name: "Water Point",
  symbolSet: "AAHS",
  symbolCode: "aahs-water-point",
  geometry: { type: "Point", coordinates: [134, -27] },
};

async function renderPanel({ savedItems = [], position, editedIndex } = {}) {
  const services = await createTestServices({ device: { hasFix: false } });
  await startSession(services);
  await startMapData(services);
  const mapData = getMapData(services);
  const mapId = mapData.getCurrentMap().id;
  const { itemIds } = await mapData.importItems(mapId, savedItems);

  renderWithServices(
    <DrawPanel position={position} itemId={itemIds[editedIndex]} />,
    services,
    { routes: { subscription: () => <Text>Subscription</Text> } },
  );
  return { listItems: () => mapData.listItems(mapId) };
}

const press = (name, role = "button") =>
  fireEventAsync.press(screen.getByRole(role, { name }));

afterEach(() => jest.useRealTimers());

test("a point is saved at a typed coordinate", async () => {
  const { listItems } = await renderPanel();

  await press("Coordinate");
  await fireEventAsync.changeText(
    screen.getByLabelText("Grid ref or coordinates"),
    "-33.6526, 150.351",
  );
  await press("Use this position");
  await press("Save to My map");

  expect(await listItems()).toMatchObject([
    { geometry: { coordinates: [150.351, -33.6526] } },
  ]);
});

test("My position without a GPS fix says so", async () => {
  await renderPanel();

  await press("My position");

  expect(screen.getByText(/No GPS fix yet/)).toBeOnTheScreen();
});

test("a label needs text", async () => {
  await renderPanel();
  await press("Label");
  await press("Add point");

  await press("Save to My map");

  expect(
    screen.getByText("Type the text to show on the map"),
  ).toBeOnTheScreen();
});

test("saving at the item limit opens Subscription", async () => {
  const savedItems = Array(200).fill(WATER_POINT);
  await renderPanel({ savedItems, position: { lat: -27, lon: 134 } });

  await press("Save to My map");

  expect(await screen.findByText("Subscription")).toBeOnTheScreen();
});

test("an item named after its symbol is renamed with a new symbol", async () => {
  const { listItems } = await renderPanel({
    savedItems: [WATER_POINT],
    editedIndex: 0,
  });

  await press("Helipad", "radio");
  await press("Save changes");

  expect(await listItems()).toMatchObject([{ name: "Helipad" }]);
});
