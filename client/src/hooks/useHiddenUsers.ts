import { useMemo } from "react";
import { useStore } from "zustand";
import { useSession } from "../providers/SessionProvider";
import { getHiddenUserStore } from "../services/people/hiddenUsers";

/** Everyone the user blocked or was blocked by. A new block counts before it reaches the server. */
export function useHiddenUserIds(): ReadonlySet<string> {
  return useStore(getHiddenUserStore(useSession()));
}

/** Drops the items of hidden users. Rules cannot filter a query, so every shared list needs this. */
export function useVisibleItems<Item>(
  items: readonly Item[],
  getUserId: (item: Item) => string | null,
): Item[] {
  const hiddenUserIds = useHiddenUserIds();
  return useMemo(
    () =>
      items.filter((item) => {
        const userId = getUserId(item);
        return userId === null || !hiddenUserIds.has(userId);
      }),
    [getUserId, hiddenUserIds, items],
  );
}
