export { LocalTileLayer } from "./LocalTileLayer.js";
