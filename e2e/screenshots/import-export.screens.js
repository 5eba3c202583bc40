import { defineScreens, startServer } from "../harness/index.js";
import {
  buildAssetsShapefile,
  buildPointsFile,
  buildUpload,
} from "../import-export/gis-files.js";
import { pickGisFile } from "../import-export/phone-actions.js";

const LINK_ONLY_KML =
  "<kml><NetworkLink><name>Live incidents</name></NetworkLink></kml>";

async function captureFile(phone, name, file, expectedText) {
  await pickGisFile(phone, file);
  await phone.waitForText(expectedText);
  await phone.capture(name);
}

async function captureRoute(phone, name, route, expectedText) {
  await phone.openRoute(route);
  await phone.waitForText(expectedText);
  await phone.capture(name);
}

async function visitFreeScreens(phone, mapId) {
  await captureRoute(phone, "export-empty", "/export", "Nothing to export yet");
  await captureRoute(phone, "import-start", "/import", "Bring in map data");
  await captureFile(
    phone,
    "import-damaged",
    buildUpload("sector-4.kml", "<kml><Placemark>"),
    "damaged or incomplete",
  );
  await captureFile(
    phone,
    "import-nothing",
    buildUpload("feed.kml", LINK_ONLY_KML),
    "nothing to import",
  );
  await captureFile(
    phone,
    "import-limit",
    buildPointsFile(260),
    "Too many items",
  );
  await captureFile(
    phone,
    "import-review",
    await buildAssetsShapefile(),
    "Import 8 items",
  );
  await phone.press("Import 8 items");
  await phone.waitForText("Added 8 items");
  await phone.capture("import-added");
  await phone.page.getByText("Added 8 items").waitFor({ state: "hidden" });

  await phone.openSharedMap(mapId);
  await captureRoute(phone, "menu", "/import-export", "13 items");
  await phone.press("Undo");
  await phone.capture("import-undo");
  await phone.press("Keep them");
  await captureRoute(phone, "export-free", "/export", "PDF report");
}

async function visitProScreens(phone, mapId) {
  await phone.openSharedMap(mapId);
  await phone.openRoute("/export");
  await phone.press("MBTiles", "radio");
  await phone.press("Export MBTiles");
  await phone.waitForText(/^\d\d%$/);
  await phone.capture("export-progress");
  await phone.press("Back");

  await phone.press("PDF", "radio");
  await phone.press("Export PDF");
  await phone.capture("export-page-setup");
  await phone.press("Export GeoPDF");
  await phone.waitForText("Ready to share");
  await phone.capture("export-ready");

  await phone.setDevice({ isOnline: false });
  await phone.press("Back");
  await phone.press("Export PDF");
  await phone.press("Export GeoPDF");
  await phone.waitForText("no basemap");
  await phone.capture("export-warning");
}

defineScreens("import-export", async ({ t, openPhone }) => {
  const server = await startServer(t);
  const openAccount = async (email) =>
    openPhone({ server, account: await server.signIn(email) });

  await visitFreeScreens(
    await openAccount("free@example.org"),
    server.exerciseMapId,
  );
  await visitProScreens(
    await openAccount("owner@example.org"),
    server.exerciseMapId,
  );
});
