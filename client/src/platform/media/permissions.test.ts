import { PermissionStatus } from "expo";
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { cameraPermission, microphonePermission } from "./permissions";

jest.mock("expo-image-picker", () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

describe.each([
  ["cameraPermission.getState", cameraPermission.getState, getCameraPermissionsAsync],
  ["cameraPermission.request", cameraPermission.request, requestCameraPermissionsAsync],
  ["microphonePermission.getState", microphonePermission.getState, getRecordingPermissionsAsync],
  ["microphonePermission.request", microphonePermission.request, requestRecordingPermissionsAsync],
])("%s", (_name, resolveState, callNativeModule) => {
  it.each([
    [PermissionStatus.GRANTED, true, "granted"],
    [PermissionStatus.UNDETERMINED, true, "undetermined"],
    [PermissionStatus.DENIED, true, "denied"],
    [PermissionStatus.DENIED, false, "blocked"],
  ])("maps status %s with canAskAgain %s to %s", async (status, canAskAgain, expectedState) => {
    const granted = status === PermissionStatus.GRANTED;
    jest
      .mocked(callNativeModule)
      .mockResolvedValueOnce({ status, granted, canAskAgain, expires: "never" });

    expect(await resolveState()).toBe(expectedState);
  });
});
