import { randomUUID } from "node:crypto";
import { defineScreens, startServer } from "../harness/index.js";

defineScreens("sync-loss", async ({ t, openPhone }) => {
  const server = await startServer(t);
  const account = await server.signIn("owner@example.org");
  const phone = await openPhone({ server, account, route: "/sync" });
  await phone.openSharedMap(server.exerciseMapId);
  await phone.waitForText("Synced at");
  const item = await phone.runInApp(async ({ services, getFeature }) => {
    const mapData = getFeature("map-data").getMapData(services);
    const mapId = mapData.getCurrentMap().id;
    const items = await mapData.listItems(mapId);
    const { id } = items.filter(({ type }) => type === "point")[1];

    await mapData.updateMapSettings(mapId, { isSharingLocation: true });
    await mapData.updateItem(mapId, id, {
      notes: "Draught from the east bank only",
    });
    await getFeature("sync").getSyncEngine(services).syncNow();
    return { id };
  });

  const { apiClient } = await server.signIn("editor@example.org");
  await apiClient.pushEdits(server.exerciseMapId, [
    {
      id: randomUUID(),
      entity: "item",
      entityId: item.id,
      op: "update",
      payload: { notes: "Dam is dry. Fill at the hall." },
      replacedFields: ["notes"],
      baseVersion: 2,
      updatedAt: Date.now(),
    },
  ]);
  await phone.waitForText("replaced your change");
  await phone.capture("overwritten");
  await phone.press(/Replaced by Ridge 2/);
  await phone.capture("overwritten-note");
  await phone.press("Close");

  await phone.press("Back");
  await account.apiClient.archiveMap(server.exerciseMapId);
  await phone.waitForText("Location sharing ended");
  await phone.capture("sharing-ended");
  await phone.press("OK");
  await account.apiClient.restoreMap(server.exerciseMapId);

  await phone.openRoute("/sync");
  await phone.press(/Replaced by Ridge 2/);
  await phone.waitForText("Send again");
  await phone.setDevice({ isOnline: false });
  await phone.press("Send again");

  await account.apiClient.deleteMe();
  await phone.setDevice({ isOnline: true });
  await phone.waitForText("Your account was deleted");
  await phone.capture("account-deleted");
});
