import assert from "node:assert/strict";
import { test } from "node:test";
import { drawPoint } from "./harness/drawing.js";
import { openPhone, startServer } from "./harness/index.js";

test("an invite link leads a new user through sign-in to the shared map", async (t) => {
  const server = await startServer(t);
  const { token } = await server.signIn("owner@example.org");
  const response = await fetch(
    `${server.url}/maps/${server.exerciseMapId}/invite`,
    { headers: { authorization: `Bearer ${token}` } },
  );
  const phone = await openPhone(t, {
    server,
    route: `/join?code=${(await response.json()).code}`,
  });

  await phone.press("Sign in");
  await phone.page.getByLabel("Email").fill(" Recruit@Example.org ");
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

test("acceptance 8: a member of a team with the Editor role can edit the map", async (t) => {
  const server = await startServer(t);
  const member = await server.createUser({ email: "member@example.org" });
  const ownerPhone = await openPhone(t, {
    server,
    account: await server.signIn("owner@example.org"),
  });
  await ownerPhone.openSharedMap(server.exerciseMapId);

  await ownerPhone.openRoute("/teams");
  await ownerPhone.press("Create a team");
  await ownerPhone.page.getByLabel("Team name").fill("Night shift");
  await ownerPhone.press("Create team");
  await ownerPhone.press("Add a member");
  await ownerPhone.page.getByLabel("Email").fill("member@example.org");
  await ownerPhone.press("Add to this team");
  await ownerPhone.press("Give access to a map");
  await ownerPhone.press("Kestrel Ridge exercise");
  await ownerPhone.waitForText("This team can now edit");

  const memberPhone = await openPhone(t, { server, account: member });
  await memberPhone.openSharedMap(server.exerciseMapId);
  await drawPoint(memberPhone, "Night staging");

  await ownerPhone.openRoute("/items");
  assert.match(
    await ownerPhone.page
      .getByRole("button", { name: /Night staging/ })
      .innerText(),
    /Night staging/,
  );
});
