import { test } from "node:test";
import { openDashboard, startDashboardServer } from "../harness/dashboard.js";

const THEMES = new Set(
  (process.env.VARIANTS ?? "dashboard-light,dashboard-dark")
    .split(",")
    .map((variant) => variant.split("-")[1]),
);

async function captureSignIn({ page, press, waitForText, capture }, server) {
  await page.getByLabel("Email").fill("owner@example.org");
  await capture("sign-in");
  await press("Send me a code");
  await page.getByLabel("Code", { exact: true }).fill("00000000");
  await waitForText("That code is not right");
  await capture("sign-in-code");
  await page
    .getByLabel("Code", { exact: true })
    .fill(server.readSignInCode("owner@example.org"));
}

async function captureMaps({ page, press, waitForText, capture }) {
  await page.locator("image").first().waitFor();
  await page.waitForLoadState("networkidle");
  await press("Actions for Kestrel Ridge exercise");
  await capture("maps");
  await press("Delete", "menuitem");
  await capture("maps-delete");
  await press("Keep it");
  await press("Join by code");
  await page.getByLabel("Invite code").fill("k7rd 4mxp");
  await waitForText("Invite no longer valid");
  await capture("maps-join");
  await press("Cancel");
}

async function captureAccount({ press, capture }) {
  await press("Ridge 1");
  await capture("account-menu");
  await press("Edit profile", "menuitem");
  await capture("account-profile");
  await press("Close");
  await press("Ridge 1");
  await press("Settings", "menuitem");
  await capture("account-settings");
  await press("Close");
}

async function captureViewer({ page, press, waitForMap, capture }) {
  await press("Kestrel Ridge exercise", "link");
  await waitForMap();
  await press(/^Spot fire/);
  await page.getByRole("slider").fill("400");
  await page.getByAltText("Smoke column from the road").waitFor();
  await capture("map");
  await Promise.all([
    page.waitForEvent("download"),
    press("Download tracks as GPX"),
  ]);
  await press("Go live");
  await press("Last 2 hours");
  await capture("map-period");
  await press("Choose a day", "menuitem");
  await capture("map-day");
  await press("Cancel");
  await press(/^Going edge/);
  await press("Edit");
  await capture("map-edit");
  await page.getByLabel("Notes").fill("Slowing at the creek. Flames 1 m.");
  await page.keyboard.press("Escape");
  await capture("map-edit-unsaved");
  await press("Discard changes");

  await press(/^Crews/, "radio");
  await press(/^Ridge 2 Live/);
  await press("Measure");
  await press("Area", "radio");
  for (const [x, y] of [
    [820, 300],
    [1020, 260],
    [1050, 480],
  ])
    await page.mouse.click(x, y);
  await capture("map-crews-measure");

  await press(/^Photos/, "radio");
  await press(/^Smoke column/);
  await capture("map-photos");
  await page.getByLabel("Grid ref or coordinates").fill("553 749");
  await page.keyboard.press("Enter");
  await capture("map-search");
}

async function captureNarrowViewer({ page, press, capture }) {
  await press("Map", "link");
  await press("Show the whole map");
  await press(/^Spot fire/);
  await page.getByRole("slider").fill("400");
  await capture("map-narrow");
  await page.getByRole("slider").press("End");
  await page.getByLabel("Grid ref or coordinates").fill("553 749");
  await page.keyboard.press("Enter");
  await capture("map-search-narrow");
}

async function capturePeople({ page, press, waitForText, capture }) {
  await press("People and teams", "link");
  await waitForText("Copy invite link");
  await capture("people");
  await press("Add people");
  await capture("people-add");
  await press("Cancel");
  await press("Actions for Kestrel Brigade");
  await press("Open team", "menuitem");
  await waitForText("Manages this team");
  await capture("people-team");
  await press("Done");
  await page.emulateMedia({ media: "print" });
  await capture("people-invite-poster");
  await page.emulateMedia({ media: "screen" });
  await page.setViewportSize({ width: 1024, height: 768 });
  await capture("people-narrow");
}

async function captureNewMap({ page, press, waitForText, capture }) {
  await press("Flankline", "link");
  await press("New map");
  await page.keyboard.type("Banksia Spur");
  await capture("maps-new");
  await press("Create map");
  await waitForText("No tracks in this period");
  await capture("map-empty");

  await press("People and teams", "link");
  await press("Add a team");
  await capture("people-add-team");
  await press("Add team");
  await waitForText("4 people");

  await press("Flankline", "link");
  await press("Actions for Banksia Spur");
  await press("Archive", "menuitem");
  await capture("maps-archive");
  await press("Archive map");
  await press("Archived 1", "radio");
  await capture("maps-archived");
  await press("Actions for Banksia Spur");
  await press("Delete", "menuitem");
  await press("Delete for everyone");
  await waitForText("No archived maps");
  await capture("maps-empty");
}

for (const theme of THEMES) {
  test(`dashboard screens: ${theme}`, async (t) => {
    const server = await startDashboardServer(t);
    const dashboard = await openDashboard(t, { server, theme });

    await captureSignIn(dashboard, server);
    await captureMaps(dashboard);
    await captureAccount(dashboard);
    await captureViewer(dashboard);
    await capturePeople(dashboard);
    await captureNarrowViewer(dashboard);
    await captureNewMap(dashboard);
  });

  test(`dashboard states: ${theme}`, async (t) => {
    const server = await startDashboardServer(t);
    const { exerciseMapId } = server;
    const owner = await server.signIn("owner@example.org");
    await owner.apiClient.archiveMap(exerciseMapId);
    const account = await server.signIn("free@example.org");
    const { page, waitForText, waitForMap, capture } = await openDashboard(t, {
      server,
      account,
      theme,
      path: `/maps/${exerciseMapId}?history=30d`,
    });

    await waitForText("History beyond 7 days is part of Pro");
    await waitForMap();
    await page.getByLabel("Grid ref or coordinates").fill("56H KH 5435 732");
    await page.keyboard.press("Enter");
    await page.context().setOffline(true);
    await waitForText("Disconnected");
    await capture("map-archived-locked-disconnected");

    await page.context().setOffline(false);
    await owner.apiClient.deleteMap(exerciseMapId);
    await waitForText("This map is not here");
    await capture("map-deleted");
  });

  test(`invite page: ${theme}`, async (t) => {
    const server = await startDashboardServer(t);
    const { apiClient } = await server.signIn("owner@example.org");
    const invite = await apiClient.getInvite(server.exerciseMapId);
    const { page, capture } = await openDashboard(t, {
      server,
      theme,
      viewport: { width: 390, height: 844 },
    });

    await page.goto(invite.url);
    await capture("invite-page");
    await apiClient.rotateInvite(server.exerciseMapId);
    await page.reload();
    await capture("invite-page-invalid");
  });
}
