import { useStore } from "zustand";
import type { AppServices } from "../interfaces/AppServices";
import { createRequiredContext } from "./createRequiredContext";

export const [ServicesProvider, useServices] = createRequiredContext<AppServices>("Services");

export function useIsOnline(): boolean {
  return useStore(useServices().deviceState, (state) => state.isOnline);
}

export function useIsForeground(): boolean {
  return useStore(useServices().deviceState, (state) => state.isForeground);
}
