export { CrewList } from "./CrewList.jsx";
export { CrewMarkers } from "./CrewMarkers.jsx";
export { CrewPanel } from "./CrewPanel.jsx";
export { CrewAvatar, PositionStatus } from "./CrewParts.jsx";
export { isPositionLive, useCrews } from "./use-crews.js";
