export { HotspotLegend } from "./HotspotLegend.js";
export { HotspotPanel } from "./HotspotPanel.js";
export { IncidentPanel } from "./IncidentPanel.js";
