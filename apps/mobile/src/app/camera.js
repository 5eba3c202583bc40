export { CameraScreen as default } from "../features/photos/index.js";
