import { useCallback, useEffect } from "react";
import { showErrorToast } from "../../components/feedback/showToast";
import { usePermission } from "../../hooks/usePermission";
import { useServices } from "../../providers/ServicesProvider";

/** Asks for the permission on first use. */
export function useCameraPermission() {
  const { permissionState, requestPermission } = usePermission(useServices().cameraPermission);
  const requestCamera = useCallback(() => {
    requestPermission().catch(showErrorToast);
  }, [requestPermission]);

  useEffect(() => {
    if (permissionState === "undetermined") requestCamera();
  }, [permissionState, requestCamera]);

  return { permissionState, requestPermission: requestCamera };
}
