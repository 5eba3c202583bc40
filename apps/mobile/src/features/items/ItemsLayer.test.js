import { act } from "@testing-library/react-native";
import { useEffect } from "react";
import { renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { getMapData, startMapData } from "../map-data/index.js";
import { getMapCamera } from "../map/index.js";
import { getPositionTracker, OwnPositionLayer } from "../position/index.js";
import { ScenePrimitives } from "../scene/index.js";
import { startSession } from "../session/index.js";
import { ItemsLayer } from "./ItemsLayer.js";

/** Returns points and patterned lines on a grid that fills the default view of Australia. */
function buildItems(itemCount) {
  const columnCount = Math.ceil(Math.sqrt(itemCount));

  return Array.from({ length: itemCount }, (_, index) => {
    const lon = 116 + (36 * (index % columnCount)) / columnCount;
    const lat = -50 + (50 * Math.floor(index / columnCount)) / columnCount;
    if (index % 2 === 0)
      return {
        type: "point",
        name: `Point ${index}`,
        geometry: { type: "Point", coordinates: [lon, lat] },
      };
    return {
      type: "line",
      symbolCode: "aahs-fire-control-line",
      geometry: {
        type: "LineString",
        coordinates: [
          [lon, lat],
          [lon + 8, lat],
        ],
      },
    };
  });
}

/** Renders the layer with map components that record their mounts and renders. */
async function renderLayer(itemCount, otherLayer) {
  const recording = { mountedCount: 0, renderedProps: [] };
  function MapChild(props) {
    useEffect(() => {
      recording.renderedProps.push(props);
    });
    useEffect(() => {
      recording.mountedCount++;
      return () => void recording.mountedCount--;
    }, []);
    return null;
  }

  const services = await createTestServices({
    device: { plan: "pro" },
    mapComponents: {
      Marker: MapChild,
      Polyline: MapChild,
      Polygon: MapChild,
      Circle: "Circle",
    },
  });
  await startSession(services);
  await startMapData(services);
  const mapData = getMapData(services);
  const mapId = mapData.getCurrentMap().id;
  const { itemIds } = await mapData.importItems(mapId, buildItems(itemCount));
  getMapCamera(services).updateViewport({ widthPt: 390, heightPt: 844 });

  renderWithServices(
    <>
      <ItemsLayer />
      <OwnPositionLayer />
      {otherLayer}
    </>,
    services,
  );
  // The first wait ends with the items mounted, and the second with their labels no longer tracked.
  await act(() => jest.advanceTimersByTimeAsync(100));
  await act(() => jest.advanceTimersByTimeAsync(600));
  recording.renderedProps = [];

  return {
    services,
    recording,
    renameFirstItem: (name) => mapData.updateItem(mapId, itemIds[0], { name }),
  };
}

afterEach(() => jest.useRealTimers());

test("1,000 items and 200 markers of other layers mount at most 400 map children", async () => {
  const markers = Array.from({ length: 200 }, (_, index) => ({
    key: `hotspot/${index}`,
    coordinate: [134, -27],
    markerId: "plain--red",
  }));

  const { recording } = await renderLayer(
    1000,
    <ScenePrimitives scene={{ markers }} />,
  );

  expect(recording.mountedCount).toBeGreaterThan(300);
  expect(recording.mountedCount).toBeLessThanOrEqual(400);
});

test("a GPS fix re-renders only the user's own marker", async () => {
  const { services, recording } = await renderLayer(20);

  await act(() =>
    getPositionTracker(services).receiveFixes([
      { lat: -27, lon: 134, acc: 5, t: services.clock.now() },
    ]),
  );

  expect(recording.renderedProps.map(({ coordinate }) => coordinate)).toEqual([
    { latitude: -27, longitude: 134 },
  ]);
});

test("renaming an item re-renders only its label", async () => {
  const { recording, renameFirstItem } = await renderLayer(20);

  await act(() => renameFirstItem("Dam"));

  expect(
    recording.renderedProps.map(({ accessibilityLabel }) => accessibilityLabel),
  ).toEqual(["Dam"]);
});
