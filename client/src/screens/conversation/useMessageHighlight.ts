import { useEffect, useEffectEvent, useState, type RefObject } from "react";
import { showErrorToast } from "../../components/feedback/showToast";
import type { VirtualListRef } from "../../components/lists/VirtualList";
import type { MessageRowData } from "../../services/chats/buildMessageRows";

const HIGHLIGHT_DURATION_MS = 1500;

export interface PagedRows {
  rows: MessageRowData[];
  hasOlder: boolean;
  loadOlderPage: () => Promise<void>;
}

/** `highlightMessage` pages back until the message is loaded, scrolls to it and marks it briefly. */
export function useMessageHighlight(
  listRef: RefObject<VirtualListRef<MessageRowData> | null>,
  { rows, hasOlder, loadOlderPage }: PagedRows,
  onScrollStart: () => void,
) {
  const [highlightedId, setHighlightedId] = useState<string | null>(null);
  const index = rows.findIndex(({ message }) => message.id === highlightedId);
  const oldestId = rows[0]?.message.id;

  const searchOlderPage = useEffectEvent(() => {
    if (!hasOlder) return;
    loadOlderPage().catch((error: unknown) => {
      setHighlightedId(null);
      showErrorToast(error);
    });
  });

  const scrollToMessage = useEffectEvent(() => {
    onScrollStart();
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
  });

  useEffect(() => {
    if (highlightedId === null) return;
    if (index < 0) return searchOlderPage();
    scrollToMessage();
    const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedId, index, oldestId]);

  return { highlightedId, highlightMessage: setHighlightedId };
}
