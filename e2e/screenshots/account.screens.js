import { defineScreens, startServer } from "../harness/index.js";

const EMAIL = "recruit@example.org";

async function visitSignIn(phone, server) {
  await phone.press("Sign in");
  await phone.waitForText("Sign in to share maps");
  await phone.capture("sign-in");
  await phone.setDevice({ isOnline: false });
  await phone.page.getByLabel("Email").fill("ridge1@example.org");
  await phone.press("Send me a code");
  await phone.waitForText("Could not send code");
  await phone.capture("sign-in-failure");

  await phone.setDevice({ isOnline: true });
  await phone.page.getByLabel("Email").fill(EMAIL);
  await phone.press("Send me a code");
  const codeInput = phone.page.getByLabel("Sign-in code");
  await codeInput.fill("48207");
  await phone.capture("sign-in-code");
  await codeInput.fill("48207315");
  await phone.waitForText("That code is not right");
  await phone.capture("sign-in-code-invalid");
  await codeInput.fill(await server.readSignInCode(EMAIL));

  await phone.page.getByLabel("Name", { exact: true }).fill("Jordan Lee");
  await phone.page.getByLabel("Callsign").fill("Gully 9");
  await phone.press("Tanker", "radio");
  await phone.capture("sign-in-profile");
  await phone.press("Continue");
}

async function visitSubscription(phone) {
  await phone.setDevice({ billingResult: "billing_unavailable" });
  await phone.openRoute("/subscription?reason=item_limit");
  await phone.waitForText("Store purchases are unavailable");
  await phone.capture("subscription-unavailable");

  await phone.setDevice({ billingResult: "success" });
  await phone.restartApp();
  await phone.openRoute("/subscription?reason=pdf_export");
  await phone.waitForText("Subscribe for");
  await phone.capture("subscription");
  await phone.press("Restore");
  await phone.waitForText("Pro was not added");
  await phone.capture("subscription-failure");
  await phone.press(/^Subscribe for/);
  await phone.waitForText("You have Pro");
  await phone.page.getByText("No ads").scrollIntoViewIfNeeded();
  await phone.capture("subscription-active");
}

async function visitAccount(phone) {
  await phone.openRoute("/account");
  await phone.waitForText("Sign out");
  await phone.capture("profile");
  await phone.press(/^Callsign/);
  await phone.capture("callsign");
  await phone.press("Close");
  await phone.press("Sign out");
  await phone.capture("sign-out");
  await phone.press("Close");
  await phone.press("Delete account");
  await phone.capture("delete-account");
}

defineScreens("account", async ({ t, openPhone }) => {
  const server = await startServer(t);
  const phone = await openPhone({ server, route: "/teams" });
  await phone.capture("sign-in-required");
  await visitSignIn(phone, server);
  await phone.waitForText("No teams yet");
  await phone.capture("teams-empty");

  await visitSubscription(phone);
  await visitAccount(phone);
});
