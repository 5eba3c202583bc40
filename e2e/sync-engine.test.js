import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startDevServer } from "@flankline/dev/server/index.js";
import axios, { AxiosError, CanceledError } from "axios";
import { openCrew, syncPhones } from "./sync/crew-fixture.js";
import { waitUntil } from "./sync/headless-phone.js";
import { POINT_FIELDS } from "./sync/shared-map-fixture.js";

const server = await startDevServer({ seed: false });
after(() => server.stop());

const sendHttpRequest = axios.getAdapter("http");
const isPush = (config) => config.url.endsWith("/edits");
const summarizeNotices = (phone) =>
  phone
    .listNotices()
    .map(({ reason, unsentEdit }) => [reason, unsentEdit?.payload]);

test("the socket brings another member's edit without a manual sync", async (t) => {
  const { mapId, owner, editor } = await openCrew(t, server);
  await syncPhones(editor);
  const socketOpened = new Promise(editor.syncEngine.subscribeToEvents);
  await editor.mapData.switchMap(mapId);
  await socketOpened;

  await owner.mapData.createItem(mapId, POINT_FIELDS);

  await waitUntil(() => editor.mapData.getMap(mapId).itemCount === 2);
});

test("offline changes to different fields of one item are both kept", async (t) => {
  const { mapId, itemId, owner, editor } = await openCrew(t, server);
  await editor.mapData.updateItem(mapId, itemId, { notes: "Gate is locked" });
  await owner.mapData.updateItem(mapId, itemId, { name: "North staging" });

  await syncPhones(owner, editor, owner);

  const [{ name, notes }] = await owner.mapData.listItems(mapId);
  assert.deepEqual([name, notes], ["North staging", "Gate is locked"]);
});

test("an older note from a phone an hour fast loses, and is kept under Not sent", async (t) => {
  const { mapId, itemId, owner, editor, listValues } = await openCrew(
    t,
    server,
    { editorOptions: { clockErrorMs: 3_600_000 } },
  );
  const olderItem = await editor.mapData.updateItem(mapId, itemId, {
    notes: "Older",
  });
  await waitUntil(() => Date.now() > olderItem.updatedAt);
  await owner.mapData.updateItem(mapId, itemId, { notes: "Newer" });

  await syncPhones(owner, editor);

  assert.deepEqual(await listValues(editor, "notes"), ["Newer"]);
  assert.deepEqual(summarizeNotices(editor), [
    ["superseded", { notes: "Older" }],
  ]);
});

test("an applied note that a newer offline one replaces can be put back", async (t) => {
  const { mapId, itemId, owner, editor, listValues } = await openCrew(
    t,
    server,
  );
  const olderItem = await owner.mapData.updateItem(mapId, itemId, {
    notes: "Older",
  });
  await waitUntil(() => Date.now() > olderItem.updatedAt);
  await editor.mapData.updateItem(mapId, itemId, { notes: "Newer" });
  await syncPhones(owner, editor, owner);
  assert.deepEqual(await listValues(owner, "notes"), ["Newer"]);

  await editor.mapData.sendAgain(editor.listNotices());
  await syncPhones(editor, owner);

  assert.deepEqual(await listValues(owner, "notes"), ["Older"]);
});

test("the author of a note that an offline edit replaced has it under Not sent", async (t) => {
  const { mapId, itemId, owner, editor } = await openCrew(t, server);
  const olderItem = await owner.mapData.updateItem(mapId, itemId, {
    notes: "Older",
  });
  await waitUntil(() => Date.now() > olderItem.updatedAt);
  await editor.mapData.updateItem(mapId, itemId, { notes: "Newer" });

  await syncPhones(owner, editor, owner);

  assert.deepEqual(summarizeNotices(owner), [
    ["overwritten", { notes: "Older" }],
  ]);
});

test("a note that arrives while the user's form is open is kept on both phones when the form is saved", async (t) => {
  const { mapId, itemId, owner, editor } = await openCrew(t, server);
  const [original] = await editor.mapData.listItems(mapId);
  await owner.mapData.updateItem(mapId, itemId, { notes: "Theirs" });
  await syncPhones(owner, editor);

  await editor.mapData.updateItem(
    mapId,
    itemId,
    { notes: "Mine" },
    { original },
  );
  await syncPhones(editor, owner);

  assert.deepEqual([editor, owner].flatMap(summarizeNotices), [
    ["replaced", { notes: "Theirs" }],
    ["overwritten", { notes: "Theirs" }],
  ]);
});

test("sending again an edit that lost to a deletion restores the item with it", async (t) => {
  const { mapId, itemId, owner, editor, listValues } = await openCrew(
    t,
    server,
  );
  await editor.mapData.updateItem(mapId, itemId, { notes: "Still in use" });
  await owner.mapData.deleteItem(mapId, itemId);
  await syncPhones(owner, editor);
  assert.deepEqual(await listValues(editor, "notes"), []);

  await editor.mapData.sendAgain(editor.listNotices());
  await syncPhones(editor, owner);

  assert.deepEqual(await listValues(owner, "notes"), ["Still in use"]);
});

test("an edit refused on an archived map leaves the server's state on screen", async (t) => {
  const { mapId, itemId, owner, editor, listValues } = await openCrew(
    t,
    server,
  );
  await editor.mapData.updateItem(mapId, itemId, { name: "Too late" });
  await owner.mapData.archiveMap(mapId);

  await syncPhones(editor);

  assert.deepEqual(await listValues(editor, "name"), ["Staging"]);
  assert.deepEqual(summarizeNotices(editor), [
    ["map_archived", { name: "Too late" }],
  ]);
});

test("a removed member can copy their unsent work to a private map", async (t) => {
  const { mapId, editor, editorUser, ownerClient } = await openCrew(t, server);
  await editor.mapData.createItem(mapId, {
    ...POINT_FIELDS,
    name: "Falling tree",
  });
  await ownerClient.removeMember(mapId, editorUser.id);
  await syncPhones(editor);
  const [privateMap, ...otherMaps] = editor.mapData.store.getState().maps;
  assert.deepEqual(otherMaps, []);

  await editor.mapData.copyUnsentToMap(
    editor.listNotices().filter((notice) => notice.unsentEdit),
    privateMap.id,
  );

  assert.equal(
    (await editor.mapData.listItems(privateMap.id))[0].name,
    "Falling tree",
  );
});

test("500 conflicts cost two requests", async (t) => {
  let pushCount = 0;
  function countPushes(config) {
    if (isPush(config)) pushCount += 1;
    return sendHttpRequest(config);
  }
  const { mapId, owner, editor } = await openCrew(t, server, {
    editorOptions: { httpAdapter: countPushes },
  });
  const { itemIds } = await owner.mapData.importItems(
    mapId,
    Array(500).fill(POINT_FIELDS),
  );
  await syncPhones(owner, editor);
  editor.setDevice({ isOnline: false });
  await owner.mapData.changeItems(mapId, {
    update: itemIds.map((id) => ({ id, name: "Hydrant" })),
  });
  await editor.mapData.changeItems(mapId, {
    update: itemIds.map((id) => ({ id, notes: "Checked" })),
  });

  await syncPhones(owner, editor);

  assert.deepEqual(
    [pushCount, editor.mapData.getMap(mapId).pendingCount],
    [2, 0],
  );
});

test("an edit that a proxy refuses as too large does not block the queue", async (t) => {
  async function refuseLargeEdit(config) {
    if (!config.data?.includes("Too large")) return sendHttpRequest(config);
    throw new AxiosError(
      "Request failed",
      AxiosError.ERR_BAD_REQUEST,
      config,
      null,
      { status: 413, data: "", headers: {} },
    );
  }
  const { mapId, owner, editor, listValues } = await openCrew(t, server, {
    editorOptions: { httpAdapter: refuseLargeEdit },
  });
  for (const name of ["Before", "Too large", "After"])
    await editor.mapData.createItem(mapId, { ...POINT_FIELDS, name });

  await syncPhones(editor, owner);

  assert.deepEqual(await listValues(owner, "name"), [
    "Staging",
    "Before",
    "After",
  ]);
});

test("a request that hangs is abandoned when the network changes", async (t) => {
  let isConnectionStalled = true;
  let hasHung = false;
  function sendUnlessStalled(config) {
    if (!isConnectionStalled || !isPush(config)) return sendHttpRequest(config);
    hasHung = true;
    return new Promise((resolve, reject) =>
      config.signal.addEventListener("abort", () =>
        reject(new CanceledError()),
      ),
    );
  }
  const { mapId, editor } = await openCrew(t, server, {
    editorOptions: { httpAdapter: sendUnlessStalled },
  });
  await editor.mapData.createItem(mapId, POINT_FIELDS);
  editor.setDevice({ isOnline: true });
  await waitUntil(() => hasHung);

  editor.setDevice({ isOnline: false });
  isConnectionStalled = false;
  editor.setDevice({ isOnline: true });

  await waitUntil(() => editor.mapData.getMap(mapId).pendingCount === 0);
});

test("a phone whose cursor is ahead of a restored server pulls again from the start", async (t) => {
  const { mapId, owner, editor, listValues } = await openCrew(t, server);
  await editor.mapData.storage.updateMapFields(
    editor.mapData.getMap(mapId).key,
    () => ({ cursor: 99 }),
  );
  await owner.mapData.createItem(mapId, { ...POINT_FIELDS, name: "Helipad" });

  await syncPhones(owner, editor);

  assert.deepEqual(await listValues(editor, "name"), ["Staging", "Helipad"]);
});
