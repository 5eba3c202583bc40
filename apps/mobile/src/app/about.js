export { AboutScreen as default } from "../features/settings/index.js";
