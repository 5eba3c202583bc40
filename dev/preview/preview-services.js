import { version } from "@flankline/mobile/package.json";
import { createDatabase } from "@flankline/mobile/src/database/index.js";
import { assets } from "@flankline/mobile/src/device/assets.js";
import { createRendererPage } from "@flankline/mobile/src/device/renderer-page.js";
import { openSqliteConnection } from "@flankline/mobile/src/device/sqlite.js";
import { createBrowserDocumentPicker } from "../fakes/browser-document-picker.js";
import { createBrowserFileSystem } from "../fakes/browser-file-system.js";
import { createBrowserPhotoServices } from "../fakes/browser-photo-services.js";
import { createBrowserSharing } from "../fakes/browser-sharing.js";
import { BrowserWebView } from "../fakes/BrowserWebView.js";
import { createFakeExportServices } from "../fakes/export-services.js";
import { startWalkingSimulation } from "../fakes/location.js";
import * as mapComponents from "../fakes/map/index.js";
import { createFakeNetworkServices } from "../fakes/network.js";
import { createFakeServices } from "../fakes/services.js";
import { createSavedSimulator } from "./saved-simulator.js";

const SAMPLE_FILE_NAMES = [
  "kestrel-ridge-operations.pdf",
  "currawong-gap-topo.pdf",
  "sector-sketch-scan.pdf",
  "items.geojson",
  "crew-tracks.gpx",
  "own-walk.gpx",
];

const describeSample = (name) => ({
  name,
  url: `${window.location.origin}/generated/samples/${name}`,
});

const secureStore = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secure:${key}`),
};

/** Builds the `services` object from stand-ins that run in a browser. */
export async function createPreviewServices() {
  const simulator = createSavedSimulator();
  const networkServices = createFakeNetworkServices({
    simulator,
    httpAdapter: "xhr",
    WebSocket,
  });
  const fileSystem = await createBrowserFileSystem({
    network: networkServices.network,
  });
  const fakeServices = createFakeServices({
    simulator,
    clock: { now: () => Date.now() },
    idGenerator: { createId: () => crypto.randomUUID() },
  });
  startWalkingSimulation(simulator);

  return {
    ...fakeServices,
    ...createFakeExportServices({
      fileSystem,
      platform: fakeServices.platform,
    }),
    ...networkServices,
    ...createBrowserPhotoServices({ simulator, fileSystem, describeSample }),
    assets,
    config: {
      apiUrl: simulator.getState().apiUrl ?? process.env.EXPO_PUBLIC_API_URL,
      version,
    },
    database: createDatabase(openSqliteConnection),
    documentPicker: createBrowserDocumentPicker({
      samples: SAMPLE_FILE_NAMES.map(describeSample),
    }),
    errorReporter: { reportError: (error) => console.error(error) },
    fileSystem,
    mapComponents,
    rendererPage: createRendererPage(),
    secureStore,
    sharing: createBrowserSharing({
      sharing: fakeServices.sharing,
      fileSystem,
    }),
    WebView: BrowserWebView,
  };
}
