import assert from "node:assert/strict";
import { test } from "node:test";
import axe from "axe-core";
import { openDashboard, startDashboardServer } from "./harness/dashboard.js";
import { drawPoint } from "./harness/drawing.js";
import { openPhone } from "./harness/index.js";

const MARKUP = "<i id=typed>A & B</i>";
// The narrowest supported window. Software WebGL costs CPU for every pixel.
const VIEWPORT = { width: 1024, height: 700 };

async function openExerciseMap(t, email) {
  const server = await startDashboardServer(t);
  const account = await server.signIn(email);
  const dashboard = await openDashboard(t, {
    server,
    viewport: VIEWPORT,
    account,
    path: `/maps/${server.exerciseMapId}`,
  });
  return { ...dashboard, server, account };
}

async function switchTheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(
    (scheme) => document.documentElement.style.colorScheme === scheme,
    colorScheme,
  );
}

async function listSeriousViolations(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () =>
      (await window.axe.run({ resultTypes: ["violations"] })).violations,
  );

  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .map(({ id, nodes }) => `${page.url()} ${id}: ${nodes[0].html}`);
}

test("after signing in by code, a point drawn on the phone appears live", async (t) => {
  const server = await startDashboardServer(t);
  const { page, press, waitForText } = await openDashboard(t, {
    server,
    viewport: VIEWPORT,
    path: `/maps/${server.exerciseMapId}`,
  });
  await page.getByLabel("Email").fill("viewer@example.org");
  await press("Send me a code");
  await waitForText("Enter your code");
  await page.keyboard.type(server.readSignInCode("viewer@example.org"));
  await waitForText("Items 13");
  const phone = await openPhone(t, {
    server,
    account: await server.signIn("editor@example.org"),
  });
  await phone.openSharedMap(server.exerciseMapId);

  await drawPoint(phone, "Fallen tree");

  await press(/^Fallen tree/);
  assert.match(
    await page.getByRole("region", { name: "Fallen tree" }).textContent(),
    /Ridge 2/,
  );
});

test("a role change and a removal take effect without a reload", async (t) => {
  const { server, page, waitForText } = await openExerciseMap(
    t,
    "viewer@example.org",
  );
  const owner = await openDashboard(t, {
    server,
    viewport: VIEWPORT,
    account: await server.signIn("owner@example.org"),
    path: `/maps/${server.exerciseMapId}/people`,
  });
  const editButton = page.getByRole("button", { name: "Edit", exact: true });
  await page.getByRole("button", { name: /^Spot fire/ }).press("Enter");
  await page.locator('[aria-label="Spot fire"]:focus').waitFor();
  assert.equal(await editButton.count(), 0);

  await owner.page
    .getByLabel("Role of Air 4")
    .selectOption({ label: "Editor" });
  await editButton.waitFor();

  await owner.press("Actions for Air 4");
  await owner.press("Remove from map", "menuitem");
  await owner.press("Remove from map");
  await waitForText("You do not have access to this map");
});

test("every page passes axe and the Content-Security-Policy, and shows typed markup as text", async (t) => {
  const { server, account, page, press, waitForText } = await openExerciseMap(
    t,
    "owner@example.org",
  );
  const problems = [];
  page.on("console", (message) => {
    if (message.text().includes("Content Security Policy"))
      problems.push(message.text());
  });

  async function inspectPage(expectedText) {
    await waitForText(expectedText);
    if ((await page.locator("#typed").count()) > 0)
      problems.push(`${page.url()} rendered typed markup`);
    problems.push(...(await listSeriousViolations(page)));
  }

  await account.apiClient.updateMap(server.exerciseMapId, { name: MARKUP });
  await account.apiClient.updateMe({ callsign: MARKUP });
  await press(/^Spot fire/);
  await press("Edit");
  await page.getByLabel("Name").fill(MARKUP);
  await page.getByLabel("Notes").fill(`Note ${MARKUP}`);
  await inspectPage("Edit item");
  await press("Save changes");
  await page.getByRole("region", { name: MARKUP }).waitFor();
  await press("Layers");
  await inspectPage(`Note ${MARKUP}`);

  await switchTheme(page, "dark");
  await inspectPage(`Note ${MARKUP}`);
  await switchTheme(page, "light");

  const pageTexts = {
    "People and teams": `${MARKUP} (you)`,
    Import: "Import GIS data",
    Print: "Print layout",
    Flankline: "Active 1",
  };
  for (const [linkName, expectedText] of Object.entries(pageTexts)) {
    await press(linkName, "link");
    await inspectPage(expectedText);
  }
  await page.getByRole("banner").getByRole("button").click();
  await press("Sign out", "menuitem");
  await inspectPage("Send me a code");

  assert.deepEqual(problems, []);
});
