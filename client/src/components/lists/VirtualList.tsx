import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";

export type VirtualListRef<Item> = FlashListRef<Item>;

/**
 * FlashList without its pool of off-screen cells. After `data` shrinks, a pooled cell can keep an
 * index past the end, and rendering it throws "index out of bounds, not enough layouts".
 */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<VirtualListRef<Item>> },
) {
  return <FlashList maxItemsInRecyclePool={0} {...props} />;
}
