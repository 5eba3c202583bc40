import { createStore } from "zustand/vanilla";
import { createTestServices } from "../../../test/services.js";
import { getMapData, startMapData } from "../map-data/index.js";
import { getSession } from "../session/index.js";
import {
  followEndedSharing,
  INITIAL_ENDED_SHARING_STATE,
} from "./ended-sharing.js";

const SERVER_MAP = {
  id: "map-1",
  name: "Kestrel",
  state: "active",
  role: "viewer",
  updatedAt: 0,
};
const USER = { id: "user-1" };

async function startSharing() {
  const services = await createTestServices();
  const session = getSession(services);
  const mapData = getMapData(services);
  const store = createStore(() => INITIAL_ENDED_SHARING_STATE);
  await startMapData(services);
  followEndedSharing({ store, session, mapData });

  const receiveMaps = (maps) =>
    mapData.replication.pullMapList({ listMaps: () => ({ maps }) }, USER);
  const setSharing = (isSharingLocation) =>
    mapData.updateMapSettings("map-1", { isSharingLocation });
  await session.signIn({ token: "token", user: USER });
  await receiveMaps([SERVER_MAP]);
  await setSharing(true);

  const listReasons = () =>
    store.getState().endedMaps.map(({ reason }) => reason);
  return { session, receiveMaps, setSharing, listReasons };
}

test("archiving a map is reported as the end of sharing", async () => {
  const { receiveMaps, listReasons } = await startSharing();

  await receiveMaps([{ ...SERVER_MAP, state: "archived" }]);

  expect(listReasons()).toEqual(["archived"]);
});

test("removal from a map is reported as the end of sharing", async () => {
  const { receiveMaps, listReasons } = await startSharing();

  await receiveMaps([]);

  expect(listReasons()).toEqual(["removed"]);
});

test("switching sharing off is not reported", async () => {
  const { setSharing, listReasons } = await startSharing();

  await setSharing(false);

  expect(listReasons()).toEqual([]);
});

test("signing out is not reported", async () => {
  const { session, listReasons } = await startSharing();

  await session.signOut();

  expect(listReasons()).toEqual([]);
});

test("sharing again on a restored map withdraws the report", async () => {
  const { receiveMaps, setSharing, listReasons } = await startSharing();
  await receiveMaps([{ ...SERVER_MAP, state: "archived" }]);
  await receiveMaps([SERVER_MAP]);

  await setSharing(true);

  expect(listReasons()).toEqual([]);
});
