import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { showErrorToast } from "../../components/feedback/showToast";
import type { MessageRowData } from "../../services/chats/buildMessageRows";

const HIGHLIGHT_DURATION_MS = 1500;

export interface PagedRows {
  rows: MessageRowData[];
  hasOlder: boolean;
  loadOlderPage: () => Promise<void>;
}

/** Scrolls the list to a message that the user has just sent, or to one that a reply quotes. */
export function useMessageScrolling({ rows, hasOlder, loadOlderPage }: PagedRows) {
  const listRef = useRef<FlashListRef<MessageRowData>>(null);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const [highlightedId, setHighlightedId] = useState<string | null>(null);
  const highlightedIndex = rows.findIndex(({ message }) => message.id === highlightedId);
  const oldestId = rows[0]?.message.id;
  const lastRow = rows.at(-1);
  const lastQueuedId = lastRow?.status === "queued" ? lastRow.message.id : null;

  const searchOlderPage = useEffectEvent(() => {
    if (hasOlder) loadOlderPage().catch(showErrorToast);
  });

  useEffect(() => {
    if (highlightedId === null) return;
    if (highlightedIndex < 0) return searchOlderPage();
    void listRef.current?.scrollToIndex({
      index: highlightedIndex,
      viewPosition: 0.3,
      animated: true,
    });
    const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedId, highlightedIndex, oldestId]);

  useEffect(() => {
    if (lastQueuedId !== null) listRef.current?.scrollToEnd({ animated: true });
  }, [lastQueuedId]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsFarFromEnd(distanceToEnd > layoutMeasurement.height / 2);
  }

  return {
    listRef,
    handleScroll,
    isFarFromEnd,
    highlightedId,
    scrollToMessage: setHighlightedId,
    scrollToEnd: () => listRef.current?.scrollToEnd({ animated: true }),
  };
}
