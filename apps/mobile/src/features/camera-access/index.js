export { useCameraAccess } from "./use-camera-access.js";
