export {
  useCurrentMap,
  useIsMapLoaded,
  useMap,
  useMapData,
  useMapItem,
  useMapItems,
  useMapPhotos,
  useMaps,
  useNotices,
} from "./hooks.js";
export {
  describeMapDataError,
  isLimitError,
  MapDataError,
} from "./map-data-error.js";
export { getMapData, startMapData } from "./map-data-instance.js";
