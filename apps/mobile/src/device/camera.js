import { Camera, CameraView } from "expo-camera";

const convertPermission = ({ granted, canAskAgain }) => ({
  isGranted: granted,
  canAskAgain,
});

/** expo-camera's view, for photos and QR codes, and its permission. */
export const camera = {
  CameraView,
  getPermission: async () =>
    convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await Camera.requestCameraPermissionsAsync()),
};
