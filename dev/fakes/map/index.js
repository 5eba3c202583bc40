export { MapView } from "./MapView.js";
export { Marker } from "./Marker.js";
export { Overlay, UrlTile } from "./rasters.js";
export { Circle, Polygon, Polyline } from "./shapes.js";
