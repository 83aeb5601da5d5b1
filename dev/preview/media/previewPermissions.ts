import type { Permission, PermissionState } from "../../../client/src/interfaces/MediaServices";

export type PermissionName = "camera" | "microphone";

/** A permission is granted unless local storage has a value under this key. */
export function getDenialKey(name: PermissionName): string {
  return `preview/deniedPermissions/${name}`;
}

export function createPreviewPermission(name: PermissionName): Permission {
  const getState = (): Promise<PermissionState> =>
    Promise.resolve(localStorage.getItem(getDenialKey(name)) ? "blocked" : "granted");
  return { getState, request: getState };
}
