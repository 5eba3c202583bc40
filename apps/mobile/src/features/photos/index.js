export { CameraScreen } from "./camera/CameraScreen.js";
export { GalleryScreen } from "./gallery/GalleryScreen.js";
export { PhotoStrip } from "./gallery/PhotoStrip.js";
export { PhotoViewerScreen } from "./gallery/PhotoViewerScreen.js";
export { PhotoImportScreen } from "./import/PhotoImportScreen.js";
export { usePhotoImport } from "./import/use-photo-import.js";
export { startPhotos } from "./instances.js";
export { PhotoPanel } from "./map/PhotoPanel.js";
export { PhotoPositionPanel } from "./map/PhotoPositionPanel.js";
export { PhotosLayer } from "./map/PhotosLayer.js";
export {
  countMissingPhotos,
  deleteDownloadedPhotos,
  downloadMapPhotos,
  getDownloadedPhotoBytes,
  readPhotoImage,
} from "./transfers/offline-photos.js";
export { usePhotoUploads } from "./transfers/use-photo-uploads.js";
