import { useCallback, useEffect, useState } from "react";
import { showErrorToast } from "../components/feedback/showToast";
import type { Permission, PermissionState } from "../interfaces/MediaServices";
import { useIsForeground } from "../providers/ServicesProvider";

/** `permissionState` is undefined until read, and is read again on return from the phone's settings. */
export function usePermission(permission: Permission) {
  const isForeground = useIsForeground();
  const [permissionState, setPermissionState] = useState<PermissionState>();

  useEffect(() => {
    if (isForeground) permission.getState().then(setPermissionState, showErrorToast);
  }, [isForeground, permission]);

  const requestPermission = useCallback(async () => {
    const nextState = await permission.request();
    setPermissionState(nextState);
    return nextState;
  }, [permission]);

  return { permissionState, requestPermission };
}
