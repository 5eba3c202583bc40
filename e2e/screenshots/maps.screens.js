import { defineScreens, startServer } from "../harness/index.js";

function createOtherMaps(phone) {
  return phone.runInApp(async ({ services, getFeature }) => {
    const mapData = getFeature("map-data").getMapData(services);
    const items = await mapData.listItems(mapData.getCurrentMap().id);

    async function createMap(name, kind, itemType) {
      const { id } = await mapData.createMap({ name, kind });
      await mapData.importItems(
        id,
        items.filter(({ type }) => type === itemType).slice(0, 3),
      );
      return id;
    }
    await createMap("My water points", "private", "point");
    await createMap("Banksia Spur burn", "shared", "line");
    const finishedMapId = await createMap(
      "Currawong Gap fire",
      "shared",
      "polygon",
    );
    await getFeature("sync").getSyncEngine(services).syncNow();
    await mapData.archiveMap(finishedMapId);
  });
}

defineScreens(
  "maps",
  async ({ t, openPhone }) => {
    const server = await startServer(t);
    const phone = await openPhone({ server });
    await phone.press(/^My map/);
    await phone.waitForText("No items");
    await phone.capture("first-run");
    await phone.press("Shared", "radio");
    await phone.capture("empty-filter");
    await phone.press("New map");
    await phone.capture("new");
    await phone.press("Close");
    await phone.press("All", "radio");
    await phone.press("Options for My map");
    await phone.press("Share this map");
    await phone.capture("share");
    await phone.press("Close");

    const { token, user } = await server.signIn("owner@example.org");
    await phone.runInApp(
      ({ services, getFeature }, account) =>
        getFeature("session").getSession(services).signIn(account),
      { token, user },
    );
    await phone.openSharedMap(server.exerciseMapId);
    await createOtherMaps(phone);
    await phone.waitForText("read-only");
    await phone.capture("list");
    await phone.press("Options for Kestrel Ridge exercise");
    await phone.capture("menu");
    await phone.press("Delete");
    await phone.capture("delete");
    await phone.press("Keep it");

    await phone.press("Options for Banksia Spur burn");
    await phone.press("Rename");
    await phone.page
      .getByLabel("Name")
      .fill("Banksia Spur hazard reduction, block 4");
    await phone.capture("rename");
    await phone.press("Save");
    await phone.press("Shared", "radio");
    await phone.page.getByText("Not downloaded").scrollIntoViewIfNeeded();
    await phone.capture("long-name");

    await phone.press("New map");
    await phone.page.getByLabel("Name").fill("Lyrebird Creek fire");
    await phone.press(/^Shared Syncs/, "radio");
    await phone.press("Create map");
    await phone.waitForText("Invite, valid to");
    await phone.press("Options for Lyrebird Creek fire");
    await phone.press("Archive");
    await phone.capture("archive");
  },
  { includesTablet: true },
);
