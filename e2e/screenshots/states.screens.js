import { PDFString } from "@cantoo/pdf-lib";
import { createSimulatedWalk } from "@flankline/dev/fakes/simulated-walk.js";
import {
  buildIsoViewport,
  buildPdf,
} from "../../packages/core/test-support/build-pdf.js";
import { addExerciseItems, readSavedItems } from "../harness/drawing.js";
import { defineScreens, startServer } from "../harness/index.js";
import { buildPointsFile } from "../import-export/gis-files.js";
import { pickGisFile } from "../import-export/phone-actions.js";
import { pickPdf, waitForOpenedSheet } from "../pdf-maps/pdf-actions.js";
import {
  deliverFixes,
  startTrack,
  waitForTrackMaps,
} from "../tracks/track-actions.js";

const FIRE_VIEW = { centre: { lat: -33.64458, lon: 150.34947 }, zoom: 14 };
const WKT_WITHOUT_DATUM =
  'GEOGCS["Unknown",DATUM["unknown",SPHEROID["WGS 84",6378137,298.257223563]],PRIMEM["Greenwich",0],UNIT["degree",0.0174532925199433]]';
const GEOTAGGED_FILE_NAMES = [
  "photo-ridge-road.jpg",
  "photo-smoke-column.jpg",
  "photo-south-flank.jpg",
];

/** Makes every later call of a stand-in's method stay pending. */
function suspendCalls(phone, serviceName, methodName) {
  return phone.runInApp(
    ({ services }, [service, method]) => {
      services[service][method] = () => new Promise(() => {});
    },
    [serviceName, methodName],
  );
}

function setClockOffset(phone, offsetMs) {
  return phone.runInApp(({ services }, clockOffsetMs) => {
    services.clock.now = () => Date.now() + clockOffsetMs;
  }, offsetMs);
}

defineScreens("home-failure", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.press("Dismiss");
  await phone.waitForText("±4 m");
  await phone.setDevice({ hasFix: false });
  await setClockOffset(phone, 12 * 60_000);
  await phone.waitForText("12 min old");
  await phone.capture("stale-fix");
  await phone.press(/^Your position/);
  await phone.capture("stale-fix-sheet");
  await phone.press("Close");

  await phone.runInApp(({ services, getFeature }) => {
    services.mapComponents = null;
    getFeature("map")
      .getBasemapStore(services)
      .setState({ style: "satellite" });
  });
  await phone.waitForText("Something went wrong");
  await phone.capture("crash");
});

defineScreens("drawing-failure", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.press("Draw");
  await phone.press("Add point");
  await phone.page.getByLabel("Name", { exact: true }).fill("Spot fire");
  await phone.runInApp(({ services }) => {
    services.database.transaction = () =>
      Promise.reject(new Error("database or disk is full"));
  });
  await phone.press(/^Save to /);
  await phone.waitForText("That did not work");
  await phone.capture("save");
});

defineScreens("drawing-repair", async ({ openPhone }) => {
  const phone = await openPhone();
  const item = {
    type: "point",
    name: "Sawpit culvert",
    symbolCode: "nwcg-culvert",
    status: "repair-needed",
    geometry: { type: "Point", coordinates: [150.34947, -33.64458] },
  };
  await phone.runInApp(async ({ services, getFeature }, fields) => {
    const mapData = getFeature("map-data").getMapData(services);
    await mapData.importItems(mapData.getCurrentMap().id, [fields]);
  }, item);
  await phone.openRoute("/items");
  await phone.press(/^Sawpit culvert/);
  await phone.page.getByRole("heading", { name: item.name }).waitFor();
  await phone.capture("selected");
});

defineScreens("layers-rain", async ({ t, openPhone }) => {
  const server = await startServer(t);
  const phone = await openPhone({
    server,
    account: await server.signIn("agency@example.org"),
  });
  await phone.press("Dismiss");
  await phone.map.moveTo(FIRE_VIEW);
  await phone.press("Layers");
  await phone.press(/Weather and wind/, "switch");
  await phone.press("Rain", "radio");
  await phone.press("Close");
  await phone.page.getByTestId("map").getByText(/mm$/).first().waitFor();
  await phone.capture("map");
});

defineScreens("pdf-datum", async ({ openPhone }) => {
  const viewport = buildIsoViewport({
    bounds: [150.32, -33.67, 150.38, -33.62],
    GCS: { WKT: PDFString.of(WKT_WITHOUT_DATUM) },
  });
  const content = "2 w 20 20 360 360 re S 1 0 0 RG 140 150 130 90 re S";
  const phone = await openPhone();
  await phone.openRoute("/pdf-maps");
  await pickPdf(phone, {
    name: "Sector sketch.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from(await buildPdf([{ content, VP: [viewport] }])),
  });
  await phone.page
    .locator("img[src*='pages/0.jpg']")
    .waitFor({ state: "attached" });
  await phone.waitForText("This map doesn’t name its datum");
  await phone.capture("review");
  await phone.press("Add this map");
  await waitForOpenedSheet(phone);
  await phone.capture("sheet");

  await phone.press("Back to PDF maps");
  await phone.press(/^Options for/);
  await phone.press("Rename");
  await phone.page.getByRole("textbox").waitFor();
  await phone.capture("rename");
});

defineScreens("photos-limit", async ({ openPhone }) => {
  const phone = await openPhone();
  await addExerciseItems(phone);
  await phone.openRoute("/items");
  await phone.press(/^Main fire/);
  await phone.press("Add photo");

  await phone.runInApp(({ services: { photoLibrary } }) => {
    const { pickPhotos } = photoLibrary;
    photoLibrary.pickPhotos = async () =>
      (await pickPhotos()).flatMap((photo) => [photo, photo]);
  });
  await phone.press(/^Import/);
  for (const fileName of GEOTAGGED_FILE_NAMES)
    await phone.press(fileName, "checkbox");
  await phone.press("Add");
  await phone.waitForText("Place 6 photos");
  await phone.waitForText("Main fire can hold 5 photos");
  await phone.capture("import");
});

defineScreens("files", async ({ openPhone }) => {
  const phone = await openPhone();
  await addExerciseItems(phone);
  await phone.openRoute("/export");
  await phone.press("GPX", "radio");
  await phone.runInApp(({ services }) => services.fileSystem.setFreeBytes(0));
  await phone.press("Export GPX");
  await phone.waitForText("Could not export");
  await phone.capture("export-failed");

  await phone.runInApp(({ services }) => services.fileSystem.setFreeBytes(1e9));
  await suspendCalls(phone, "database", "transaction");
  await pickGisFile(phone, buildPointsFile(120));
  await phone.press("Import 120 items");
  await phone.waitForText("Either every item is added, or none");
  await phone.capture("import-progress");
});

defineScreens("tracks-history", async ({ openPhone }) => {
  const phone = await openPhone({
    device: { hasBackgroundLocationAccess: true, hasFix: false },
  });
  await phone.openRoute("/tracks");
  await startTrack(phone, "Start recording");
  const walk = createSimulatedWalk({
    start: FIRE_VIEW.centre,
    startMs: Date.now(),
    accuracyM: 4,
  });
  const fixes = walk.generateWalkFixes({ distanceM: 600, bearingDeg: 70 });
  await deliverFixes(phone, fixes);
  await setClockOffset(phone, fixes.at(-1).t - fixes[0].t);
  await phone.press("Stop and save");
  await phone.page
    .getByLabel("Name", { exact: true })
    .fill("Sawpit Hut access");
  await phone.press(/^Save to /);
  await phone.waitForText(/^Saved to /);

  const [line] = await readSavedItems(phone);
  await phone.runInApp(async ({ services, getFeature }, itemId) => {
    const mapData = getFeature("map-data").getMapData(services);
    await mapData.deleteItem(mapData.getCurrentMap().id, itemId);
  }, line.id);
  await phone.page.getByRole("status").waitFor({ state: "detached" });
  await phone.press(/^Sawpit Hut access/);
  await phone.waitForText("This track is not on a map");
  await waitForTrackMaps(phone);
  await phone.capture("line-removed");

  await phone.restartApp();
  await suspendCalls(phone, "database", "all");
  await phone.openRoute("/tracks");
  await phone.page.waitForFunction(() =>
    document
      .querySelector("[aria-busy=true]")
      ?.checkVisibility({ opacityProperty: true }),
  );
  await phone.capture("loading");
});
