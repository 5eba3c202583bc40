import assert from "node:assert/strict";
import { after, test } from "node:test";
import { drawPoint, readSavedItems } from "./harness/drawing.js";
import { openPhone, startServer } from "./harness/index.js";
import { exportFormat } from "./import-export/phone-actions.js";

// Opening a phone takes seconds, so the tests share two.
const server = await startServer({ after });
const phones = await Promise.all([
  openPhone({ after }, { server }),
  openPhone({ after }, { server }),
]);

/** Returns a phone to the home screen, online and signed out. */
async function resetPhone(phone) {
  await phone.setDevice({ isOnline: true, isAppActive: true });
  await phone.runInApp(async ({ services, getFeature, router }) => {
    if (router.canDismiss()) router.dismissAll();
    getFeature("map").getPanelStore(services).setState({ panel: null });
    await getFeature("session").getSession(services).signOut();
  });
}

async function showExerciseMap(phone, email) {
  const { token, user } = await server.signIn(email);
  await resetPhone(phone);
  await phone.runInApp(
    ({ services, getFeature }, account) =>
      getFeature("session").getSession(services).signIn(account),
    { token, user },
  );

  await phone.openSharedMap(server.exerciseMapId);
  await phone.waitForText("Synced");
  return phone;
}

/** Shows the exercise map to the Owner on one phone, and to the member with `memberEmail` on the other. */
function signInPhones(memberEmail) {
  return Promise.all([
    showExerciseMap(phones[0], "owner@example.org"),
    showExerciseMap(phones[1], memberEmail),
  ]);
}

const countButtons = (phone, name) =>
  phone.page.getByRole("button", { name }).count();

test("acceptance 4: a point added offline reaches a second phone within 30 s of reconnecting", async () => {
  const [owner, editor] = await signInPhones("editor@example.org");
  await owner.openRoute("/items");
  await editor.setDevice({ isOnline: false });
  await editor.waitForText(/Offline · synced .*\d\d:\d\d/);
  await drawPoint(editor, "Falling tree");
  await editor.waitForText("Offline · 1 edit waiting");

  await editor.setDevice({ isOnline: true });

  await owner.page
    .getByRole("button", { name: /Falling tree/ })
    .waitFor({ timeout: 30_000 });
  const [sentItems, receivedItems] = await Promise.all(
    [editor, owner].map(readSavedItems),
  );
  assert.deepEqual(receivedItems.at(-1).geometry, sentItems.at(-1).geometry);
});

test("acceptance 5: a Viewer's item detail has no Edit or Delete, and exports", async () => {
  const [owner, viewer] = await signInPhones("viewer@example.org");
  await drawPoint(owner, "Falling tree");

  await viewer.openRoute("/items");
  await viewer.press(/Falling tree/);

  await viewer.waitForText("You are a Viewer on this map");
  await viewer.page.getByRole("heading", { name: "Falling tree" }).waitFor();
  assert.equal(await countButtons(viewer, /^(Edit|Delete)/), 0);

  await viewer.press("Export");
  const { bytes } = await exportFormat(viewer, "KML");
  assert.match(bytes.toString(), /<name>Falling tree<\/name>/);
});

test("acceptance 6: after the Owner archives a map, an Editor cannot add items but can export", async (t) => {
  const { apiClient } = await server.signIn("owner@example.org");
  t.after(() => apiClient.restoreMap(server.exerciseMapId));
  const [owner, editor] = await signInPhones("editor@example.org");
  assert.equal(await countButtons(editor, /^(Draw|Camera)$/), 2);

  await owner.press(/^Kestrel Ridge exercise/);
  await owner.press("Options for Kestrel Ridge exercise");
  await owner.press("Archive");
  await owner.press("Archive map");

  await editor.waitForText("This map is archived");
  assert.equal(await countButtons(editor, /^(Draw|Camera)$/), 0);

  await editor.press(/^Kestrel Ridge exercise/);
  await editor.press("Options for Kestrel Ridge exercise");
  await editor.press("Export");
  const { bytes } = await exportFormat(editor, "GeoJSON");
  assert.ok(
    JSON.parse(bytes).features.some(
      ({ properties }) => properties.name === "Main fire",
    ),
  );
});

test("acceptance 8: a member of a team with the Editor role can edit the map", async () => {
  await server.createUser({ email: "member@example.org" });
  const owner = await showExerciseMap(phones[0], "owner@example.org");

  await owner.openRoute("/teams");
  await owner.press("Create a team");
  await owner.page.getByLabel("Team name").fill("Night shift");
  await owner.press("Create team");
  await owner.press("Add a member");
  await owner.page.getByLabel("Email").fill("member@example.org");
  await owner.press("Add to this team");
  await owner.press("Give access to a map");
  await owner.press("Kestrel Ridge exercise");
  await owner.page.getByLabel("Role of Night shift: Editor").waitFor();
  await owner.openRoute("/items");

  const member = await showExerciseMap(phones[1], "member@example.org");
  await drawPoint(member, "Night staging");

  const itemRow = owner.page.getByRole("button", { name: /Night staging/ });
  assert.match(await itemRow.innerText(), /Night staging/);
});

test("an invite link leads a new user through sign-in to the shared map", async () => {
  const { apiClient } = await server.signIn("owner@example.org");
  const { code } = await apiClient.getInvite(server.exerciseMapId);
  const phone = phones[1];
  await resetPhone(phone);
  await phone.openRoute(`/join?code=${code}`);

  await phone.press("Sign in");
  await phone.page.getByLabel("Email").fill("recruit@example.org");
  await phone.press("Send me a code");
  await phone.waitForText("Enter your code");
  await phone.page
    .getByLabel("Sign-in code")
    .fill(await server.readSignInCode("recruit@example.org"));
  await phone.press("Continue");
  await phone.press("Join this map");

  const header = phone.page.getByRole("button", { name: /Synced/ });
  assert.match(await header.innerText(), /Kestrel Ridge exercise/);
});

test("a locked phone's shared position reaches another phone's crew list", async () => {
  const [owner, viewer] = await signInPhones("viewer@example.org");
  await owner.openRoute("/crews");
  await viewer.setDevice({ hasFix: false });
  await viewer.openRoute("/crews");
  await viewer.press(/Share my location/, "switch");
  await viewer.waitForText("sent every 15 seconds");

  await viewer.setDevice({ isAppActive: false });
  await viewer.setDevice({ hasFix: true });

  await owner.page
    .getByRole("button", { name: /^Air 4 56H KH 54351 73208/ })
    .waitFor();
});
