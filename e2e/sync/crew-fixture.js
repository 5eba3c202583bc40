import assert from "node:assert/strict";
import { openHeadlessPhone } from "./headless-phone.js";
import { createSharedMap, POINT_FIELDS } from "./shared-map-fixture.js";

/** Opens a headless phone for the duration of test `t`, which fails if the app reports an error. */
export async function openTestPhone(t, server, options) {
  const phone = await openHeadlessPhone({ serverUrl: server.url, ...options });
  t.after(() => {
    phone.killApp();
    assert.deepEqual(phone.reportedErrors, []);
  });
  return phone;
}

/** Brings each phone online and syncs it, in the order given. */
export async function syncPhones(...phones) {
  for (const phone of phones) {
    phone.setDevice({ isOnline: true });
    await phone.syncEngine.syncNow();
  }
}

/** Opens an Owner's and an Editor's phone on a shared map with one item. The Editor's is left offline. */
export async function openCrew(t, server, { editorOptions, ownerPlan } = {}) {
  const { mapId, accounts, ownerClient } = await createSharedMap(server, {
    ownerPlan,
  });
  const owner = await openTestPhone(t, server, { account: accounts[0] });
  const { id: itemId } = await owner.mapData.createItem(mapId, {
    ...POINT_FIELDS,
    name: "Staging",
  });
  await syncPhones(owner);

  const editor = await openTestPhone(t, server, {
    account: accounts[1],
    ...editorOptions,
  });
  editor.setDevice({ isOnline: false });

  const listValues = async (phone, field) =>
    (await phone.mapData.listItems(mapId)).map((item) => item[field]);
  return {
    mapId,
    itemId,
    owner,
    editor,
    ownerClient,
    editorUser: accounts[1].user,
    listValues,
  };
}
