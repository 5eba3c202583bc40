import { screen } from "@testing-library/react-native";
import { pressButton, renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { startMapData } from "../map-data/index.js";
import { MenuSheet } from "./MenuSheet.js";

test("the menu leads to the offline download", async () => {
  const services = await createTestServices();
  await startMapData(services);
  renderWithServices(<MenuSheet onClose={() => {}} />, services, {
    routes: { "offline-download": () => null },
  });

  await pressButton("Download for offline use");

  expect(screen).toHavePathname("/offline-download");
});
