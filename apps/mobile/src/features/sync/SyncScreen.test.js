import { screen, waitFor } from "@testing-library/react-native";
import { pressButton, renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { getMapData, startMapData } from "../map-data/index.js";
import { getSession } from "../session/index.js";
import { getSyncEngine } from "./sync-instance.js";
import { SyncScreen } from "./SyncScreen.js";

function buildRefusedItemNotice(name) {
  const fields = {
    name,
    type: "point",
    geometry: { type: "Point", coordinates: [150, -33] },
  };
  return {
    id: `notice-${name}`,
    accountId: "user-1",
    mapId: "map-1",
    mapName: "Kestrel",
    reason: "map_archived",
    entity: "item",
    entityId: `item-${name}`,
    fields,
    unsentEdit: { op: "create", payload: fields },
  };
}

async function createSignedInServices(userId) {
  jest.useRealTimers();
  const services = await createTestServices();
  await startMapData(services);
  await getSession(services).signIn({ token: "token", user: { id: userId } });
  return services;
}

async function renderRefusedItems(itemNames, userId = "user-1") {
  const services = await createSignedInServices(userId);
  const mapData = getMapData(services);
  await mapData.storage.changeNotices({
    notices: itemNames.map(buildRefusedItemNotice),
  });

  renderWithServices(<SyncScreen />, services);
  return mapData;
}

test("edits refused for one reason share one notice", async () => {
  await renderRefusedItems(["Dam", "Helipad"]);

  expect(screen.getAllByText("“Kestrel” was archived")).toHaveLength(1);
});

test("another account's notices are not shown", async () => {
  await renderRefusedItems(["Dam"], "user-2");

  expect(screen.getByText("Nothing waiting")).toBeOnTheScreen();
});

test("a deleted account's unsent work is shown signed out", async () => {
  const services = await createSignedInServices("user-1");
  const session = getSession(services);
  await getMapData(services).storage.changeNotices({
    notices: [buildRefusedItemNotice("Dam")],
  });
  session.store.setState({
    status: "signedOut",
    user: null,
    deletedAccountId: "user-1",
    keepsUnsentWork: true,
  });
  await session.deleteAccountData();

  renderWithServices(<SyncScreen />, services);

  expect(screen.getByText("Dam")).toBeOnTheScreen();
});

test("dismissing a notice keeps its content under Not sent", async () => {
  await renderRefusedItems(["Dam"]);

  await pressButton("Dismiss");

  await waitFor(() =>
    expect(screen.queryByText("Dismiss")).not.toBeOnTheScreen(),
  );
  expect(screen.getByText("Dam")).toBeOnTheScreen();
});

test("copying moves all of Not sent to a private map", async () => {
  const mapData = await renderRefusedItems(["Dam", "Helipad"]);
  await pressButton(/All 2 edits/);
  await pressButton("Copy to a private map");

  await pressButton("My map");

  await screen.findByText("Nothing waiting");
  expect(mapData.getCurrentMap().itemCount).toBe(2);
});

test("a waiting photo is not reported as synced", async () => {
  const services = await createSignedInServices("user-1");
  getSyncEngine(services).store.setState({ lastSyncedAt: 1_000 });

  renderWithServices(<SyncScreen uploadCount={1} />, services);

  expect(await screen.findByText("Photos still to send")).toBeOnTheScreen();
});
