export { redirectSystemPath } from "../features/incoming-files/index.js";
