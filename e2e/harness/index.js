export { launchChromium } from "./browser.js";
export { openPage } from "./page.js";
export { openPhone } from "./phone.js";
export { defineScreens } from "./screens.js";
export { startServer } from "./server.js";
