import { PermissionStatus } from "expo";
import { requestRecordingPermissionsAsync } from "expo-audio";
import { requestCameraPermissionsAsync } from "expo-image-picker";
import { cameraPermission, microphonePermission } from "./permissions";

jest.mock("expo-image-picker", () => ({ requestCameraPermissionsAsync: jest.fn() }));

describe.each([
  ["camera", cameraPermission, requestCameraPermissionsAsync],
  ["microphone", microphonePermission, requestRecordingPermissionsAsync],
])("the %s permission", (_name, permission, requestNativePermission) => {
  it.each([
    [PermissionStatus.GRANTED, true, "granted"],
    [PermissionStatus.UNDETERMINED, true, "undetermined"],
    [PermissionStatus.DENIED, true, "denied"],
    [PermissionStatus.DENIED, false, "blocked"],
  ])("maps status %s with canAskAgain %s to %s", async (status, canAskAgain, expectedState) => {
    const granted = status === PermissionStatus.GRANTED;
    jest
      .mocked(requestNativePermission)
      .mockResolvedValue({ status, granted, canAskAgain, expires: "never" });

    expect(await permission.request()).toBe(expectedState);
  });
});
