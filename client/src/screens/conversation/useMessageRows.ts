import { listVisibleMessages } from "@quadmate/common/chats/chatVisibility";
import type { Conversation } from "@quadmate/common/chats/conversation";
import type { Message } from "@quadmate/common/chats/message";
import { useMemo, useState } from "react";
import { useHiddenUserIds } from "../../hooks/useHiddenUsers";
import { useOutboxItems } from "../../hooks/useOutboxItems";
import { useSession } from "../../providers/SessionProvider";
import { applyQueuedEdits } from "../../services/chats/applyQueuedEdits";
import { buildMessageRows, type MessageRowData } from "../../services/chats/buildMessageRows";
import {
  deletionHandler,
  messageHandler,
  reactionHandler,
} from "../../services/chats/chatOutboxHandlers";
import { getConversationState } from "../../services/chats/conversationStates";
import { findFirstUnreadId } from "../../services/chats/findFirstUnreadId";
import { useOthersLastReadAt } from "../chats/useOthersLastReadAt";

/** Combines the server's `messages` with the outbox, blocks and read receipts. */
export function useMessageRows(
  conversation: Conversation,
  messages: readonly Message[],
  hasOlder: boolean,
): MessageRowData[] {
  const { userId, records } = useSession();
  const hiddenUserIds = useHiddenUserIds();
  const othersLastReadAt = useOthersLastReadAt(conversation, "server");
  const outboxItems = useOutboxItems(messageHandler, conversation.id);
  const reactions = useOutboxItems(reactionHandler, conversation.id);
  const deletions = useOutboxItems(deletionHandler, conversation.id);
  // Fixed on opening, so that the unread divider stays in place during the visit.
  const [unreadRange] = useState({
    start: getConversationState(records, conversation.id).lastReadAt,
    end: conversation.lastActivityAt,
  });

  return useMemo(() => {
    const visibleMessages = listVisibleMessages(messages, hiddenUserIds).map((message) =>
      applyQueuedEdits(message, userId, { reactions, deletions }),
    );
    const firstUnreadId = findFirstUnreadId(visibleMessages, userId, unreadRange);
    return buildMessageRows(visibleMessages, {
      userId,
      outboxItems,
      othersLastReadAt,
      firstUnreadId,
      hasOlder,
    });
  }, [
    deletions,
    hasOlder,
    hiddenUserIds,
    messages,
    othersLastReadAt,
    outboxItems,
    reactions,
    unreadRange,
    userId,
  ]);
}
