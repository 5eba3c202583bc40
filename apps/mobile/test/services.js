import { randomUUID } from "node:crypto";
import { createFakeDocumentPicker } from "@flankline/dev/fakes/document-picker.js";
import { createMemoryFileSystem } from "@flankline/dev/fakes/file-system.js";
import { createFakePhotoServices } from "@flankline/dev/fakes/photo-services.js";
import { createFakeServices } from "@flankline/dev/fakes/services.js";
import {
  createSimulator,
  subscribeToField,
} from "@flankline/dev/fakes/simulator.js";
import { openMemoryConnection } from "@flankline/dev/fakes/sqlite.js";
import { Platform } from "react-native";
import { createDatabase } from "../src/database/index.js";
import { openStorage } from "../src/runtime/index.js";

const MAP_COMPONENT_NAMES = [
  "MapView",
  "Circle",
  "Marker",
  "Overlay",
  "Polygon",
  "Polyline",
  "UrlTile",
];

function createMemorySecureStore() {
  const values = new Map();

  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

/**
 * Returns one phone's services with a migrated, empty database and no server. Map components are
 * host elements, so a test reads the props that the native library would receive.
 *
 * @param {{ device?: object }} [options] `device` is simulator state; other fields replace services.
 */
export async function createTestServices({ device, ...overrides } = {}) {
  const simulator = createSimulator({ platform: Platform.OS, ...device });
  const clock = overrides.clock ?? { now: () => Date.now() };
  const network = {
    isOnline: () => simulator.getState().isOnline,
    subscribe: (listener) => subscribeToField(simulator, "isOnline", listener),
  };
  const fileSystem = createMemoryFileSystem({ network });

  const services = {
    ...createFakeServices({
      simulator,
      clock,
      idGenerator: { createId: randomUUID },
    }),
    ...createFakePhotoServices({ simulator, fileSystem }),
    config: { apiUrl: "http://localhost", version: "1.0.0" },
    database: createDatabase(openMemoryConnection),
    documentPicker: createFakeDocumentPicker({ fileSystem }),
    errorReporter: { reportError: jest.fn() },
    fileSystem,
    httpAdapter: ({ url }) =>
      Promise.reject(new Error(`no server is configured for url ${url}`)),
    mapComponents: Object.fromEntries(
      MAP_COMPONENT_NAMES.map((name) => [name, name]),
    ),
    network,
    rendererPage: {
      resolveUri: () =>
        fileSystem.addExternalFile("renderer.html", new Uint8Array()),
    },
    secureStore: createMemorySecureStore(),
    WebView: "WebView",
    ...overrides,
  };
  await openStorage(services);
  return services;
}
