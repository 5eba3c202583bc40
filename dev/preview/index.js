import "@expo/metro-runtime";
import { App, receiveBackgroundFixes } from "@flankline/mobile/src/root.js";
import { registerRootComponent } from "expo";
import { use } from "react";
import { DesktopFrame } from "./DesktopFrame.js";
import { createPreviewServices } from "./preview-services.js";
import { exposeTestInterface } from "./test-interface.js";

async function startServices() {
  const services = await createPreviewServices();
  services.backgroundLocation.defineTask((fixes) =>
    receiveBackgroundFixes(services, fixes),
  );
  exposeTestInterface(services);
  return services;
}

// A desktop shows this same page in a phone-sized frame, beside the controls.
if (window.matchMedia("(min-width: 760px) and (pointer: fine)").matches) {
  registerRootComponent(DesktopFrame);
} else {
  const servicesPromise = startServices();
  registerRootComponent(function PreviewApp() {
    return <App services={use(servicesPromise)} />;
  });
}
