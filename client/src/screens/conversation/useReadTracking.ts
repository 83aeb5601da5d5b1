import type { Message } from "@quadmate/common/chats/message";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useIsForeground } from "../../providers/ServicesProvider";
import { useSession } from "../../providers/SessionProvider";
import {
  getConversationState,
  markConversationRead,
} from "../../services/chats/conversationStates";
import { sendReadReceipt } from "../../services/chats/readReceipts";
import { ReadTracker } from "../../services/chats/ReadTracker";

/** Counts `messages` as read while the screen is focused and the app is in the foreground. */
export function useReadTracking(conversationId: string, messages: readonly Message[]): void {
  const session = useSession();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const activeTracker = useRef<ReadTracker>(null);
  const lastReceivedAt =
    messages.filter(({ senderId }) => senderId !== session.userId).at(-1)?.createdAt ?? 0;

  useEffect(() => {
    if (!isVisible) return;
    const tracker = new ReadTracker(
      getConversationState(session.records, conversationId).lastReadAt,
      {
        sendReceipt: (lastReadAt) => sendReadReceipt(session, conversationId, lastReadAt),
        saveReadState: (lastReadAt) =>
          markConversationRead(session.records, conversationId, lastReadAt),
      },
    );
    activeTracker.current = tracker;
    return () => tracker.endVisit();
  }, [conversationId, isVisible, session]);

  useEffect(() => {
    if (isVisible) activeTracker.current?.markRead(lastReceivedAt);
  }, [isVisible, lastReceivedAt]);
}
