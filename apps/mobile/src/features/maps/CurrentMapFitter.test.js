import { act } from "@testing-library/react-native";
import { renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { getMapData, startMapData } from "../map-data/index.js";
import { getMapCamera, getPanelStore } from "../map/index.js";
import { CurrentMapFitter } from "./CurrentMapFitter.js";

/** Switches to a map with one item while `panel` is open, closes it, and returns the bounds that were fitted. */
async function listFittedBounds(panel) {
  jest.useRealTimers();
  const services = await createTestServices();
  await startMapData(services);
  const mapData = getMapData(services);
  const { id } = await mapData.createMap({ name: "Kestrel" });
  await mapData.createItem(id, {
    type: "point",
    geometry: { type: "Point", coordinates: [150, -33] },
  });
  const fitBounds = jest.spyOn(getMapCamera(services), "fitBounds");
  const panelStore = getPanelStore(services);
  panelStore.setState({ panel });

  renderWithServices(<CurrentMapFitter />, services);
  await act(() => mapData.switchMap(id));
  act(() => panelStore.setState({ panel: null }));
  return fitBounds.mock.calls.map(([bounds]) => bounds);
}

test("switching to a map fits its items", async () => {
  expect(await listFittedBounds(null)).toEqual([[150, -33, 150, -33]]);
});

test("the camera does not move under an open panel, or when it closes", async () => {
  expect(await listFittedBounds({ name: "draw" })).toEqual([]);
});
