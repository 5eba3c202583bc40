import { screen } from "@testing-library/react-native";
import { pressButton, renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { getPanelStore } from "../map/index.js";
import { getMapData, startMapData } from "../map-data/index.js";
import { OfflineDownloadScreen } from "./OfflineDownloadScreen.js";
import { getPackDownloader } from "./pack-instances.js";

test("Back to the map closes the Layers panel that opened the screen", async () => {
  const services = await createTestServices();
  await startMapData(services);
  getPackDownloader(services).addPack({
    mapId: getMapData(services).getCurrentMap().id,
    bounds: [150.3, -33.7, 150.4, -33.6],
    sources: [{ id: "topo", name: "Topo", minZoom: 10, maxZoom: 12 }],
  });
  const panelStore = getPanelStore(services);
  panelStore.setState({ panel: { name: "layers" } });
  renderWithServices(null, services, {
    routes: { "offline-download": OfflineDownloadScreen },
    initialUrl: "/offline-download",
  });

  await pressButton("Back to the map");

  expect(screen).toHavePathname("/");
  expect(panelStore.getState().panel).toBeNull();
});
