import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { defineBackgroundLocationTask } from "./src/device/background-location.js";
import { createDeviceServices } from "./src/device/index.js";
import { App, receiveBackgroundFixes } from "./src/root.js";

const services = createDeviceServices();

defineBackgroundLocationTask((fixes) =>
  receiveBackgroundFixes(services, fixes),
);
registerRootComponent(() => <App services={services} />);
