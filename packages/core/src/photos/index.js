export { readExifTags } from "./exif-tags.js";
export { groupPhotos } from "./group-photos.js";
export { readPhotoMetadata } from "./photo-metadata.js";
