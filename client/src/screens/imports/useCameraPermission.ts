import { useCallback, useEffect, useState } from "react";
import { showErrorToast } from "../../components/feedback/showToast";
import type { PermissionState } from "../../interfaces/MediaServices";
import { useIsForeground, useServices } from "../../providers/ServicesProvider";

/** Asks on first use, and reads the permission again on return from the phone's settings. */
export function useCameraPermission() {
  const { cameraPermission } = useServices();
  const isForeground = useIsForeground();
  const [permissionState, setPermissionState] = useState<PermissionState>();

  useEffect(() => {
    if (isForeground) cameraPermission.getState().then(setPermissionState, showErrorToast);
  }, [cameraPermission, isForeground]);

  const requestPermission = useCallback(() => {
    cameraPermission.request().then(setPermissionState, showErrorToast);
  }, [cameraPermission]);

  useEffect(() => {
    if (permissionState === "undetermined") requestPermission();
  }, [permissionState, requestPermission]);

  return { permissionState, requestPermission };
}
