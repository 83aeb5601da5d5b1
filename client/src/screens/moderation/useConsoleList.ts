import { MAX_CONSOLE_ITEM_COUNT } from "@quadmate/common/moderation/moderationOperations";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSession } from "../../providers/SessionProvider";
import type { LiveQuery } from "../../services/queries/liveQuery";
import type { Session } from "../../services/session/Session";

const PAGE_SIZE = 50;

/** A live list that grows by a page on request. `items` is undefined until its first page loads. */
export function useConsoleList<Item>(
  createQuery: (session: Session, count: number) => LiveQuery<Item[]>,
) {
  const [count, setCount] = useState(PAGE_SIZE);
  const [previousItems, setPreviousItems] = useState<Item[]>();
  const { data, error, retry } = useLiveQuery(createQuery(useSession(), count), useIsFocused());

  function loadMore() {
    setPreviousItems(data);
    setCount(count + PAGE_SIZE);
  }

  const hasMore = data?.length === count && count < MAX_CONSOLE_ITEM_COUNT;
  return { items: data ?? previousItems, error, retry, hasMore, loadMore };
}

export type ConsoleListState<Item> = ReturnType<typeof useConsoleList<Item>>;
