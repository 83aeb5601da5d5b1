import { useStore } from "zustand";
import { useIsOnline } from "../providers/ServicesProvider";
import { useSession } from "../providers/SessionProvider";

/** False without a network, and also on a network over which Firestore does not answer. */
export function useIsConnected(): boolean {
  const isServerReachable = useStore(useSession().state, (state) => state.isServerReachable);
  return useIsOnline() && isServerReachable;
}
