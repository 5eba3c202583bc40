import { defineScreens, startServer } from "../harness/index.js";

const SAMPLE_FILE_NAMES = [
  "photo-smoke-column.jpg",
  "photo-south-flank.jpg",
  "photo-no-gps.jpg",
];

async function importSamples(phone, fileNames) {
  await phone.press("Import");
  for (const fileName of fileNames) await phone.press(fileName, "checkbox");
  await phone.press("Add");
  await phone.waitForText(/^Place \d photo/);
  await phone.page.getByText(/^Reading/).waitFor({ state: "detached" });
}

/** Imports a photo whose GPS tags Android blanked, and a file that is not an image. */
function importProblemFiles({ services, router }) {
  const uri = `${window.location.origin}/generated/samples/photo-no-gps.jpg`;
  services.photoLibrary.pickPhotos = async () => [
    {
      uri,
      exif: {
        GPSLatitude: 0,
        GPSLatitudeRef: "",
        GPSLongitude: 0,
        GPSLongitudeRef: "",
      },
    },
    { uri: "data:text/plain,notes", exif: null },
  ];
  router.push("/photo-import");
}

defineScreens("photos", async ({ openPhone }) => {
  const phone = await openPhone({ device: { headingDeg: 14 } });
  await phone.openRoute("/photos");
  await phone.waitForText("No photos yet");
  await phone.capture("gallery-empty");

  await importSamples(phone, SAMPLE_FILE_NAMES);
  await phone.page
    .getByLabel("Note for these 3 photos")
    .fill("Smoke column from the road");
  await phone.capture("import");

  await phone.press("Place it on the map");
  await phone.waitForText("Place the photo");
  await phone.capture("placement");

  await phone.press("Close");
  await phone.press("Add to My map");
  await phone.waitForText("Photo 1 of 3");
  await phone.page.getByRole("status").waitFor({ state: "detached" });
  await phone.capture("detail");
  await phone.press("Note");
  await phone.capture("note");
  await phone.press("Close");

  await phone.press("Show full screen");
  await phone.page.getByLabel("Zoom in").waitFor();
  await phone.capture("viewer");

  await phone.press("Close");
  await phone.press("Close");
  await phone.capture("map");

  await phone.press("Camera");
  await phone.waitForText(/^Facing/);
  await phone.capture("camera");

  await phone.setDevice({ isCameraBusy: true });
  await phone.waitForText("Camera did not start");
  await phone.capture("camera-busy");

  await phone.press("Open photos");
  await phone.waitForText("3 photos on My map");
  await phone.capture("gallery");

  await phone.runInApp(importProblemFiles);
  await phone.waitForText("Put photos on the map");
  await phone.capture("import-empty");
  await phone.press("Choose photos");
  await phone.waitForText(/^1 file could not be read/);
  await phone.capture("import-problems");

  await phone.setDevice({ hasCameraAccess: false });
  await phone.openRoute("/camera");
  await phone.waitForText("Open Settings");
  await phone.capture("camera-denied");
});

defineScreens("photos-shared", async ({ t, openPhone }) => {
  const server = await startServer(t);
  const phone = await openPhone({
    server,
    account: await server.signIn("editor@example.org"),
  });
  await phone.openSharedMap(server.exerciseMapId);
  await phone.openRoute("/items");
  await phone.page.getByText("Main fire").last().click();
  await phone.setDevice({ isOnline: false });

  await phone.press("Add photo");
  await phone.waitForText(/^Facing/);
  await phone.press("Take photo");
  await phone.waitForText(/^Photo added/);
  await phone.capture("camera");

  await phone.press("Close");
  await phone.waitForText("Add photo");
  await phone.page.getByRole("status").waitFor({ state: "detached" });
  await phone.capture("item");

  await phone.page
    .getByRole("button", { name: /^Photo taken/ })
    .filter({ has: phone.page.getByTestId("photo-image") })
    .first()
    .click();
  await phone.waitForText("Waiting to upload");
  await phone.capture("waiting");

  await phone.page
    .context()
    .route(`${server.url}/photos`, (route) => route.abort());
  await phone.setDevice({ isOnline: true });
  await phone.openRoute("/sync");
  await phone.waitForText("Kept on this phone");
  await phone.capture("sync");
});
