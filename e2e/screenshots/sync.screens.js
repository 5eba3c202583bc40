import { randomUUID } from "node:crypto";
import { defineScreens, startServer } from "../harness/index.js";

/** Makes four edits, and returns the items of the last two. */
function editItems(phone) {
  return phone.runInApp(async ({ services, getFeature }) => {
    const mapData = getFeature("map-data").getMapData(services);
    const mapId = mapData.getCurrentMap().id;
    const items = await mapData.listItems(mapId);
    const points = items.filter(({ type }) => type === "point");

    await mapData.updateItem(
      mapId,
      items.find(({ type }) => type === "line").id,
      { colour: "#B5211A", notes: `Seen at ${Date.now()}` },
    );
    await mapData.createItem(mapId, {
      ...points[0],
      id: null,
      name: "Falling tree",
    });
    await mapData.updateItem(mapId, points[1].id, {
      notes: "Draught from the east bank only",
    });
    await mapData.updateItem(mapId, points[2].id, {
      notes: "Two tankers still here until 18:00.",
    });
    return points.slice(1, 3);
  });
}

defineScreens("sync", async ({ t, openPhone }) => {
  const server = await startServer(t);
  const phone = await openPhone({
    server,
    account: await server.signIn("owner@example.org"),
    route: "/sync",
  });
  await phone.openSharedMap(server.exerciseMapId);
  await phone.waitForText("Synced at");
  await phone.capture("synced");

  await phone.setDevice({ isOnline: false });
  const [changedItem, deletedItem] = await editItems(phone);
  const { apiClient } = await server.signIn("editor@example.org");
  await apiClient.pushEdits(server.exerciseMapId, [
    {
      id: randomUUID(),
      entity: "item",
      entityId: changedItem.id,
      op: "update",
      payload: { notes: "Dam is dry. Fill at the hall." },
      baseVersion: 1,
      updatedAt: Date.now() - 60_000,
    },
    {
      id: randomUUID(),
      entity: "item",
      entityId: deletedItem.id,
      op: "delete",
      baseVersion: 1,
      updatedAt: Date.now(),
    },
  ]);
  await phone.setDevice({ isOnline: true });
  await phone.waitForText("The work is kept below");
  await phone.capture("notice");
  await phone.press(/Ridge 2’s version/);
  await phone.capture("replaced");
  await phone.press("Close");

  await phone.setDevice({ isOnline: false });
  await editItems(phone);
  await phone.waitForText("Note changed");
  await phone.page.getByText("Offline since").scrollIntoViewIfNeeded();
  await phone.capture("offline");
  await phone.press(/Deleted by Ridge 2/);
  await phone.capture("not-sent");
  await phone.press("Copy to a private map");
  await phone.capture("copy");
  await phone.press("Close");
  await phone.press(/^All \d edits/);
  await phone.capture("not-sent-all");
  await phone.press("Discard");
  await phone.capture("discard");
  await phone.press("Close");

  await phone.setDevice({ isOnline: true });
  await phone.runInApp(async ({ services, getFeature }) => {
    await getFeature("session").getApiClient(services).signOut();
    await getFeature("sync").getSyncEngine(services).syncNow();
  });
  await phone.page.getByText("Your session has ended").scrollIntoViewIfNeeded();
  await phone.capture("expired");
});
