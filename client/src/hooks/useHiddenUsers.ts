import { useStore } from "zustand";
import { useSession } from "../providers/SessionProvider";
import { getHiddenUserStore } from "../services/people/hiddenUsers";

/** Everyone the user blocked or was blocked by. A new block counts before it reaches the server. */
export function useHiddenUserIds(): ReadonlySet<string> {
  return useStore(getHiddenUserStore(useSession()));
}
