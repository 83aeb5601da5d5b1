import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

export async function setScreenCaptureBlocked(isBlocked: boolean): Promise<void> {
  await (isBlocked ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  // On Android the call above also blanks the app switcher.
  if (Platform.OS !== "ios") return;
  if (isBlocked) await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  else await disableAppSwitcherProtectionAsync();
}
