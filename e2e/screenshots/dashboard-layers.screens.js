import { test } from "node:test";
import { openDashboard, startDashboardServer } from "../harness/dashboard.js";

/**
 * Searches for a position, then presses Enter at the map's centre until the marker there has loaded.
 * A result is shown clear of the toolbar, so `coordinates` are about 90 m south of the marker.
 */
async function selectPosition({ page, press, waitForMap }, coordinates) {
  const searchBox = page.getByPlaceholder("Grid ref or coordinates");
  await searchBox.fill(coordinates);
  await searchBox.press("Enter");
  await press("Close");
  await waitForMap();
  await page.waitForFunction(() => {
    document
      .querySelector(".maplibregl-canvas")
      .dispatchEvent(new KeyboardEvent("keydown", { key: "Enter" }));
    return window.location.search.includes("selected=feed");
  });
}

for (const theme of ["light", "dark"]) {
  test(`dashboard layers screens: ${theme}`, async (t) => {
    const server = await startDashboardServer(t);
    const account = await server.signIn("agency@example.org");
    const dashboard = await openDashboard(t, {
      server,
      account,
      theme,
      path: `/maps/${server.exerciseMapId}`,
    });
    const { page } = dashboard;

    await dashboard.press("Layers");
    for (const name of [
      "Distance rings",
      "Grid",
      "Machinery exclusion zones",
      "Traffic cameras",
      "Weather and wind",
      "Hotspots, Australia",
    ]) {
      await page.getByRole("switch", { name }).check();
    }
    await page.getByPlaceholder("Filter layers").focus();
    await dashboard.waitForText("Wind change by");
    await dashboard.capture("layers");

    await dashboard.press("Close");
    await page.getByText("Wind change by").click();
    await dashboard.waitForText(/^Forecast$/);
    await dashboard.capture("layers-forecast");
    await dashboard.press("Close");

    await selectPosition(dashboard, "-33.67479, 150.35031");
    await dashboard.waitForText("Taken");
    await dashboard.capture("layers-cameras");
    await dashboard.press("Close");

    await selectPosition(dashboard, "-33.64232, 150.29157");
    await dashboard.waitForText("Out of control");
    await dashboard.capture("layers-incident");
  });
}
