export { OpenFileScreen as default } from "../features/incoming-files/index.js";
