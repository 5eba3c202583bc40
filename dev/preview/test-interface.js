import { startApp } from "@flankline/mobile/src/features/home/index.js";
import { router } from "expo-router";

const featureModules = require.context(
  "../../apps/mobile/src/features",
  true,
  /^\.\/[\w-]+\/index\.js$/,
);

/** Gives browser tests, and the developer console, `window.preview`. */
export function exposeTestInterface(services) {
  window.preview = {
    services,
    router,
    waitUntilStarted: async () => void (await startApp(services)),
    getFeature: (featureName) => featureModules(`./${featureName}/index.js`),
  };
}
