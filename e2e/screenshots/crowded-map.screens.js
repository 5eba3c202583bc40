import { defineScreens, startServer } from "../harness/index.js";

const CROWDED_CENTRE = { lat: -33.7, lon: 150.29 };
const SEGMENT_COUNT = 130;
const SEGMENT_INTERVAL_MS = 320_000;

/** Returns the fixes of a patrol that lost signal after every second fix. */
function buildBrokenPatrol() {
  const startTime = Date.now() - SEGMENT_COUNT * SEGMENT_INTERVAL_MS;

  return Array.from({ length: 2 * SEGMENT_COUNT }, (_, index) => ({
    lat: CROWDED_CENTRE.lat + (0.002 + index / 40_000) * Math.sin(index / 14),
    lon: CROWDED_CENTRE.lon + (0.002 + index / 40_000) * Math.cos(index / 14),
    at:
      startTime +
      (Math.floor(index / 2) + 1) * SEGMENT_INTERVAL_MS -
      (index % 2 === 0 ? 15_000 : 0),
  }));
}

function buildRing({ lat, lon }, radiusDeg) {
  const ring = Array.from({ length: 12 }, (_, index) => [
    lon + radiusDeg * Math.cos((index * Math.PI) / 6),
    lat + radiusDeg * Math.sin((index * Math.PI) / 6),
  ]);
  return [...ring, ring[0]];
}

function buildPatchyBurn() {
  const holes = Array.from({ length: 320 }, (_, index) => {
    const distanceDeg = 0.0007 * Math.sqrt(index + 0.5);
    const centre = {
      lat: CROWDED_CENTRE.lat + distanceDeg * Math.sin(2.4 * index),
      lon: CROWDED_CENTRE.lon + distanceDeg * Math.cos(2.4 * index),
    };
    return buildRing(centre, 0.00015 + 0.00005 * (index % 7));
  });
  return {
    type: "polygon",
    symbolCode: "aahs-burnt-area",
    geometry: {
      type: "Polygon",
      coordinates: [buildRing(CROWDED_CENTRE, 0.014), ...holes],
    },
  };
}

defineScreens("crowded-map", async ({ t, openPhone }) => {
  const server = await startServer(t);
  const account = await server.signIn("owner@example.org");
  const { apiClient, user } = await server.createUser({
    callsign: "Ridge 2",
    displayName: "Jo Park",
  });
  await account.apiClient.addMember(server.exerciseMapId, {
    email: user.email,
    role: "viewer",
  });
  await apiClient.publishPositions(server.exerciseMapId, buildBrokenPatrol());
  const phone = await openPhone({ server, account });
  const showCentre = () =>
    phone.runInApp(
      ({ services, getFeature }, centre) =>
        getFeature("map").getMapCamera(services).moveTo({ centre, zoom: 14 }),
      CROWDED_CENTRE,
    );

  await phone.openSharedMap(server.exerciseMapId);
  await phone.openRoute("/crews");
  await phone.page
    .getByText(/^Ridge 2 \(/)
    .last()
    .scrollIntoViewIfNeeded();
  await phone.capture("same-callsign");

  await phone.press(/^Ridge 2 \(Jo Park/);
  await phone.waitForText("older track sections");
  await phone.capture("track");
  await phone.press("Close");

  await phone.press("Layers");
  await phone.press(/^Crew tracks/, "switch");
  await phone.press("Close");
  await showCentre();
  await phone.waitForText("older track sections");
  await phone.capture("tracks");

  await phone.runInApp(async ({ services, getFeature }, item) => {
    const mapData = getFeature("map-data").getMapData(services);
    const { id } = await mapData.createMap({ name: "Patchy burn" });
    await mapData.createItem(id, item);
    await mapData.switchMap(id);
  }, buildPatchyBurn());
  await phone.waitForText("Patchy burn");
  await showCentre();
  await phone.waitForText("more gaps");
  await phone.capture("holes");
});
