export { startCrews } from "./crew-instances.js";
export { CrewStatus, VEHICLE_ICONS } from "./CrewIdentity.js";
export { CrewLayer } from "./CrewLayer.js";
export { CrewsScreen } from "./CrewsScreen.js";
export { CrewTrackPanel } from "./CrewTrackPanel.js";
export { LocationSharingRow } from "./LocationSharingRow.js";
export { SharingIndicator } from "./SharingIndicator.js";
export { useCrewLayerRows } from "./use-crew-layer-rows.js";
export { useCrewPositions, useLiveCrewSummary } from "./use-crew-positions.js";
