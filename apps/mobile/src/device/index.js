import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import MapView, {
  Circle,
  Marker,
  Overlay,
  Polygon,
  Polyline,
  UrlTile,
} from "react-native-maps";
import { WebView } from "react-native-webview";
import { createDatabase } from "../database/index.js";
import { appState } from "./app-state.js";
import { assets } from "./assets.js";
import { createBackgroundLocation } from "./background-location.js";
import { billing } from "./billing.js";
import { camera } from "./camera.js";
import { databaseFiles } from "./database-files.js";
import { createDocumentPicker } from "./document-picker.js";
import { createErrorReporter } from "./error-reporter.js";
import { createFileSystem } from "./file-system.js";
import { haptics } from "./haptics.js";
import { imageManipulator } from "./image-manipulator.js";
import { clipboard, linking, sharing } from "./inter-app.js";
import { keepAwake } from "./keep-awake.js";
import { foregroundLocation } from "./location.js";
import { multipart } from "./multipart.js";
import { createNetwork } from "./network.js";
import { photoLibrary } from "./photo-library.js";
import { printer } from "./printer.js";
import { createRendererPage } from "./renderer-page.js";
import { secureStore } from "./secure-store.js";
import { createSensors } from "./sensors.js";
import { openSqliteConnection } from "./sqlite.js";

/** Builds the `services` object from the phone's native libraries. */
export function createDeviceServices() {
  const { extra, version } = Constants.expoConfig;
  const { apiUrl, termsUrl, privacyUrl, sentryDsn } = extra;

  return {
    errorReporter: createErrorReporter({ dsn: sentryDsn }),
    appState,
    assets,
    backgroundLocation: createBackgroundLocation(),
    billing,
    camera,
    clipboard,
    clock: { now: Date.now },
    config: { apiUrl, termsUrl, privacyUrl, version },
    database: createDatabase(openSqliteConnection),
    databaseFiles,
    documentPicker: createDocumentPicker(),
    fileSystem: createFileSystem(),
    haptics,
    httpAdapter: "xhr",
    idGenerator: { createId: randomUUID },
    imageManipulator,
    keepAwake,
    linking,
    location: foregroundLocation,
    mapComponents: {
      MapView,
      Circle,
      Marker,
      Overlay,
      Polygon,
      Polyline,
      UrlTile,
    },
    multipart,
    network: createNetwork(),
    photoLibrary,
    platform: Platform.OS,
    printer,
    rendererPage: createRendererPage(),
    secureStore,
    sensors: createSensors(),
    sharing,
    WebSocket,
    WebView,
  };
}
