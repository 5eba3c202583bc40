// Other imports load on first use, but this library must register its hooks before any test starts.
import "@testing-library/react-native";
import { pressButton, renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { SnackbarHost } from "../../ui/index.js";
import { getMapData, startMapData } from "../map-data/index.js";
import { ItemActions } from "./ItemActions.js";

async function renderActions() {
  const services = await createTestServices();
  await startMapData(services);
  const mapData = getMapData(services);
  const mapId = mapData.getCurrentMap().id;
  const item = await mapData.createItem(mapId, {
    type: "point",
    name: "Dam",
    geometry: { type: "Point", coordinates: [134, -27] },
  });

  renderWithServices(
    <>
      <ItemActions item={item} centre={{ lat: -27, lon: 134 }} canEdit />
      <SnackbarHost />
    </>,
    services,
  );
  return { listItems: () => mapData.listItems(mapId) };
}

afterEach(() => jest.useRealTimers());

test("Delete removes the item", async () => {
  const { listItems } = await renderActions();

  await pressButton("Delete");

  expect(await listItems()).toEqual([]);
});

test("Undo restores a deleted item", async () => {
  const { listItems } = await renderActions();
  await pressButton("Delete");

  await pressButton("Undo");

  expect(await listItems()).toMatchObject([{ name: "Dam" }]);
});
