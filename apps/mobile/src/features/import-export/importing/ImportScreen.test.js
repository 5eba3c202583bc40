import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { pressButton, renderWithServices } from "../../../../test/render.js";
import { createTestServices } from "../../../../test/services.js";
import { getMapData, startMapData } from "../../map-data/index.js";
import { startSession } from "../../session/index.js";
import { ImportScreen } from "./ImportScreen.js";
import { saveImport, undoImport } from "./save-import.js";

// With Node's Buffer present, the library would take Expo's UTF-8-only TextDecoder for a complete one.
// Hiding it selects the code that runs on Hermes.
jest.mock("@exodus/bytes/encoding.js", () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const encoding = jest.requireActual("@exodus/bytes/encoding.js");
  globalThis.Buffer = Buffer;
  return encoding;
});

const POINT_ITEM = {
  type: "point",
  geometry: { type: "Point", coordinates: [150.35, -33.65] },
};

const formatPoints = (count) =>
  JSON.stringify({
    type: "MultiPoint",
    coordinates: Array(count).fill([150.35, -33.65]),
  });

async function startPhone() {
  const services = await createTestServices();
  await startSession(services);
  await startMapData(services);
  const mapData = getMapData(services);
  return { services, mapData, mapId: mapData.getCurrentMap().id };
}

/** Opens a file as "Open with Flankline" does. */
async function openFile(services, text) {
  await services.fileSystem.writeText("temporary/attachment", text);
  renderWithServices(null, services, { routes: { import: ImportScreen } });
  await act(async () =>
    router.push("/import?path=temporary/attachment&name=attachment"),
  );
}

afterEach(() => jest.useRealTimers());

test("confirming the review adds the items to the current map", async () => {
  const { services, mapData, mapId } = await startPhone();
  await openFile(services, formatPoints(2));

  await pressButton("Import 2 items");

  await waitFor(() => expect(screen).toHavePathname("/"));
  expect(await mapData.listItems(mapId)).toHaveLength(2);
});

test("the review names what will be left out", async () => {
  const { services } = await startPhone();

  await openFile(
    services,
    '<gpx><wpt lat="1" lon="2"/><wpt lat="151" lon="2"><name>Hut</name></wpt></gpx>',
  );

  expect(await screen.findByText(/^Left out: Hut\./)).toBeOnTheScreen();
});

test("an import over the limit offers Pro instead of Import", async () => {
  const { services } = await startPhone();

  await openFile(services, formatPoints(201));

  await screen.findByRole("button", { name: "See Pro" });
  expect(screen.queryByRole("button", { name: "Import 201 items" })).toBeNull();
});

test("a file over 50 MB is refused without being read", async () => {
  const { services } = await startPhone();
  jest.spyOn(services.fileSystem, "getSizeBytes").mockResolvedValue(50_000_001);
  const readBytes = jest.spyOn(services.fileSystem, "readBytes");

  await openFile(services, formatPoints(1));

  await screen.findByText("This file is over 50 MB");
  expect(readBytes).not.toHaveBeenCalled();
});

test("undo removes only the imported items that remain", async () => {
  const { services, mapData, mapId } = await startPhone();
  await mapData.createItem(mapId, { ...POINT_ITEM, name: "Drawn" });
  const savedImport = await saveImport(services, {
    mapId,
    fileName: "a.kml",
    items: [POINT_ITEM, POINT_ITEM],
  });
  await mapData.deleteItem(mapId, savedImport.itemIds[0]);

  await undoImport(services, savedImport);

  expect(await mapData.listItems(mapId)).toMatchObject([{ name: "Drawn" }]);
});

test("undo keeps an imported item that was edited since", async () => {
  const { services, mapData, mapId } = await startPhone();
  const savedImport = await saveImport(services, {
    mapId,
    fileName: "a.kml",
    items: [POINT_ITEM, POINT_ITEM],
  });
  const editTimeMs = services.clock.now() + 60_000;
  jest.spyOn(services.clock, "now").mockReturnValue(editTimeMs);
  await mapData.updateItem(mapId, savedImport.itemIds[0], { notes: "Dry" });

  await undoImport(services, savedImport);

  expect(await mapData.listItems(mapId)).toMatchObject([{ notes: "Dry" }]);
});

test("a second opened file replaces the one under review", async () => {
  const { services } = await startPhone();
  await services.fileSystem.writeText("temporary/second", formatPoints(3));
  await openFile(services, formatPoints(2));
  await screen.findByRole("button", { name: "Import 2 items" });

  await act(async () =>
    router.navigate("/import?path=temporary/second&name=second"),
  );

  expect(
    await screen.findByRole("button", { name: "Import 3 items" }),
  ).toBeOnTheScreen();
});

test("a failed import into a new map leaves no map behind", async () => {
  const { services, mapData } = await startPhone();

  const saving = saveImport(services, {
    mapId: null,
    fileName: "a.kml",
    items: Array(201).fill(POINT_ITEM),
  });

  await expect(saving).rejects.toMatchObject({ code: "item_limit" });
  expect(mapData.store.getState().maps).toHaveLength(1);
});
