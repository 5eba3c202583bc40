export { LocationAccessScreen as default } from "../features/position/index.js";
