import { test } from "node:test";
import { openDashboard, startDashboardServer } from "../harness/dashboard.js";
import {
  buildAssetsShapefile,
  buildUpload,
} from "../import-export/gis-files.js";

async function visitImport(dashboard) {
  const fileInput = dashboard.page.getByLabel("Choose a file");
  await fileInput.setInputFiles(buildUpload("roads.shp", "x"));
  await dashboard.waitForText("one part of a Shapefile");
  await dashboard.capture("import-error");

  await fileInput.setInputFiles(await buildAssetsShapefile());
  await dashboard.page
    .getByLabel("Symbol")
    .selectOption({ label: "General Assets (defendable)" });
  await dashboard.capture("import-preview");

  await dashboard.press("Import 8 items");
  await dashboard.waitForText("Added 8 items");
  await dashboard.capture("import-added");
  await dashboard.press("Undo");
  await dashboard.waitForText("Import undone");
}

async function visitExportAndPrint(dashboard, mapPath, plan) {
  await dashboard.openPath(mapPath);
  await dashboard.press("Export");
  await dashboard.page.getByRole("radio", { name: "MBTiles" }).check();
  await dashboard.capture(`export-${plan}`);
  if (plan === "pro") {
    const download = dashboard.page.waitForEvent("download");
    await dashboard.press("Download MBTiles");
    await dashboard.capture("export-progress");
    await download;
  }

  await dashboard.openPath(`${mapPath}/print`);
  await dashboard.page.getByLabel("Crew tracks").check();
  await dashboard.waitForText(/^Crew track$/);
  await dashboard.page.waitForLoadState("networkidle");
  await dashboard.capture(`print-${plan}`);
}

for (const theme of ["light", "dark"]) {
  test(`dashboard file screens: ${theme}`, async (t) => {
    const server = await startDashboardServer(t);
    const mapPath = `/maps/${server.exerciseMapId}`;
    const openAccount = async (email, viewport) =>
      openDashboard(t, {
        server,
        account: await server.signIn(email),
        path: `${mapPath}/import`,
        theme,
        viewport,
      });

    const owner = await openAccount("owner@example.org");
    await visitImport(owner);
    await visitExportAndPrint(owner, mapPath, "pro");

    const viewer = await openAccount("viewer@example.org");
    await viewer.waitForText("This map is read-only");
    await viewer.capture("import-read-only");

    const freeMember = await openAccount("free@example.org", {
      width: 1024,
      height: 720,
    });
    await visitExportAndPrint(freeMember, mapPath, "free");
  });
}
