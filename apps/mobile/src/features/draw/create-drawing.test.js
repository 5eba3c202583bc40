import { createTestServices } from "../../../test/services.js";
import { getMapData, startMapData } from "../map-data/index.js";
import { getSession, startSession } from "../session/index.js";
import { flipSketch } from "../sketch/index.js";
import { getDrawing } from "./drawing-instance.js";

const POSITION = { lat: 0, lon: 0 };
const A = [0, 0];
const B = [4, 0];
const C = [4, 4];
const D = [0, 4];
const LINE = {
  type: "line",
  name: "Trail",
  geometry: { type: "LineString", coordinates: [A, B, C] },
};

async function startPhone(overrides) {
  const services = await createTestServices(overrides);
  await startSession(services);
  await startMapData(services);
  const mapData = getMapData(services);
  const mapId = mapData.getCurrentMap().id;
  const drawing = getDrawing(services);

  return {
    database: services.database,
    mapData,
    mapId,
    drawing,
    signIn: (id) =>
      getSession(services).signIn({ token: "token", user: { id } }),
    listItems: () => mapData.listItems(mapId),
    changeFields: (changes) =>
      drawing.setFields({ ...drawing.getFields(), ...changes }),
  };
}

async function startEditing(fields, position = POSITION) {
  const phone = await startPhone();
  const item = await phone.mapData.createItem(phone.mapId, fields);
  phone.drawing.startEdit(item, position);
  return { ...phone, item };
}

test("a draft and its typed notes are saved after a restart", async () => {
  const phone = await startPhone();
  phone.drawing.startNewItem({ position: { lat: 4, lon: 0 } });
  phone.changeFields({ notes: "East bank only" });

  const restarted = await startPhone({ database: phone.database });
  await restarted.drawing.saveDraft();

  expect(await restarted.listItems()).toMatchObject([
    { geometry: { coordinates: D }, notes: "East bank only" },
  ]);
});

test("a draft is kept when the map is at its item limit", async () => {
  const { drawing, mapData, mapId } = await startPhone();
  await mapData.importItems(mapId, Array(200).fill(LINE));
  drawing.startNewItem({ position: POSITION });

  await expect(drawing.saveDraft()).rejects.toMatchObject({
    code: "item_limit",
  });

  expect(drawing.getDraft().sketch.vertices).toEqual([A]);
});

test("a draft whose item was written just before a kill does not make a duplicate", async () => {
  const { drawing, mapData, mapId, listItems } = await startPhone();
  drawing.startNewItem({ position: POSITION });
  await mapData.createItem(mapId, {
    id: drawing.getDraft().newItemId,
    type: "point",
    geometry: { type: "Point", coordinates: A },
  });

  await drawing.saveDraft();

  expect(await listItems()).toHaveLength(1);
});

test("one account's draft is hidden from another", async () => {
  const { drawing, signIn } = await startPhone();
  await signIn("first-user");
  drawing.startNewItem({ position: POSITION });

  await signIn("second-user");

  expect(drawing.getDraft()).toBeNull();
});

test("an account's draft survives another account's drawing", async () => {
  const { drawing, signIn } = await startPhone();
  await signIn("first-user");
  drawing.startNewItem({ position: POSITION, name: "Dam" });
  await signIn("second-user");
  drawing.startNewItem({ position: POSITION, name: "Hut" });

  await signIn("first-user");

  expect(drawing.getFields().name).toBe("Dam");
});

test("a draft that was started signed out is kept after signing in", async () => {
  const { drawing, signIn } = await startPhone();
  drawing.startNewItem({ position: POSITION, name: "Dam" });

  await signIn("first-user");

  expect(drawing.getFields().name).toBe("Dam");
});

test("an item with no name takes its symbol's", async () => {
  const { drawing, changeFields, listItems } = await startPhone();
  drawing.startNewItem({ position: POSITION });
  changeFields({ name: " ", symbolSet: "AAHS", symbolCode: "aahs-tree-down" });

  await drawing.saveDraft();

  expect(await listItems()).toMatchObject([{ name: "Tree Down" }]);
});

test("the next point starts with the last saved symbol", async () => {
  const { drawing, changeFields } = await startPhone();
  drawing.startNewItem({ position: POSITION });
  changeFields({ symbolSet: "AAHS", symbolCode: "aahs-hydrant" });
  await drawing.saveDraft();

  drawing.startNewItem({ position: POSITION });

  expect(drawing.getFields().symbolCode).toBe("aahs-hydrant");
});

test("saving a new name keeps a geometry that changed meanwhile", async () => {
  const { drawing, changeFields, mapData, mapId, item, listItems } =
    await startEditing(LINE);
  await mapData.updateItem(mapId, item.id, {
    geometry: { type: "LineString", coordinates: [A, D] },
  });
  changeFields({ name: "Ridge trail" });

  await drawing.saveDraft();

  expect(await listItems()).toMatchObject([
    { name: "Ridge trail", geometry: { coordinates: [A, D] } },
  ]);
});

test("an edit of an item that was deleted meanwhile is saved as a new item", async () => {
  const { drawing, changeFields, mapData, mapId, item, listItems } =
    await startEditing(LINE);
  await mapData.deleteItem(mapId, item.id);
  changeFields({ notes: "Washed out" });

  await drawing.saveDraft();

  expect(await listItems()).toMatchObject([
    { name: "Trail", notes: "Washed out" },
  ]);
});

test("editing an area's outline keeps its hole", async () => {
  const hole = [
    [3, 1],
    [2, 1],
    [3, 2],
    [3, 1],
  ];
  const { drawing, listItems } = await startEditing({
    type: "polygon",
    geometry: { type: "Polygon", coordinates: [[A, B, C, A], hole] },
  });
  drawing.changeSketch(flipSketch);

  await drawing.saveDraft();

  expect(await listItems()).toMatchObject([
    { geometry: { coordinates: [[C, B, A, C], hole] } },
  ]);
});

test("editing a track changes only its part nearest to the map centre", async () => {
  const track = {
    type: "line",
    geometry: {
      type: "MultiLineString",
      coordinates: [
        [A, B],
        [C, D],
      ],
    },
  };
  const { drawing, listItems } = await startEditing(track, { lat: 3, lon: 2 });
  drawing.changeSketch(flipSketch);

  await drawing.saveDraft();

  expect(await listItems()).toMatchObject([
    {
      geometry: {
        coordinates: [
          [A, B],
          [D, C],
        ],
      },
    },
  ]);
});

describe("splitLine", () => {
  async function splitAtMiddleVertex(editSketch = (sketch) => sketch) {
    const { drawing, listItems } = await startEditing({
      ...LINE,
      attributes: { Division: "A" },
    });
    drawing.changeSketch((sketch) => ({
      ...editSketch(sketch),
      selectedIndex: 1,
    }));
    const { undoSplit } = await drawing.splitLine();
    const listPaths = async () =>
      (await listItems()).map(({ geometry }) => geometry.coordinates);
    return { undoSplit, listItems, listPaths };
  }

  test("gives two lines that share the selected vertex", async () => {
    const { listPaths } = await splitAtMiddleVertex();

    expect(await listPaths()).toEqual([
      [A, B],
      [B, C],
    ]);
  });

  test("copies imported attributes to the second line", async () => {
    const { listItems } = await splitAtMiddleVertex();

    expect((await listItems())[1].attributes).toEqual({ Division: "A" });
  });

  test("Undo rejoins the line with the edits made before the split", async () => {
    const { undoSplit, listPaths } = await splitAtMiddleVertex(flipSketch);

    await undoSplit();

    expect(await listPaths()).toEqual([[C, B, A]]);
  });
});
