import "@expo/metro-runtime";
import { defineBackgroundLocationTask } from "@flankline/mobile/src/device/background-location.js";
import { createDeviceServices } from "@flankline/mobile/src/device/index.js";
import { App, receiveBackgroundFixes } from "@flankline/mobile/src/root.js";
import { registerRootComponent } from "expo";
import { createFakeBilling } from "../fakes/billing.js";
import { createSimulator } from "../fakes/simulator.js";

const deviceServices = createDeviceServices();
const services = {
  ...deviceServices,
  billing: createFakeBilling({
    ...deviceServices,
    simulator: createSimulator(),
  }),
};

defineBackgroundLocationTask((fixes) =>
  receiveBackgroundFixes(services, fixes),
);
registerRootComponent(() => <App services={services} />);
