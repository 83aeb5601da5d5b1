import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";

export function setScreenCaptureBlocked(isBlocked: boolean): Promise<void> {
  return isBlocked ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}
