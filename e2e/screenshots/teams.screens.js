import { defineScreens, startServer } from "../harness/index.js";

const LONG_TEAM_NAME = "Upper Lyrebird Creek night shift strike team";

async function visitTeam(phone) {
  await phone.press(/^Kestrel Brigade/);
  await phone.page.getByLabel(/Role of Kestrel Brigade/).waitFor();
  await phone.capture("team");
  await phone.press("Remove Gully 7");
  await phone.capture("remove-member");
  await phone.press("Close");

  await phone.press("Add a member");
  await phone.page.getByLabel("Email").fill("gully9@example");
  await phone.press("Add to this team");
  await phone.waitForText("Enter a full email address");
  await phone.capture("add-member");
  await phone.press("Close");
  await phone.press("Back");
}

async function visitNewTeam(phone) {
  await phone.press("Create a team");
  await phone.page.getByLabel("Team name").fill(LONG_TEAM_NAME);
  await phone.press("Create team");
  await phone.press("Give access to a map");
  await phone.capture("grant");
  await phone.press("Close");

  await phone.press("Team actions");
  await phone.capture("menu");
  await phone.press("Delete team");
  await phone.capture("delete");
  await phone.press("Close");
  await phone.press("Back");
  await phone.capture("list");
}

defineScreens("teams", async ({ t, openPhone }) => {
  const server = await startServer(t);
  const account = await server.signIn("owner@example.org");
  const phone = await openPhone({ server, account, route: "/teams" });
  await visitTeam(phone);
  await visitNewTeam(phone);

  await phone.openRoute("/team");
  await phone.waitForText("This team is not available");
  await phone.capture("missing");
});
