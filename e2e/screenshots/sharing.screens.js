import { randomUUID } from "node:crypto";
import { defineScreens, startServer } from "../harness/index.js";

/** Returns the invite code of a map whose name and Owner's callsign are long. */
async function createLongNamedMap(server) {
  const { apiClient } = await server.createUser({
    displayName: "Alexandra Featherstone",
    callsign: "Lyrebird Bulk Water 12",
    vehicleType: "tanker",
  });
  const id = randomUUID();
  await apiClient.createMap({
    id,
    name: "Upper Lyrebird Creek complex, northern division",
  });
  return (await apiClient.getInvite(id)).code;
}

async function visitOwnerSettings(phone, mapId) {
  await phone.waitForText("Only on this phone");
  await phone.capture("private");

  await phone.openSharedMap(mapId);
  await phone.waitForText("(you)");
  await phone.waitForText("People join as Viewer");
  await phone.capture("settings");
  await phone.press("Add people or a team");
  await phone.capture("add-access");
  await phone.press("Close");
  await phone.page.getByLabel(/Role of Air 4/).click();
  await phone.capture("role");
  await phone.press("Close");

  await phone.press("Change the invite");
  await phone.capture("invite-change");
  await phone.press("Turn off the invite");
  await phone.waitForText("The invite is off");
  await phone.capture("invite-off");
}

async function visitJoin(phone, inviteCode) {
  await phone.openRoute("/join");
  await phone.waitForText("Scan a QR code");
  await phone.capture("join-empty");
  await phone.page.getByLabel("Invite code").fill("K7RD4MXQ");
  await phone.waitForText("Invite no longer valid");
  await phone.capture("join-invalid");
  await phone.page.getByLabel("Invite code").fill(inviteCode);
  await phone.waitForText("Invite found");
  await phone.capture("join");

  await phone.press("Join this map");
  await phone.waitForText("Grid ref or coordinates");
  await phone.openRoute("/map-settings");
  await phone.waitForText("Bulk Water 12");
  await phone.capture("settings-viewer");
  await phone.press(/^Options for Upper Lyrebird/);
  await phone.press("Leave");
  await phone.capture("leave");
  await phone.press("Close");
}

defineScreens("sharing", async ({ t, openPhone }) => {
  const server = await startServer(t);
  const account = await server.signIn("owner@example.org");
  const phone = await openPhone({ server, account, route: "/map-settings" });
  await visitOwnerSettings(phone, server.exerciseMapId);
  await visitJoin(phone, await createLongNamedMap(server));

  await phone.openRoute(`/map-settings?mapId=${randomUUID()}`);
  await phone.waitForText("This map is not available");
  await phone.capture("missing");
});
