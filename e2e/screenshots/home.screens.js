import { defineScreens, startServer } from "../harness/index.js";

defineScreens(
  "home",
  async ({ openPhone }) => {
    const phone = await openPhone({ device: { hasFix: false } });
    await phone.map.moveTo({
      centre: { lat: -33.64458, lon: 150.34947 },
      zoom: 14,
    });
    await phone.capture("first-run-no-fix");

    await phone.setDevice({ hasFix: true });
    await phone.press("Dismiss");
    await phone.waitForText("±4 m");
    await phone.capture("position");
    await phone.setDevice({ accuracyM: 180 });
    await phone.waitForText("±180 m");
    await phone.capture("position-inaccurate");

    await phone.press("Menu");
    await phone.capture("menu");
    await phone.press("Settings");
    await phone.capture("settings");
    await phone.page.getByText("Format").click();
    await phone.capture("settings-format");
    await phone.press("Close");
    await phone.press(/^Default grid/);
    await phone.capture("settings-grid-system");
    await phone.press("Close");
    await phone.press(/^Location access/);
    await phone.capture("location-granted");
    await phone.press("Back");
    await phone.press("About and licences");
    await phone.capture("about");

    await phone.setDevice({ locationAccess: "denied", isOnline: false });
    await phone.restartApp();
    await phone.capture("denied-offline");
    await phone.page.getByText("Turn on").click();
    await phone.capture("location-access");
  },
  { includesTablet: true },
);

defineScreens(
  "home-shared",
  async ({ t, openPhone }) => {
    const server = await startServer(t);
    const phone = await openPhone({
      server,
      account: await server.signIn("owner@example.org"),
    });
    await phone.openSharedMap(server.exerciseMapId);
    await phone.waitForText(/^Synced.*crews live/);
    await phone.map.moveTo({
      centre: { lat: -33.6458, lon: 150.3512 },
      zoom: 13.85,
    });
    await phone.capture("map");

    await phone.press("Menu");
    await phone.capture("menu");
    await phone.openRoute("/unknown");
    await phone.capture("unknown-link");
  },
  { includesTablet: true },
);
