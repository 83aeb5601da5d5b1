import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { DeviceState } from "../interfaces/CoreServices";

/** A handover between networks is shorter than this, and does not count as going offline. */
const OFFLINE_DEBOUNCE_MS = 1500;

export function createDeviceState(): StoreApi<DeviceState> {
  const deviceState = createStore<DeviceState>(() => ({ isOnline: true, isForeground: true }));
  let offlineTimer: ReturnType<typeof setTimeout> | undefined;

  // The default reachability check calls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    clearTimeout(offlineTimer);
    if (isConnected === false) {
      offlineTimer = setTimeout(
        () => deviceState.setState({ isOnline: false }),
        OFFLINE_DEBOUNCE_MS,
      );
    } else {
      deviceState.setState({ isOnline: true });
    }
  });

  AppState.addEventListener("change", (status) => {
    deviceState.setState({ isForeground: status !== "background" });
  });
  return deviceState;
}
