export { PhotoViewerScreen as default } from "../features/photos/index.js";
