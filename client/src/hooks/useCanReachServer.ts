import { useStore } from "zustand";
import { useSession } from "../providers/SessionProvider";
import { useIsConnected } from "./useIsConnected";

/** True while the device is connected and holds a valid token. */
export function useCanReachServer(): boolean {
  const isAuthenticated = useStore(useSession().state, (state) => state.authStatus === "valid");
  return useIsConnected() && isAuthenticated;
}
