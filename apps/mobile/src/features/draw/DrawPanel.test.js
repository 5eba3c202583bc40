import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { getMapData, startMapData } from "../map-data/index.js";
import { getPositionTracker } from "../position/index.js";
import { startSession } from "../session/index.js";
import { getDrawing } from "./drawing-instance.js";
import { DrawPanel } from "./DrawPanel.js";

const NOW_MS = 1_800_000_000_000;
const WATER_POINT = {
  type: "point",
  name: "Water Point",
  symbolSet: "AAHS",
  symbolCode: "aahs-water-point",
  geometry: { type: "Point", coordinates: [134, -27] },
};

async function renderPanel({
  savedItems = [],
  position,
  editedIndex,
  fix,
} = {}) {
  const services = await createTestServices({
    device: { hasFix: false },
    clock: { now: () => NOW_MS },
  });
  await startSession(services);
  await startMapData(services);
  const mapData = getMapData(services);
  const mapId = mapData.getCurrentMap().id;
  const { itemIds } = await mapData.importItems(mapId, savedItems);

  if (fix)
    await getPositionTracker(services).receiveFixes([
      { ...fix, t: services.clock.now() },
    ]);

  renderWithServices(
    <DrawPanel position={position} itemId={itemIds[editedIndex]} />,
    services,
    {
      routes: {
        maps: () => <Text>Maps</Text>,
        subscription: () => <Text>Subscription</Text>,
      },
    },
  );
  return {
    listItems: () => mapData.listItems(mapId),
    archiveMap: () => mapData.archiveMap(mapId),
  };
}

const pressControl = (name, role = "button") =>
  fireEventAsync.press(screen.getByRole(role, { name }));

afterEach(() => jest.useRealTimers());

test("a point is saved at a typed coordinate", async () => {
  const { listItems } = await renderPanel();

  await pressControl("Coordinate");
  await fireEventAsync.changeText(
    screen.getByLabelText("Grid ref or coordinates"),
    "-33.6526, 150.351",
  );
  await pressControl("Use this position");
  await pressControl("Save to My map");

  expect(await listItems()).toMatchObject([
    { geometry: { coordinates: [150.351, -33.6526] } },
  ]);
});

test("a hazard at the user's position is saved in three taps after Draw", async () => {
  const { listItems } = await renderPanel({
    fix: { lat: -33.65, lon: 150.35, acc: 4 },
  });

  await pressControl("My position");
  await pressControl("Tree Down", "radio");
  await pressControl("Save to My map");

  expect(await listItems()).toMatchObject([
    {
      symbolCode: "aahs-tree-down",
      geometry: { coordinates: [150.35, -33.65] },
    },
  ]);
});

test("My position with a poor GPS fix states its accuracy", async () => {
  await renderPanel({ fix: { lat: -33.65, lon: 150.35, acc: 180 } });

  await pressControl("My position");

  expect(screen.getByText(/±180\sm/)).toBeOnTheScreen();
});

test("My position without a GPS fix says so", async () => {
  await renderPanel();

  await pressControl("My position");

  expect(screen.getByText(/No GPS fix yet/)).toBeOnTheScreen();
});

test("a label needs text", async () => {
  await renderPanel();
  await pressControl("Label");
  await pressControl("Add point");

  await pressControl("Save to My map");

  expect(
    screen.getByText("Type the text to show on the map"),
  ).toBeOnTheScreen();
});

test("saving at the item limit opens Subscription", async () => {
  const savedItems = Array(200).fill(WATER_POINT);
  await renderPanel({ savedItems, position: { lat: -27, lon: 134 } });

  await pressControl("Save to My map");

  expect(await screen.findByText("Subscription")).toBeOnTheScreen();
});

test("an item named after its symbol is renamed with a new symbol", async () => {
  const { listItems } = await renderPanel({
    savedItems: [WATER_POINT],
    editedIndex: 0,
  });

  await pressControl("Helipad", "radio");
  await pressControl("Save changes");

  expect(await listItems()).toMatchObject([{ name: "Helipad" }]);
});

test("a drawing that an archived map refuses leads to the other maps", async () => {
  const { archiveMap } = await renderPanel({
    position: { lat: -27, lon: 134 },
  });
  await act(archiveMap);

  await pressControl("Save to My map");
  await pressControl("Switch map");

  expect(await screen.findByText("Maps")).toBeOnTheScreen();
});

test("an unfinished drawing has no leg to the crosshair while it blocks a new one", async () => {
  const services = await createTestServices();
  await startSession(services);
  await startMapData(services);
  const drawing = getDrawing(services);
  drawing.startNewItem({});
  drawing.changeSketch((sketch) => ({
    ...sketch,
    type: "line",
    vertices: [[134, -27]],
    isAiming: true,
  }));

  renderWithServices(<DrawPanel position={{ lat: -28, lon: 135 }} />, services);

  expect(drawing.getDraft().sketch.isAiming).toBe(false);
});
