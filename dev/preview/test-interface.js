import { startApp } from "@flankline/mobile/src/features/home/index.js";
import { router } from "expo-router";
import { Dimensions } from "react-native";

const featureModules = require.context(
  "../../apps/mobile/src/features",
  true,
  /^\.\/[\w-]+\/index\.js$/,
);

/** Gives browser tests, and the developer console, `window.preview`. */
export function exposeTestInterface(services) {
  // react-native-web always reports 1, and has no way to set it in a browser.
  Dimensions.get("window").fontScale = services.simulator.getState().fontScale;

  window.preview = {
    services,
    router,
    waitUntilStarted: async () => void (await startApp(services)),
    getFeature: (featureName) => featureModules(`./${featureName}/index.js`),
  };
}
