import Constants from "expo-constants";
import { Platform } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { SupportServices } from "../interfaces/SupportServices";
import { resizePhoto } from "./media/resizePhoto";
import { onUncaughtError } from "./onUncaughtError";

export function createSupportServices(): SupportServices {
  return {
    appVersion: Constants.expoConfig?.version ?? "unknown",
    systemVersion:
      Platform.OS === "android"
        ? `Android ${Platform.constants.Release}`
        : `iOS ${Platform.Version}`,
    captureView: async (view) =>
      captureRef(view, { format: "jpg", quality: 0.8, result: "data-uri" }),
    saveCapture: (dataUri) => resizePhoto(dataUri, {}),
    onUncaughtError,
  };
}
