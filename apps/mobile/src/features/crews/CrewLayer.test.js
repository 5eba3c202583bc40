import { screen } from "@testing-library/react-native";
import { renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { getMapData, startMapData } from "../map-data/index.js";
import { getCrewPositions } from "./crew-instances.js";
import { CrewLayer } from "./CrewLayer.js";

const NOW_MS = 1_800_000_000_000;

async function renderMarkerLabels({ ageMinutes, isSharing = true }) {
  jest.useRealTimers();
  const services = await createTestServices({ clock: { now: () => NOW_MS } });
  await startMapData(services);
  const position = {
    userId: "user-2",
    callsign: "Gully 7",
    vehicleType: "tanker",
    lat: -33,
    lon: 150,
    at: NOW_MS - ageMinutes * 60_000,
    isSharing,
  };
  getCrewPositions(services).store.setState({
    positionsByMapId: { [getMapData(services).getCurrentMap().id]: [position] },
  });

  renderWithServices(<CrewLayer />, services);
  return screen
    .queryAllByLabelText(/Gully 7/)
    .map(({ props }) => props.accessibilityLabel);
}

test("a live crew's marker has only its callsign", async () => {
  expect(await renderMarkerLabels({ ageMinutes: 4 })).toEqual(["Gully 7"]);
});

test("a stale crew's marker has its age", async () => {
  expect(await renderMarkerLabels({ ageMinutes: 12 })).toEqual([
    "Gully 7 · 12 min",
  ]);
});

test("a crew that stopped sharing is stale at once", async () => {
  expect(await renderMarkerLabels({ ageMinutes: 1, isSharing: false })).toEqual(
    ["Gully 7 · 1 min"],
  );
});

test("a crew has no marker after 60 minutes", async () => {
  expect(await renderMarkerLabels({ ageMinutes: 61 })).toEqual([]);
});
