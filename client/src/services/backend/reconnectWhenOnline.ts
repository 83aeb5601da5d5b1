import { disableNetwork, enableNetwork, type Firestore } from "firebase/firestore";
import type { StoreApi } from "zustand/vanilla";
import type { DeviceState } from "../../interfaces/CoreServices";

/**
 * The SDK detects a restored network only in a browser. On a phone it would wait out its backoff,
 * which reaches 90 seconds.
 */
export function reconnectWhenOnline(
  firestore: Firestore,
  deviceState: StoreApi<DeviceState>,
): void {
  deviceState.subscribe(({ isOnline }, previousState) => {
    if (!isOnline || previousState.isOnline) return;
    // The SDK queues calls in order. Awaiting the first would fail the reads made in between.
    void disableNetwork(firestore);
    void enableNetwork(firestore);
  });
}
