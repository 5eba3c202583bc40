import { createFakeBilling } from "./billing.js";
import {
  createFakeBackgroundLocation,
  createFakeLocation,
} from "./location.js";
import { createFakeSensors } from "./sensors.js";
import { subscribeToField } from "./simulator.js";

/**
 * Returns the fakes that the preview and the unit tests share. What the app hands to the
 * operating system is recorded in `deviceLog`.
 */
export function createFakeServices({ simulator, clock, idGenerator }) {
  const deviceLog = {
    openedUrls: [],
    sharedFiles: [],
    sharedTexts: [],
    haptics: [],
    keepAwakeTags: new Set(),
    clipboardText: "",
  };

  return {
    simulator,
    deviceLog,
    clock,
    idGenerator,
    platform: simulator.getState().platform,
    appState: {
      isActive: () => simulator.getState().isAppActive,
      subscribe: (listener) =>
        subscribeToField(simulator, "isAppActive", listener),
    },
    backgroundLocation: createFakeBackgroundLocation({ simulator, clock }),
    billing: createFakeBilling({ simulator, clock, idGenerator }),
    clipboard: {
      getText: async () => deviceLog.clipboardText,
      async setText(text) {
        deviceLog.clipboardText = text;
      },
    },
    haptics: { playHaptic: (kind) => void deviceLog.haptics.push(kind) },
    keepAwake: {
      activate: async (tag) => void deviceLog.keepAwakeTags.add(tag),
      deactivate: async (tag) => void deviceLog.keepAwakeTags.delete(tag),
    },
    linking: {
      openUrl: async (url) => void deviceLog.openedUrls.push(url),
      openSettings: async () => void deviceLog.openedUrls.push("app-settings:"),
    },
    location: createFakeLocation({ simulator, clock }),
    sensors: createFakeSensors({ simulator, clock }),
    sharing: {
      shareFile: async (uri, { mimeType }) =>
        void deviceLog.sharedFiles.push({ uri, mimeType }),
      shareText: async (text) => void deviceLog.sharedTexts.push(text),
    },
  };
}
