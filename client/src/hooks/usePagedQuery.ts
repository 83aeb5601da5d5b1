import { useState } from "react";
import type { LiveQuery } from "../services/queries/liveQuery";
import { useLiveQuery } from "./useLiveQuery";

interface PagingOptions {
  initialCount: number;
  maxCount?: number;
  isEnabled?: boolean;
}

/** A live list that grows on request. `items` is undefined until its first page loads. */
export function usePagedQuery<Item>(
  createQuery: (count: number) => LiveQuery<Item[]>,
  { initialCount, maxCount = Infinity, isEnabled }: PagingOptions,
) {
  const [count, setCount] = useState(initialCount);
  // Shown until the longer list has loaded.
  const [previousItems, setPreviousItems] = useState<Item[]>();
  const { data, error, retry } = useLiveQuery(createQuery(count), isEnabled);

  /** A longer query reads every item again. Doubling keeps the total linear in the items shown. */
  function loadMore() {
    setPreviousItems(data);
    setCount(Math.min(count * 2, maxCount));
  }

  const hasMore = data?.length === count && count < maxCount;
  return { items: data ?? previousItems, isLoading: !data, error, retry, hasMore, loadMore };
}
