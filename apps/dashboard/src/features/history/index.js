export { listCrewsAt } from "./replay.js";
export { TrackTimeline } from "./TrackTimeline.jsx";
export { TrailLayer } from "./TrailLayer.jsx";
export { useReplay } from "./use-replay.js";
