import type { ExpoConfig } from "expo/config";
import manifest from "./package.json";
import tokens from "@quadmate/common/theme/tokens.json";

const APP_ID = "app.quadmate";
const CAMERA_PERMISSION = "Quadmate uses the camera to scan timetable codes and to take photos.";
const MICROPHONE_PERMISSION = "Quadmate uses the microphone to record the voice notes you send.";
const PHOTOS_PERMISSION = "Quadmate opens your library so that you can choose a photo to share.";

const config: ExpoConfig = {
  name: "Quadmate",
  slug: "quadmate",
  scheme: "quadmate",
  version: manifest.version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "../client/assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "../client/assets/adaptive-icon.png",
      monochromeImage: "../client/assets/monochrome-icon.png",
      backgroundColor: tokens.light.hero,
    },
    // Without it, Android 12 and later may deliver a reminder late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_MEDIA_IMAGES",
    ],
  },
  plugins: [
    "../client/plugins/withAsyncStorageSize",
    "../client/plugins/withoutScannerTelemetry",
    "expo-font",
    // The app is in English. Android would otherwise mirror it on a right-to-left phone.
    ["expo-localization", { supportsRTL: false }],
    "expo-video",
    "expo-web-browser",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "../client/assets/adaptive-icon.png",
        imageWidth: 200,
        backgroundColor: tokens.light.hero,
      },
    ],
    [
      "expo-notifications",
      { icon: "../client/assets/notification-icon.png", color: tokens.light.accent },
    ],
    [
      "expo-camera",
      { cameraPermission: CAMERA_PERMISSION, microphonePermission: MICROPHONE_PERMISSION },
    ],
    [
      "expo-audio",
      { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: PHOTOS_PERMISSION,
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
  ],
};

export default config;
