export {
  useCatalogue,
  useFeedContext,
  useFeeds,
  useIsServerOffline,
  useLayerSettings,
} from "./feed-hooks.js";
export {
  getLayerSettingsStore,
  getSavedFeeds,
  startFeeds,
} from "./feed-instances.js";
export { FeedIcon } from "./FeedIcon.js";
export { FeedLayer } from "./FeedLayer.js";
export { FeedSheet } from "./FeedSheet.js";
export { TilePreview } from "./TilePreview.js";
export { NOTICE_TEXT_PROPS } from "./notice-text.js";
