export { writeItemMbtiles, writeRasterMbtiles } from "./export-mbtiles.js";
