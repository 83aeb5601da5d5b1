import { useEffect, useEffectEvent, useRef, useState, type RefObject } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import type { VirtualListRef } from "../../components/lists/VirtualList";
import type { MessageRowData } from "../../services/chats/buildMessageRows";

const ANCHOR_DISTANCE = 24;

/**
 * Keeps the newest message in view as messages arrive and the keyboard resizes the list. Scrolling
 * up releases the anchor; returning to the end or sending a message restores it.
 */
export function useEndAnchor(
  listRef: RefObject<VirtualListRef<MessageRowData> | null>,
  lastRow: MessageRowData | undefined,
) {
  const isAnchored = useRef(true);
  const previousScroll = useRef({ offset: 0, maxOffset: 0 });
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const lastQueuedId = lastRow?.status === "queued" ? lastRow.message.id : null;

  function scrollToEnd() {
    isAnchored.current = true;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function followEnd() {
    if (isAnchored.current) scrollToEnd();
  }

  function releaseAnchor() {
    isAnchored.current = false;
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const offset = contentOffset.y;
    const maxOffset = contentSize.height - layoutMeasurement.height;
    const previous = previousScroll.current;
    previousScroll.current = { offset, maxOffset };

    // A change of layout also moves the offset, and must not count as scrolling up.
    const hasScrolledUp = offset < previous.offset && maxOffset === previous.maxOffset;
    if (maxOffset - offset <= ANCHOR_DISTANCE) isAnchored.current = true;
    else if (hasScrolledUp) releaseAnchor();
    setIsFarFromEnd(!isAnchored.current && maxOffset - offset > layoutMeasurement.height / 2);
  }

  const handleMessageQueued = useEffectEvent(scrollToEnd);
  useEffect(() => {
    if (lastQueuedId !== null) handleMessageQueued();
  }, [lastQueuedId]);

  return {
    isFarFromEnd,
    scrollToEnd,
    releaseAnchor,
    listProps: { onScroll: handleScroll, onLayout: followEnd, onContentSizeChange: followEnd },
  };
}
