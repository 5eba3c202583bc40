import { screen } from "@testing-library/react-native";
import { pressButton, renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { startMapData } from "../map-data/index.js";
import { startSession } from "../session/index.js";
import { ImportExportScreen } from "./ImportExportScreen.js";
import { ImportScreen } from "./importing/ImportScreen.js";

/** Renders the screen with a picker that returns a file called `fileName`, or is cancelled without one. */
async function renderScreen(fileName) {
  const services = await createTestServices();
  await startSession(services);
  await startMapData(services);
  if (fileName)
    services.documentPicker.queueDocument({
      name: fileName,
      bytes: new Uint8Array(8),
    });

  renderWithServices(<ImportExportScreen />, services, {
    routes: { import: ImportScreen, "pdf-import": () => null },
  });
}

afterEach(() => jest.useRealTimers());

test("the GIS row hands the picked file to the import screen", async () => {
  await renderScreen("sector.gpx");

  await pressButton(/^Points, lines and areas/);

  expect(await screen.findByText("sector.gpx")).toBeOnTheScreen();
});

test("the PDF row opens the PDF import for the picked file", async () => {
  await renderScreen("sheet.pdf");

  await pressButton(/^PDF map/);

  expect(screen).toHavePathname("/pdf-import");
});

test("a cancelled picker opens no screen", async () => {
  await renderScreen();

  await pressButton(/^Points, lines and areas/);

  expect(screen).toHavePathname("/");
});
