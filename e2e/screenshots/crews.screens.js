import { randomUUID } from "node:crypto";
import { defineScreens, startServer } from "../harness/index.js";

defineScreens("crews", async ({ t, openPhone }) => {
  const server = await startServer(t);
  const account = await server.signIn("owner@example.org");
  const phone = await openPhone({ server, account });
  await phone.openRoute("/crews");
  await phone.waitForText("This map is private");
  await phone.capture("private-map");

  await phone.openSharedMap(server.exerciseMapId);
  await phone.press(/Share my location/, "switch");
  await phone.waitForText("sent every 15 seconds");
  await phone.waitForText("Gully 7");
  await phone.capture("list");

  await phone.press("Back");
  await phone.waitForText("Sharing location");
  await phone.capture("markers");
  const { centre, zoom } = await phone.runInApp(({ services, getFeature }) =>
    getFeature("map").getMapCamera(services).getView(),
  );
  await phone.map.moveTo({ centre, zoom: 11.5 });
  await phone.capture("markers-zoomed-out");
  await phone.map.moveTo({ centre, zoom });
  await phone.press("Sharing location");
  await phone.capture("sharing");
  await phone.press("Close");

  await phone.page.getByTestId("map").getByLabel("Ridge 2").click();
  await phone.page.getByRole("slider").click();
  await phone.capture("track");

  await phone.setDevice({ isOnline: false });
  await phone.press("1 h", "radio");
  await phone.waitForText("Unavailable offline");
  await phone.capture("track-offline");
  await phone.press("Close");
  await phone.openRoute("/crews");
  await phone.waitForText("Showing saved positions");
  await phone.capture("list-offline");

  await phone.setDevice({ isOnline: true });
  await phone.press("Back");
  await account.apiClient.archiveMap(server.exerciseMapId);
  await phone.waitForText("This map is archived");
  await phone.capture("archived");

  const newMapId = randomUUID();
  await account.apiClient.createMap({
    id: newMapId,
    name: "Banksia Spur burn",
  });
  await phone.openSharedMap(newMapId);
  await phone.setDevice({ hasBackgroundLocationAccess: false });
  await phone.openRoute("/crews");
  await phone.waitForText("No positions yet");
  await phone.capture("empty");
  await phone.press(/Share my location/, "switch");
  await phone.waitForText("Share with the phone locked");
  await phone.capture("foreground-only");
});
