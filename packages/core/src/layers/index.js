export {
  buildCameraPath,
  CAMERA_REFRESH_INTERVAL_MS,
  describeCameraImage,
  describeCameraRegions,
  groupCamerasByRegion,
} from "./cameras.js";
export { describeAge, describeFeedFreshness } from "./feed-freshness.js";
export {
  createFeedLoader,
  EMPTY_FEED,
  FEED_TIMEOUT_MS,
} from "./feed-loader.js";
export {
  buildCatalogueRequest,
  buildFeedRequest,
  buildForecastRequest,
  FEEDS,
  listFeedRequests,
} from "./feed-requests.js";
export {
  buildFeedScene,
  combineHotspots,
  countOmittedAreas,
} from "./feed-scene.js";
export {
  getHotspotMarkerId,
  listHotspotDetails,
  listHotspotLegend,
  listHotspots,
} from "./hotspots.js";
export {
  describeIncidentSource,
  getIncidentMarkerId,
  listIncidentDetails,
} from "./incidents.js";
export {
  filterLayerRows,
  listAttributions,
  listLayerRows,
  selectWarningRows,
} from "./layer-rows.js";
export {
  DEFAULT_LAYER_SETTINGS,
  getLayerChoice,
  getTileLayerId,
  listEnabledOverlays,
  MAX_HOTSPOT_HOURS,
  setLayerEnabled,
} from "./layer-settings.js";
export { listLegendSections } from "./legend.js";
export { FEED_MARKERS } from "./marker-svgs.js";
export { padBounds } from "./request-bounds.js";
export {
  mergeSavedResponses,
  selectSavedResponses,
} from "./saved-responses.js";
export { LAYER_STRINGS } from "./strings.js";
export { countTiles, getTileAtIndex, getTileRange } from "./tile-ranges.js";
export {
  buildTileUrl,
  buildTileUrlTemplate,
  getSourceTone,
  selectBasemapSource,
} from "./tile-sources.js";
export {
  describeForecastStep,
  describeWindChange,
  findCurrentStep,
  findWindChanges,
  getDownwindDeg,
  isCalm,
  listUpcomingSteps,
} from "./weather.js";
