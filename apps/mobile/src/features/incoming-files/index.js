export { getIncomingFileRoute, redirectSystemPath } from "./incoming-route.js";
export { OpenFileScreen } from "./OpenFileScreen.js";
