import { createTestServices } from "../../../test/services.js";
import { openStorage } from "../../runtime/index.js";
import { getSession } from "../session/index.js";
import { getMapData, startMapData } from "./index.js";

const POINT = {
  type: "point",
  geometry: { type: "Point", coordinates: [150.34, -33.65] },
};
const PHOTO = { lat: -33.65, lon: 150.34, takenAt: 1_000 };

async function openMapData(services) {
  await startMapData(services);
  const mapData = getMapData(services);
  return { services, mapData, mapId: mapData.getCurrentMap().id };
}

const installApp = async () => openMapData(await createTestServices());

async function restartApp(services) {
  const newServices = { ...services };
  await openStorage(newServices);
  return openMapData(newServices);
}

const listMapNames = (mapData) =>
  mapData.store.getState().maps.map(({ name }) => name);

describe("private maps", () => {
  test("the first launch creates My map, and the second creates no other", async () => {
    const { services } = await installApp();

    const { mapData } = await restartApp(services);

    expect(listMapNames(mapData)).toEqual(["My map"]);
  });

  test("the current map survives a restart", async () => {
    const { services, mapData } = await installApp();
    const { id } = await mapData.createMap({ name: "  Water points " });
    await mapData.switchMap(id);

    const restarted = await restartApp(services);

    expect(restarted.mapData.getCurrentMap().name).toBe("Water points");
  });

  test("deleting the only map leaves a new, empty one", async () => {
    const { services, mapData, mapId } = await installApp();
    await mapData.createItem(mapId, POINT);

    await mapData.deleteMap(mapId);

    expect(mapData.getCurrentMap()).toMatchObject({
      name: "My map",
      itemCount: 0,
    });
    expect(await services.database.all("SELECT id FROM map_entities")).toEqual(
      [],
    );
  });

  test("simultaneous requests cannot exceed the free plan's three maps", async () => {
    const { mapData } = await installApp();

    const results = await Promise.allSettled(
      ["A", "B", "C"].map((name) => mapData.createMap({ name })),
    );

    expect(results.map(({ reason }) => reason?.code)).toEqual([
      undefined,
      undefined,
      "map_limit",
    ]);
  });

  test("an archived map refuses edits", async () => {
    const { mapData, mapId } = await installApp();
    await mapData.archiveMap(mapId);

    await expect(mapData.createItem(mapId, POINT)).rejects.toMatchObject({
      code: "read_only",
    });
  });

  test("a private map queues nothing for the server", async () => {
    const { mapData, mapId } = await installApp();

    await mapData.createItem(mapId, POINT);

    expect(mapData.getCurrentMap().pendingCount).toBe(0);
  });
});

describe("items", () => {
  test("an edited item survives a restart", async () => {
    const { services, mapData, mapId } = await installApp();
    const { id } = await mapData.createItem(mapId, POINT);
    await mapData.updateItem(mapId, id, { name: "O'Brien's \"dam\"; --" });

    const restarted = await restartApp(services);

    expect(await restarted.mapData.listItems(mapId)).toMatchObject([
      { ...POINT, name: "O'Brien's \"dam\"; --" },
    ]);
  });

  test("an unchanged item keeps its identity", async () => {
    const { mapData, mapId } = await installApp();
    const [first, second] = await mapData.changeItems(mapId, {
      create: [POINT, POINT],
    });

    await mapData.updateItem(mapId, second.id, { name: "Changed" });

    expect((await mapData.listItems(mapId))[0]).toBe(first);
  });

  test("a failed write shows nothing", async () => {
    const { services, mapData, mapId } = await installApp();
    jest
      .spyOn(services.database, "transaction")
      .mockRejectedValueOnce(new Error("disk is full"));

    await expect(mapData.createItem(mapId, POINT)).rejects.toThrow(
      "disk is full",
    );
    expect(await mapData.listItems(mapId)).toEqual([]);
  });

  test("the free plan refuses item 201", async () => {
    const { mapData, mapId } = await installApp();
    await mapData.importItems(mapId, Array(200).fill(POINT));

    await expect(mapData.createItem(mapId, POINT)).rejects.toMatchObject({
      code: "item_limit",
      limit: 200,
    });
  });

  test("a lapsed plan leaves a map over the limit editable", async () => {
    const { services, mapData, mapId } = await installApp();
    await getSession(services).purchasePlan("flankline_pro_annual");
    const { itemIds } = await mapData.importItems(
      mapId,
      Array(201).fill(POINT),
    );
    getSession(services).store.setState({ purchase: { expiresAt: 0 } });

    const item = await mapData.updateItem(mapId, itemIds[200], {
      name: "Still mine",
    });

    expect([item.name, mapData.getCurrentMap().limits.itemsPerMap]).toEqual([
      "Still mine",
      200,
    ]);
  });

  test("an import with one invalid item writes nothing", async () => {
    const { mapData, mapId } = await installApp();

    await expect(
      mapData.importItems(mapId, [POINT, { ...POINT, type: "line" }]),
    ).rejects.toMatchObject({ code: "invalid_entity" });
    expect(await mapData.listItems(mapId)).toEqual([]);
  });

  test("undoing an import removes only its items", async () => {
    const { mapData, mapId } = await installApp();
    const item = await mapData.createItem(mapId, POINT);
    const { undo } = await mapData.importItems(mapId, [item, POINT]);

    await undo();

    expect(await mapData.listItems(mapId)).toEqual([item]);
  });

  test("saving a track twice under one item id stores it once", async () => {
    const { mapData, mapId } = await installApp();
    const item = {
      id: "line-1",
      type: "line",
      geometry: {
        type: "LineString",
        coordinates: [
          [150, -33],
          [151, -33],
        ],
      },
    };
    const segments = [[{ lat: -33, lon: 150, alt: 900, t: 1_000, acc: 4 }]];

    await mapData.saveTrack(mapId, { trackId: "track-1", item, segments });
    await mapData.saveTrack(mapId, { trackId: "track-1", item, segments });

    expect(await mapData.getTrackSegments(mapId, "line-1")).toEqual(segments);
  });
});

describe("photos", () => {
  test("the free plan refuses a sixth photo on an item", async () => {
    const { mapData, mapId } = await installApp();
    const { id: itemId } = await mapData.createItem(mapId, POINT);
    for (let count = 0; count < 5; count++)
      await mapData.createPhoto(mapId, { ...PHOTO, itemId });

    await expect(
      mapData.createPhoto(mapId, { ...PHOTO, itemId }),
    ).rejects.toMatchObject({ code: "photo_limit" });
  });

  test("a deleted item's photo is hidden", async () => {
    const { mapData, mapId } = await installApp();
    const { id: itemId } = await mapData.createItem(mapId, POINT);
    await mapData.createPhoto(mapId, { ...PHOTO, id: "photo-1", itemId });

    await mapData.deleteItem(mapId, itemId);

    expect(await mapData.listPhotos(mapId)).toEqual([]);
  });

  test("the file of a deleted item's photo is retained", async () => {
    const { mapData, mapId } = await installApp();
    const { id: itemId } = await mapData.createItem(mapId, POINT);
    await mapData.createPhoto(mapId, { ...PHOTO, id: "photo-1", itemId });

    await mapData.deleteItem(mapId, itemId);

    expect(await mapData.listRetainedPhotoIds()).toEqual(new Set(["photo-1"]));
  });
});

test("copying Not sent keeps each different version of one item", async () => {
  const { mapData, mapId } = await installApp();
  const notices = ["First", "Second", "Second"].map((notes, index) => ({
    id: `notice-${index}`,
    entity: "item",
    entityId: "item-1",
    fields: { ...POINT, notes },
    unsentEdit: { op: "update", payload: { notes } },
  }));

  await mapData.copyUnsentToMap(notices, mapId);

  expect(await mapData.listItems(mapId)).toMatchObject([
    { notes: "First" },
    { notes: "Second" },
  ]);
});
