import { defineScreens, startServer } from "../harness/index.js";

const FIRE_VIEW = { centre: { lat: -33.64458, lon: 150.34947 }, zoom: 14 };

const toggleLayer = (phone, name) =>
  phone.page.getByRole("switch", { name }).click();

async function visitFeeds(phone) {
  await phone.press("Layers");
  await toggleLayer(phone, "Hotspots, Australia");
  await phone.page
    .getByRole("switch", { name: /Hotspots, Australia.*Updated/ })
    .waitFor();
  await phone.capture("panel");
  await phone.page.getByPlaceholder("Filter layers").fill("flood");
  await phone.waitForText("No layer matches");
  await phone.capture("no-match");
  await phone.press("Legend and sources");
  await phone.capture("legend");
  await phone.press("Close");

  await phone.map.tapPosition({ lat: -33.6431485, lon: 150.3459516 });
  await phone.waitForText("Being controlled");
  await phone.capture("incident");
  await phone.map.tapPosition({ lat: -33.6420118, lon: 150.3560111 });
  await phone.waitForText("Satellite");
  await phone.capture("hotspot");
  await phone.press("Close");

  await phone.press("Layers");
  await toggleLayer(phone, "Traffic cameras");
  await toggleLayer(phone, "Fire history");
  await toggleLayer(phone, "Machinery exclusion zones");
  await phone.press("Close");
  await phone.map.moveTo({ ...FIRE_VIEW, zoom: 11.8 });
  await phone.capture("overlays");
  await phone.map.tapPosition({ lat: -33.6271666, lon: 150.3170337 });
  await phone.waitForText("No image since");
  await phone.capture("cameras");
  await phone.press("Close");
}

async function visitWeather(phone) {
  await phone.map.moveTo(FIRE_VIEW);
  await phone.press("Layers");
  await toggleLayer(phone, "Hotspots, Australia");
  await toggleLayer(phone, "Weather and wind");
  await phone.press("Close");
  await phone.waitForText("Wind change by");
  await phone.page.getByTestId("map").getByText("From SW").first().waitFor();
  await phone.capture("wind");
  await phone.page.getByText("Wind change by").click();
  await phone.capture("forecast");
  await phone.press("Close");

  await phone.press("Layers");
  await phone.press("Temperature", "radio");
  await phone.press("Close");
  await phone.capture("temperature");
}

async function visitOfflinePacks(phone) {
  await phone.openRoute("/offline-storage");
  await phone.waitForText("No downloaded areas");
  await phone.capture("storage-empty");
  await phone.press("Download the current map");
  await phone.waitForText("Most detail");
  await phone.capture("download");
  await phone.press(/^Basemap/);
  await phone.capture("download-basemap");
  await phone.press("Close");
  await phone.page.getByText("Change area").click();
  await phone.waitForText("Choose the area");
  await phone.capture("download-area");
  await phone.press("Use this area");
  await phone.page.getByRole("radio", { name: "Standard" }).last().click();

  await phone.setDevice({ isOnline: false });
  await phone.page.getByRole("button", { name: "Download about" }).click();
  await phone.waitForText("Waiting to continue");
  await phone.capture("download-waiting");
  await phone.setDevice({ isOnline: true });
  await phone.waitForText("Ready offline");
  await phone.capture("download-ready");
  await phone.openRoute("/offline-storage");
  await phone.waitForText("Free on this phone");
  await phone.capture("storage");
  await phone.press("Delete");
  await phone.capture("storage-delete");
  await phone.press("Keep it");

  await phone.setDevice({ isOnline: false });
  await phone.press("Show on map");
  await phone.map.moveTo(FIRE_VIEW);
  await phone.waitForText("Saved");
  await phone.capture("offline-map");
  await phone.press("Layers");
  await phone.capture("offline-panel");
}

defineScreens("layers", async ({ t, openPhone }) => {
  const server = await startServer(t);
  const phone = await openPhone({
    server,
    account: await server.signIn("agency@example.org"),
  });
  await phone.press("Dismiss");
  await phone.map.moveTo(FIRE_VIEW);

  await visitFeeds(phone);
  await phone.openSharedMap(server.exerciseMapId);
  await phone.waitForText("Synced");
  await visitWeather(phone);
  await visitOfflinePacks(phone);
});

/** Changes the JSON of the test server's responses to `urlPattern`. */
function editResponses(phone, urlPattern, editBody) {
  return phone.page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    editBody(json);
    await route.fulfill({
      json,
      headers: { "Access-Control-Allow-Origin": "*" },
    });
  });
}

async function visitProviderFailures(phone) {
  await editResponses(phone, "**/layers", ({ providers }) => {
    for (const provider of providers) {
      if (provider.kind === "cameras") provider.lockReason = "credentials";
      if (provider.region === "world") provider.lockReason = "permission";
    }
  });
  await editResponses(
    phone,
    "**/feeds/incidents?*",
    ({ statuses, incidents }) => {
      for (const status of statuses)
        Object.assign(status, {
          isFailing: true,
          fetchedAt: Date.now() - 2.5 * 3_600_000,
        });
      for (const incident of incidents)
        incident.polygons = Array(20).fill(incident.polygons).flat();
    },
  );
  await phone.setDevice({ isOnline: true });
  await phone.map.moveTo({ ...FIRE_VIEW, zoom: 11.8 });
  await phone.waitForText("Feed down");
  await phone.capture("feed-down");
  await phone.press("Layers");
  const filterField = phone.page.getByPlaceholder("Filter layers");
  await filterField.fill("needs");
  await phone.waitForText(/^2 of/);
  await phone.capture("locked");
  await filterField.clear();

  await phone.page.route("**/feeds/**", (route) => route.abort());
  await toggleLayer(phone, "Hotspots, Australia");
  await phone.waitForText("No server contact");
  await phone.capture("unreachable");
  await phone.page.unrouteAll({ behavior: "ignoreErrors" });
}

async function visitFailedDownload(phone) {
  await phone.press("Download for offline use");
  const downloadButton = phone.page.getByRole("button", {
    name: "Download about",
  });
  await downloadButton.waitFor();
  await phone.runInApp(({ services }) =>
    services.fileSystem.setFreeBytes(100_500_000),
  );
  await downloadButton.click();
  await phone.waitForText("Download stopped");
  await phone.capture("download");
}

defineScreens("layers-failure", async ({ t, openPhone }) => {
  const phone = await openPhone({
    server: await startServer(t, { seed: false }),
    device: { isOnline: false },
  });
  await phone.map.moveTo(FIRE_VIEW);
  await phone.capture("no-basemap");
  await phone.page.getByText("Offline, with no basemap here").click();
  await phone.waitForText("Download this area");
  await phone.capture("no-basemap-options");
  await phone.press("Close");
  await phone.press("Dismiss");

  await visitProviderFailures(phone);
  await visitFailedDownload(phone);
});
