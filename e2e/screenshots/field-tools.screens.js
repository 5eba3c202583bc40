import { defineScreens, startServer } from "../harness/index.js";

const TARGET = { lat: -33.6565, lon: 150.3469 };
const COMPASS_ROUTE = `/compass?lat=${TARGET.lat}&lon=${TARGET.lon}&name=Tea Tree Dam`;

async function captureDeviceState(phone, name, deviceState, expectedText) {
  await phone.setDevice(deviceState);
  await phone.waitForText(expectedText);
  await phone.capture(name);
}

async function visitCompass(phone) {
  await phone.openRoute(COMPASS_ROUTE);
  await captureDeviceState(phone, "compass-no-fix", {}, "° mag");
  await captureDeviceState(phone, "compass", { hasFix: true }, "° right");
  await phone.press("Show on map");
  await phone.capture("compass-on-map");
  await phone.press(/· Tea Tree Dam$/);
  await captureDeviceState(
    phone,
    "compass-interference",
    { compass: "interference" },
    "Magnetic interference",
  );
  await captureDeviceState(
    phone,
    "compass-no-sensor",
    { compass: "missing" },
    "No compass sensor",
  );
  await captureDeviceState(
    phone,
    "compass-arrived",
    { compass: "working", position: TARGET },
    "You have arrived",
  );
  await phone.press("Stop");

  await phone.openRoute("/compass");
  await captureDeviceState(phone, "compass-no-target", {}, "° true");
  await phone.page.getByRole("button", { name: /Choose a target/ }).click();
  await captureDeviceState(phone, "compass-targets", {}, "Enter a grid ref");
  await phone.page.getByRole("button", { name: /^Ridge 2/ }).click();
  await captureDeviceState(phone, "compass-crew", {}, "Show on map");
  await phone.press("Back");
}

async function visitCalculator(phone) {
  const fillInput = (name, text) =>
    phone.page.getByRole("textbox", { name, exact: true }).fill(text);

  await phone.openRoute("/calculator");
  await phone.press("Use weather at map centre");
  await captureDeviceState(phone, "calculator", {}, "Forecast for");
  await fillInput("Temperature", "48");
  await fillInput("Humidity", "6");
  await fillInput("Wind speed", "50");
  await phone.capture("calculator-extrapolated");
  await phone.page.getByText(/^FFDI/).scrollIntoViewIfNeeded();
  await phone.capture("calculator-recent");
  await phone.press("Grass · CSIRO", "radio");
  await phone.capture("calculator-grass");
  await phone.page
    .getByRole("switch", { name: /Estimate fuel moisture/ })
    .click();
  await fillInput("Fuel moisture", "24");
  await phone.capture("calculator-out-of-range");
  await phone.press("Back");
}

async function visitScanner(phone) {
  await phone.openRoute("/scanner");
  await phone.press("Turn torch on");
  await phone.capture("scanner");

  const pdfUrl =
    "https://maps.example.org/incidents/kestrel-ridge/operations-day-2.pdf";
  await captureDeviceState(
    phone,
    "scanner-pdf",
    { barcodeText: pdfUrl },
    "Import as PDF map",
  );
  await phone.press("Scan another code");
  await captureDeviceState(
    phone,
    "scanner-text",
    { barcodeText: "WIFI:S:Staging;T:WPA;P:example;;" },
    "Text found",
  );
  await phone.setDevice({ barcodeText: null });
  await phone.press("Scan another code");
  await captureDeviceState(
    phone,
    "scanner-failed",
    { isCameraBusy: true },
    "did not start",
  );
  await phone.press("Close");
}

async function visitDeniedScreens(phone) {
  await phone.setDevice({
    hasCameraAccess: false,
    locationAccess: "denied",
    isAppActive: false,
  });
  await phone.setDevice({ isAppActive: true });
  await phone.openRoute("/scanner");
  await captureDeviceState(
    phone,
    "scanner-denied",
    {},
    "Scanning needs the camera",
  );
  await phone.press("Close");
  await phone.openRoute(COMPASS_ROUTE);
  await captureDeviceState(
    phone,
    "compass-denied",
    {},
    "The compass needs your position",
  );
}

defineScreens("field-tools", async ({ t, openPhone }) => {
  const server = await startServer(t);
  const phone = await openPhone({
    server,
    account: await server.signIn("owner@example.org"),
    device: { hasFix: false, headingDeg: 198 },
  });
  await phone.openSharedMap(server.exerciseMapId);
  await phone.waitForText("Synced");

  await visitCompass(phone);
  await visitCalculator(phone);
  await visitScanner(phone);
  await visitDeniedScreens(phone);
});
