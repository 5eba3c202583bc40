export { MapsScreen as default } from "../features/maps/index.js";
