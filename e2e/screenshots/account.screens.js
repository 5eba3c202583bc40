import { defineScreens, startServer } from "../harness/index.js";

defineScreens("account", async ({ t, openPhone }) => {
  const server = await startServer(t);
  const phone = await openPhone({ server, route: "/teams" });
  await phone.capture("sign-in-required");

  await phone.openRoute("/subscription?reason=pdf_export");
  await phone.waitForText("Subscribe for");
  await phone.capture("subscription");
  await phone.press("Restore");
  await phone.waitForText("Pro was not added");
  await phone.capture("subscription-failure");
  await phone.press("Close");

  await phone.press("Sign in");
  await phone.waitForText("Sign in to share maps");
  await phone.capture("sign-in");
  await phone.setDevice({ isOnline: false });
  await phone.page.getByLabel("Email").fill("ridge1@example.org");
  await phone.press("Send me a code");
  await phone.waitForText("Could not send code");
  await phone.capture("sign-in-failure");

  await phone.setDevice({ isOnline: true });
  await phone.page.getByLabel("Email").fill("owner@example.org");
  await phone.press("Send me a code");
  await phone.page.getByLabel("Sign-in code").fill("48207");
  await phone.capture("sign-in-code");
  await phone.page
    .getByLabel("Sign-in code")
    .fill(await server.readSignInCode("owner@example.org"));

  await phone.page.getByText("Kestrel Brigade").click();
  await phone.page.getByLabel(/Role of Kestrel Brigade/).waitFor();
  await phone.capture("team");

  await phone.openSharedMap(server.exerciseMapId);
  await phone.openRoute("/map-settings");
  await phone.waitForText("(you)");
  const inviteCode = await phone.page
    .getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/)
    .innerText();
  await phone.capture("map-settings");
  await phone.press("Add people or a team");
  await phone.capture("add-access");
  await phone.press("Close");
  await phone.page.getByLabel(/Role of Air 4/).click();
  await phone.capture("role");

  await phone.openRoute("/account");
  await phone.waitForText("Sign out");
  await phone.capture("profile");
  await phone.press("Delete account");
  await phone.capture("delete-account");

  const newPhone = await openPhone({ server, route: "/teams" });
  await newPhone.press("Sign in");
  await newPhone.page.getByLabel("Email").fill("recruit@example.org");
  await newPhone.press("Send me a code");
  await newPhone.waitForText("Enter your code");
  await newPhone.page
    .getByLabel("Sign-in code")
    .fill(await server.readSignInCode("recruit@example.org"));
  await newPhone.page.getByLabel("Callsign").fill("Gully 9");
  await newPhone.press("Tanker", "radio");
  await newPhone.capture("sign-in-profile");
  await newPhone.press("Continue");
  await newPhone.waitForText("No teams yet");
  await newPhone.capture("teams-empty");
  await newPhone.openRoute("/team");
  await newPhone.waitForText("This team is not available");
  await newPhone.capture("team-missing");
  await newPhone.openRoute("/join?code=K7RD4MXQ");
  await newPhone.waitForText("Invite no longer valid");
  await newPhone.capture("join-invalid");
  await newPhone.page.getByLabel("Invite code").fill(inviteCode);
  await newPhone.waitForText("Invite found");
  await newPhone.capture("join");
});
