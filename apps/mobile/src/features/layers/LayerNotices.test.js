import { screen } from "@testing-library/react-native";
import { renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { getPackStore } from "../offline-packs/pack-instances.js";
import { LayerNotices } from "./LayerNotices.js";

const NOTICE_TITLE = "Offline, with no basemap here";

async function renderOfflineNotices(packs) {
  jest.useRealTimers();
  const services = await createTestServices({ device: { isOnline: false } });
  getPackStore(services).setState({ packs });
  renderWithServices(<LayerNotices />, services);
}

test("a map with no network and no pack says why it is blank", async () => {
  await renderOfflineNotices([]);

  expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
});

test("a view with a pack has no basemap notice", async () => {
  await renderOfflineNotices([
    { bounds: [-180, -85, 180, 85], sizeBytes: 1, sources: [{ id: "topo" }] },
  ]);

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});
