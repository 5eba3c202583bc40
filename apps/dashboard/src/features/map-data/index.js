export {
  LiveMapProvider,
  useCanEdit,
  useCurrentMap,
  useItemEditor,
  useLiveMap,
  useLiveMapState,
  useMapItems,
  useMapPhotos,
  useServerNow,
} from "./LiveMapProvider.jsx";
