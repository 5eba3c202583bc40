const path = require("node:path");
const { infoPlist, intentFilters } = require("./config/document-types.js");
const { version } = require("./package.json");

const APP_ID = "app.flankline";
const BRAND_COLOR = "#133027";
const CAMERA_REASON =
  "Flankline uses the camera to take field photos and to scan QR codes.";
const BACKGROUND_LOCATION_REASON =
  "Flankline keeps recording your track, and sharing your position if you turn that on, while the phone is locked.";

// Absolute, because the development build reads this file from another directory.
const getAssetPath = (fileName) => path.join(__dirname, "assets", fileName);

module.exports = {
  name: "Flankline",
  slug: "flankline",
  scheme: "flankline",
  version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  orientation: "portrait",
  icon: getAssetPath("icon.png"),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    intentFilters,
    adaptiveIcon: {
      foregroundImage: getAssetPath("mark.png"),
      monochromeImage: getAssetPath("mark.png"),
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      // expo-task-manager schedules persisted jobs, and Android rejects them without this.
      "android.permission.RECEIVE_BOOT_COMPLETED",
      // Without this, Android removes the GPS position from a picked photo.
      "android.permission.ACCESS_MEDIA_LOCATION",
      // Without this, Android hides the notification that says a track is recording.
      "android.permission.POST_NOTIFICATIONS",
    ],
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.ACTIVITY_RECOGNITION",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-sqlite",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: getAssetPath("mark.png"),
        imageWidth: 220,
        backgroundColor: BRAND_COLOR,
      },
    ],
    [
      "react-native-maps",
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Flankline shows your position and grid reference on the map.",
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_REASON,
        locationAlwaysPermission: BACKGROUND_LOCATION_REASON,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: getAssetPath("notification-icon.png"),
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission:
          "Flankline places the photos that you choose on the map.",
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      "expo-sensors",
      {
        motionPermission:
          "Flankline uses the motion sensors to show which way you are facing.",
      },
    ],
  ],
  extra: {
    apiUrl: process.env.API_URL,
    sentryDsn: process.env.SENTRY_DSN,
    termsUrl: process.env.TERMS_URL,
    privacyUrl: process.env.PRIVACY_URL,
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
};
