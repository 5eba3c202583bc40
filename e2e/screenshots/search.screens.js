import { defineScreens, startServer } from "../harness/index.js";

const SEARCH_LABEL = "Grid ref or coordinates";

defineScreens(
  "search",
  async ({ t, openPhone }) => {
    const server = await startServer(t);
    const phone = await openPhone({
      server,
      account: await server.signIn("owner@example.org"),
    });
    await phone.openSharedMap(server.exerciseMapId);
    const field = phone.page.getByRole("textbox", { name: SEARCH_LABEL });

    async function captureQuery(name, query, expectedText) {
      await field.fill(query);
      await field.press("Enter");
      await phone.waitForText(expectedText);
      await phone.capture(name);
    }

    await phone.waitForText("Synced");
    await phone.map.waitUntilIdle();
    await phone.press(SEARCH_LABEL);
    await field.fill("56H KH 553 727");
    await phone.waitForText("MGRS, 6 figures");
    await phone.page.waitForFunction(() => {
      const { services, getFeature } = window.preview;
      return getFeature("map").getMapCamera(services).getView().zoom > 15.9;
    });
    await phone.capture("recognised");
    await phone.press("Show");
    await phone.capture("result");
    await phone.press("Close");

    await phone.press(SEARCH_LABEL);
    await phone.capture("empty");
    await captureQuery("error", "56H KH 5535 727", "one digit short");
    await captureQuery("error-band", "56G KH 553 727", "not in band G");
    await captureQuery("names", "dam", "Tea Tree Dam");
    await captureQuery("no-position", "Quarry Road", "No position found");
    await captureQuery("missing-sign", "33.657 150.361", "As typed");
    await captureQuery("local-reference", "553 727", "Which square?");
    await phone.press("AMG66", "radio");
    await phone.press("Show AMG66 56H KH 553 727");
    await phone.capture("result-amg66");
    await phone.press("Directions");
    await phone.capture("directions");
    await phone.press("Google Maps");
    await phone.press("Close");

    await phone.press(SEARCH_LABEL);
    await captureQuery("datum", "56H KH 553 727", "Check the datum");
    await phone.press("Close");

    await phone.page.getByRole("button", { name: /56H KH/ }).click();
    await phone.capture("own-position");
    await phone.press("Close");

    await phone.press("Layers");
    await phone.page.getByRole("switch", { name: /Grid lines/ }).click();
    await phone.press("MGA2020", "radio");
    await phone.waitForText("MGA2020 · every");
    await phone.capture("grid-row");
    await phone.press("Close");
    await phone.map.moveTo({ centre: { lat: -33.645, lon: 150.35 }, zoom: 14 });
    await phone.capture("grid-1km");
    await phone.map.longPressPosition({ lat: -33.645, lon: 150.355 });
    await phone.waitForText("Tap a row to copy it");
    await phone.capture("long-press");
    await phone.press("Close");
    await phone.map.moveTo({ centre: { lat: -33.6, lon: 150.1 }, zoom: 10 });
    await phone.capture("grid-zone-boundary");
    await phone.map.moveTo({ zoom: 7.5 });
    await phone.capture("grid-100km");

    await phone.press(SEARCH_LABEL);
    await field.fill("Hut -33.657, 150.361 and dam -33.64, 150.32");
    await phone.waitForText("2 possible positions");
    await phone.capture("ambiguous");
    await phone.press("Choose");
    await phone.capture("several");
    await captureQuery("easting-northing", "255350 6272750", "Which zone?");
  },
  { includesTablet: true },
);
