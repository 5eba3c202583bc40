export { GalleryScreen as default } from "../features/photos/index.js";
