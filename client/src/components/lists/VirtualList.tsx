import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";
import { ErrorBoundary } from "react-error-boundary";

export type VirtualListRef<Item> = FlashListRef<Item>;

/**
 * A FlashList that remounts once after an error. When `data` shrinks, a pooled cell can keep an index
 * past the end and throw. `maxItemsInRecyclePool={0}` prevents that, but can leave the list blank.
 */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<VirtualListRef<Item>> },
) {
  const list = <FlashList {...props} />;
  return <ErrorBoundary fallback={list}>{list}</ErrorBoundary>;
}
