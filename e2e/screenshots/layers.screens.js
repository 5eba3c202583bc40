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
  await phone.waitForText("Full detail");
  await phone.capture("download");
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
  await phone.openRoute("/offline-storage");
  await phone.waitForText("Free on this phone");
  await phone.capture("storage");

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
  await visitWeather(phone);
  await visitOfflinePacks(phone);
});
