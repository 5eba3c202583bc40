import assert from "node:assert/strict";
import { test } from "node:test";
import { openPhone, startServer } from "./harness/index.js";

const OWN_POSITION = { lat: -33.66, lon: 150.36 };

async function importSamples(phone, fileNames) {
  await phone.openRoute("/photos");
  await phone.press("Import");
  for (const fileName of fileNames) await phone.press(fileName, "checkbox");
  await phone.press("Add");
}

/** Returns the `[lat, lon]` of each photo of the current map, to four decimal places. */
async function listPhotoPositions(phone) {
  const photos = await phone.runInApp(({ services, getFeature }) => {
    const mapData = getFeature("map-data").getMapData(services);
    return mapData.listPhotos(mapData.getCurrentMap().id);
  });
  return photos.map(({ lat, lon }) =>
    [lat, lon].map((value) => Number(value.toFixed(4))),
  );
}

test("acceptance 10: a photo with GPS is placed at its EXIF position, and one without at the current location", async (t) => {
  const phone = await openPhone(t, { device: { position: OWN_POSITION } });

  await importSamples(phone, ["photo-smoke-column.jpg", "photo-no-gps.jpg"]);
  await phone.waitForText("Placed where you are now");
  await phone.press("Add to My map");
  await phone.waitForText("Photo 1 of 2");

  assert.deepEqual(await listPhotoPositions(phone), [
    [-33.6523, 150.3494],
    [-33.66, 150.36],
  ]);
});

test("with no location either, the user places the photo on the map", async (t) => {
  const phone = await openPhone(t, { device: { locationAccess: "denied" } });

  await importSamples(phone, ["photo-no-gps.jpg"]);
  await phone.press("Place it on the map");
  await phone.waitForText("Place the photo");
  await phone.map.moveTo({ centre: { lat: -33.64, lon: 150.34 }, zoom: 15 });
  await phone.press("Place it here");
  await phone.press("Add to My map");
  await phone.waitForText("Photo added to My map");

  assert.deepEqual(await listPhotoPositions(phone), [[-33.64, 150.34]]);
});

test("a photo taken offline reaches another member, who still sees it offline after a restart", async (t) => {
  const server = await startServer(t);
  const editor = await openPhone(t, {
    server,
    account: await server.signIn("editor@example.org"),
  });
  await editor.openSharedMap(server.exerciseMapId);
  await editor.setDevice({ isOnline: false });
  await editor.press("Camera");
  await editor.page.getByLabel("Add a note").fill("Spot fire over the road");
  await editor.press("Take photo");
  await editor.waitForText(/^Photo added/);
  await editor.setDevice({ isOnline: true });

  const viewer = await openPhone(t, {
    server,
    account: await server.signIn("viewer@example.org"),
    route: "/photos",
  });
  const image = viewer.page
    .getByText("Spot fire over the road")
    .locator("..")
    .locator("img");
  await viewer.openSharedMap(server.exerciseMapId);
  await image.waitFor();
  await viewer.setDevice({ isOnline: false });
  await viewer.restartApp();
  await viewer.openRoute("/photos");

  assert.equal(
    await image.evaluate((element) =>
      element.decode().then(() => element.naturalWidth),
    ),
    480,
  );
});
