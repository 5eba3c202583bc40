// Every library is in the static import graph; Metro's inline requires evaluate it on first use.
// So this test launches the real routes, with imports as lazy as Metro's, and looks at what ran.
import { readFileSync } from "node:fs";
import path from "node:path";
import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from "expo-router/testing-library";
import { createTestServices } from "../test/services.js";
import { createDeviceServices } from "./device/index.js";
import { startApp } from "./features/home/index.js";
import { getMapData } from "./features/map-data/index.js";
import { ServicesContext } from "./runtime/index.js";

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("expo-network", () => ({
  addNetworkStateListener() {},
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock("react-native-maps", () => ({}));
jest.mock("react-native-webview", () => ({}));
globalThis.WebSocket ??= class {};
// Reanimated's own mock lacks this hook.
require("react-native-reanimated").useReducedMotion = () => false;

const HEAVY_MODULE_NAMES = [
  "@cantoo/fontkit",
  "@cantoo/pdf-lib",
  "@exodus/bytes/encoding",
  "@tmcw/togeojson",
  "entities",
  "epsg-table",
  "exifreader",
  "fflate",
  "htmlparser2",
  "jszip",
  "papaparse",
  "react-native-qrcode-svg",
  "renderer.html",
  "saxen",
];
const HEAVY_MODULE = new RegExp(
  `(^|/)(${HEAVY_MODULE_NAMES.join("|")})($|[/.])`,
);
// Unlike Jest, Metro evaluates a default or namespace import with the module that has it.
const EAGER_IMPORT = /^import [^{"][^"]*"([^"]+)"/gm;

function formatImportChain({ filename, parent }) {
  const name = path.relative(process.cwd(), filename);
  return parent ? `${formatImportChain(parent)} > ${name}` : name;
}

/** Returns the import chain of each heavy module that has been evaluated, or that Metro would have. */
function listHeavyImportChains() {
  return Object.values(require.cache).flatMap((evaluatedModule) => {
    const { filename, parent } = evaluatedModule;
    if (HEAVY_MODULE.test(filename))
      return HEAVY_MODULE.test(parent.filename)
        ? []
        : formatImportChain(evaluatedModule);
    if (filename.includes("node_modules")) return [];

    return Array.from(readFileSync(filename, "utf8").matchAll(EAGER_IMPORT))
      .filter(([, specifier]) => HEAVY_MODULE.test(specifier))
      .map(
        ([, specifier]) =>
          `${formatImportChain(evaluatedModule)} > ${specifier}`,
      );
  });
}

test("launching to the home map evaluates no heavy module", async () => {
  jest.useFakeTimers();
  const services = {
    ...createDeviceServices(),
    ...(await createTestServices()),
  };
  const stopApp = await startApp(services);
  const mapData = getMapData(services);
  await mapData.createItem(mapData.getCurrentMap().id, {
    type: "point",
    name: "Dam",
    geometry: { type: "Point", coordinates: [150.35, -33.65] },
  });

  renderRouter("src/app", {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  const map = await screen.findByTestId("map");
  fireEvent(map, "layout", {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  fireEvent(map, "mapReady");
  await act(() => jest.advanceTimersByTimeAsync(2000));
  await act(async () => stopApp());

  expect(listHeavyImportChains()).toEqual([]);
});
