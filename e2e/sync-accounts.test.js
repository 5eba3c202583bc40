import assert from "node:assert/strict";
import { after, test } from "node:test";
import { PROTOCOL_LIMITS } from "@flankline/api-client";
import * as coreSync from "@flankline/core/sync";
import { startDevServer } from "@flankline/dev/server/index.js";
import { PLAN_LIMITS } from "../apps/mobile/src/features/session/index.js";
import { openCrew, openTestPhone, syncPhones } from "./sync/crew-fixture.js";
import { waitUntil } from "./sync/headless-phone.js";
import { OLD_TRACK, POINT_FIELDS } from "./sync/shared-map-fixture.js";

const server = await startDevServer({ seed: false });
after(() => server.stop());

for (const plan of ["free", "pro"]) {
  test(`the phone's ${plan} limits equal the server's`, async () => {
    const { user } = await server.createUser({ plan });

    assert.deepEqual(PLAN_LIMITS[plan], user.limits);
  });
}

test("the phone's entity limits equal the protocol's", () => {
  const { nameLength, notesLength, verticesPerItem, pointsPerChunk } =
    PROTOCOL_LIMITS;

  assert.deepEqual(
    [
      coreSync.MAX_NAME_LENGTH,
      coreSync.MAX_NOTES_LENGTH,
      coreSync.MAX_VERTEX_COUNT,
      coreSync.MAX_CHUNK_POINT_COUNT,
    ],
    [nameLength, notesLength, verticesPerItem, pointsPerChunk],
  );
});

test("signing out hides the account's shared maps", async (t) => {
  const { editor } = await openCrew(t, server);

  await editor.session.signOut();

  assert.deepEqual(
    editor.mapData.store.getState().maps.map(({ name }) => name),
    ["My map"],
  );
});

test("another member on the same phone neither sees nor sends the first one's queued edit", async (t) => {
  const { mapId, itemId, owner, editor, listValues } = await openCrew(
    t,
    server,
  );
  await editor.mapData.updateItem(mapId, itemId, { name: "Unsent" });
  await editor.session.signOut();

  await editor.session.signIn(
    await server.signIn(owner.session.store.getState().user.email),
  );
  await syncPhones(editor, owner);

  assert.deepEqual(await listValues(editor, "name"), ["Staging"]);
  assert.deepEqual(await listValues(owner, "name"), ["Staging"]);
});

test("an edit queued before signing out is sent when its account returns", async (t) => {
  const { mapId, itemId, owner, editor, editorUser, listValues } =
    await openCrew(t, server);
  await editor.mapData.updateItem(mapId, itemId, { name: "Kept" });
  await editor.session.signOut();
  await editor.restartApp();

  await editor.session.signIn(await server.signIn(editorUser.email));
  await syncPhones(editor, owner);

  assert.deepEqual(await listValues(owner, "name"), ["Kept"]);
});

test("work done while the session is expired is sent after signing in again", async (t) => {
  const { mapId, itemId, owner, editor, editorUser, listValues } =
    await openCrew(t, server);
  await syncPhones(editor);
  await editor.session.apiClient.signOut();
  await syncPhones(editor);
  assert.equal(editor.session.store.getState().status, "expired");
  await editor.mapData.updateItem(mapId, itemId, { name: "Kept" });

  await editor.session.signIn(await server.signIn(editorUser.email));
  await syncPhones(editor, owner);

  assert.deepEqual(await listValues(owner, "name"), ["Kept"]);
});

test("a purchase made signed out is verified after signing in", async (t) => {
  const phone = await openTestPhone(t, server);
  await phone.session.purchasePlan("flankline_pro_annual");

  await phone.session.signIn(await server.createUser({}));
  await syncPhones(phone);

  assert.equal((await phone.session.apiClient.getMe()).plan, "pro");
});

test("a purchase bound to one account gives no Pro to the next", async (t) => {
  const phone = await openTestPhone(t, server, {
    account: await server.createUser({}),
  });
  await phone.session.purchasePlan("flankline_pro_annual");
  await phone.session.signOut();

  await phone.session.signIn(await server.createUser({}));
  await syncPhones(phone);

  assert.equal(phone.session.getPlan().plan, "free");
});

test("upgrading to Pro brings the track times that the free plan left out", async (t) => {
  const { mapId, owner, editor } = await openCrew(t, server);
  const item = await owner.mapData.saveTrack(mapId, OLD_TRACK);
  await editor.mapData.switchMap(mapId);
  await syncPhones(owner, editor);
  assert.equal(await editor.mapData.getTrackSegments(mapId, item.id), null);

  await editor.session.purchasePlan("flankline_pro_annual");
  await syncPhones(editor);

  assert.deepEqual(
    await editor.mapData.getTrackSegments(mapId, item.id),
    OLD_TRACK.segments,
  );
});

test("a free Editor has the item limit of the map's Pro Owner", async (t) => {
  const { mapId, editor } = await openCrew(t, server);

  assert.equal(editor.mapData.getMap(mapId).limits.itemsPerMap, 10_000);
});

test("sharing a private map sends its items, photos and track times", async (t) => {
  const account = await server.createUser({ plan: "pro" });
  const phone = await openTestPhone(t, server, { account });
  const mapId = phone.mapData.getCurrentMap().id;
  const item = await phone.mapData.saveTrack(mapId, OLD_TRACK);
  await phone.mapData.createPhoto(mapId, {
    itemId: item.id,
    lat: -33.6,
    lon: 150.3,
    takenAt: 2000,
  });

  await phone.mapData.shareMap(mapId);
  await syncPhones(phone);

  assert.deepEqual(phone.listNotices(), []);
  const { mapData } = await openTestPhone(t, server, { account });
  assert.deepEqual((await mapData.listItems(mapId))[0].geometry, item.geometry);
  assert.equal((await mapData.listPhotos(mapId))[0].itemId, item.id);
  assert.deepEqual(
    await mapData.getTrackSegments(mapId, item.id),
    OLD_TRACK.segments,
  );
});

test("a share that was interrupted after the server's reply completes at the next sync", async (t) => {
  const phone = await openTestPhone(t, server, {
    account: await server.createUser({}),
  });
  const { id, name } = phone.mapData.getCurrentMap();
  await phone.mapData.createItem(id, POINT_FIELDS);
  await phone.session.apiClient.createMap({ id, name });

  await syncPhones(phone);

  assert.equal((await phone.session.apiClient.getMap(id)).itemCount, 1);
});

test("deleting an account leaves its id nowhere in the phone's database", async (t) => {
  const { mapId, editor, editorUser } = await openCrew(t, server);
  await editor.mapData.createItem(mapId, POINT_FIELDS);
  await syncPhones(editor);

  await editor.session.deleteAccount();

  const { database } = editor.services;
  const tables = await database.all(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  const rows = await Promise.all(
    tables.map(({ name }) => database.all(`SELECT * FROM ${name}`)),
  );
  assert.doesNotMatch(JSON.stringify(rows), new RegExp(editorUser.id));
});

/** Deletes the account on another device, and resolves once `phone` has acted on that. */
async function deleteAccountElsewhere(phone) {
  const { store } = phone.session;
  const { apiClient } = await server.signIn(store.getState().user.email);
  await apiClient.deleteMe();

  await syncPhones(phone);
  await waitUntil(
    () => !store.getState().user && !store.getState().deletedAccountId,
  );
}

test("an account deleted on another device leaves only the private maps", async (t) => {
  const { editor } = await openCrew(t, server);

  await deleteAccountElsewhere(editor);

  assert.deepEqual(
    editor.mapData.storage.store.getState().maps.map(({ name }) => name),
    ["My map"],
  );
});

test("an account deleted on another device leaves its unsent work under Not sent", async (t) => {
  const { mapId, itemId, editor } = await openCrew(t, server);
  await editor.mapData.updateItem(mapId, itemId, { notes: "Gate is locked" });

  await deleteAccountElsewhere(editor);

  assert.deepEqual(
    editor.listNotices().map(({ unsentEdit }) => unsentEdit.payload),
    [{ notes: "Gate is locked" }],
  );
});
