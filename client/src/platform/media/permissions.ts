import { PermissionStatus, type PermissionResponse } from "expo";
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import type { Permission, PermissionState } from "../../interfaces/MediaServices";

function toPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  if (status === PermissionStatus.GRANTED) return "granted";
  if (status === PermissionStatus.UNDETERMINED) return "undetermined";
  return canAskAgain ? "denied" : "blocked";
}

export const cameraPermission: Permission = {
  getState: async () => toPermissionState(await getCameraPermissionsAsync()),
  request: async () => toPermissionState(await requestCameraPermissionsAsync()),
};

export const microphonePermission: Permission = {
  getState: async () => toPermissionState(await getRecordingPermissionsAsync()),
  request: async () => toPermissionState(await requestRecordingPermissionsAsync()),
};
