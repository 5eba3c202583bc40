import { ApiError } from "@flankline/api-client";
import { createTestServices } from "../../../test/services.js";
import { getMapData, startMapData } from "../map-data/index.js";
import { getSession } from "../session/index.js";
import { createPositionPublisher } from "./create-position-publisher.js";

const ACCOUNT = { token: "token", user: { id: "user-1" } };
const SERVER_MAP = {
  id: "map-1",
  name: "Kestrel",
  state: "active",
  role: "viewer",
  updatedAt: 0,
};

async function startSharing() {
  const services = await createTestServices({ clock: { now: () => 0 } });
  const session = getSession(services);
  const mapData = getMapData(services);
  await startMapData(services);
  await session.signIn(ACCOUNT);
  session.apiClient.joinMap = async () => SERVER_MAP;
  await mapData.joinMap("K7RD4MXP");
  await mapData.updateMapSettings("map-1", { isSharingLocation: true });

  const requests = [];
  async function recordRequest(request) {
    if (!services.network.isOnline())
      throw new ApiError({ code: "network_error", message: "Network Error" });
    requests.push(request);
  }
  session.createAccountClient = () => ({
    publishPositions: (mapId, fixes) =>
      recordRequest(fixes.map(({ at }) => at / 1000)),
    stopSharingPosition: () => recordRequest("stop"),
  });

  const releaseGps = jest.fn();
  const positionTracker = {
    acquireGps: jest.fn(() => releaseGps),
    subscribeToFixes: jest.fn(),
  };
  const publisher = createPositionPublisher({
    ...services,
    session,
    mapData,
    positionTracker,
  });
  publisher.startPublishing();

  const [receiveFixes] = positionTracker.subscribeToFixes.mock.calls[0];
  async function deliverFixes(timesSeconds, acc = 5) {
    await receiveFixes(
      timesSeconds.map((seconds) => ({
        lat: -33,
        lon: 150,
        acc,
        t: seconds * 1000,
      })),
    );
    await waitForPromises();
  }
  return {
    services,
    session,
    mapData,
    requests,
    positionTracker,
    releaseGps,
    deliverFixes,
  };
}

const waitForPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

test("one fix is published every 15 s", async () => {
  const { requests, deliverFixes } = await startSharing();

  for (const seconds of [0, 5, 14, 15, 29, 30]) await deliverFixes([seconds]);

  expect(requests).toEqual([[0], [15], [30]]);
});

test("a fix worse than 50 m is not published", async () => {
  const { requests, deliverFixes } = await startSharing();

  await deliverFixes([0], 51);

  expect(requests).toEqual([]);
});

test("a fix's time is corrected to the server's clock", async () => {
  const { session, requests, deliverFixes } = await startSharing();
  session.setServerTime(3_600_000, 0);

  await deliverFixes([0]);

  expect(requests).toEqual([[3_600]]);
});

test("offline fixes are sent later as history, before the end of sharing", async () => {
  const { services, mapData, requests, deliverFixes } = await startSharing();
  services.simulator.setState({ isOnline: false });
  await deliverFixes([0, 15, 30]);
  await mapData.updateMapSettings("map-1", { isSharingLocation: false });

  services.simulator.setState({ isOnline: true });
  await waitForPromises();

  expect(requests).toEqual([[0, 15, 30], "stop"]);
});

test("after a long outage the first request has the present position", async () => {
  const { services, requests, deliverFixes } = await startSharing();
  services.simulator.setState({ isOnline: false });
  await deliverFixes(Array.from({ length: 101 }, (_, index) => index * 15));

  services.simulator.setState({ isOnline: true });
  await waitForPromises();

  expect(requests.map((times) => times.at(-1))).toEqual([1_500, 0]);
});

test("sharing that is switched off and on again offline is not stopped", async () => {
  const { services, mapData, requests, deliverFixes } = await startSharing();
  services.simulator.setState({ isOnline: false });
  for (const isSharingLocation of [false, true])
    await mapData.updateMapSettings("map-1", { isSharingLocation });
  await deliverFixes([0]);

  services.simulator.setState({ isOnline: true });
  await waitForPromises();

  expect(requests).toEqual([[0]]);
});

test("sharing keeps GPS running in the background", async () => {
  const { positionTracker } = await startSharing();

  expect(positionTracker.acquireGps.mock.calls).toEqual([
    [{ isBackground: true }],
  ]);
});

test("archiving the map ends sharing", async () => {
  const { session, mapData, releaseGps } = await startSharing();
  session.apiClient.archiveMap = async () => ({
    ...SERVER_MAP,
    state: "archived",
  });

  await mapData.archiveMap("map-1");

  expect(releaseGps).toHaveBeenCalledTimes(1);
});

test("sharing stays off after signing out and in again", async () => {
  const { session, mapData } = await startSharing();
  await session.signOut();
  await waitForPromises();

  await session.signIn(ACCOUNT);

  expect(mapData.getMap("map-1").settings.isSharingLocation).toBe(false);
});
