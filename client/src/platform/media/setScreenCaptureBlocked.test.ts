import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";
import { setScreenCaptureBlocked } from "./setScreenCaptureBlocked";

jest.mock("expo-screen-capture");

it.each([
  [true, ScreenCapture.preventScreenCaptureAsync, ScreenCapture.enableAppSwitcherProtectionAsync],
  [false, ScreenCapture.allowScreenCaptureAsync, ScreenCapture.disableAppSwitcherProtectionAsync],
])(
  "applies isBlocked %s to captures, and on iOS to the app switcher",
  async (isBlocked, setCaptureState, setSwitcherState) => {
    await setScreenCaptureBlocked(isBlocked);

    expect(setCaptureState).toHaveBeenCalledTimes(1);
    expect(setSwitcherState).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
  },
);
