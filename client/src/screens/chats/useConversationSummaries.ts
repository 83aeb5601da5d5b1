import { useMemo } from "react";
import { useStore } from "zustand";
import { useHiddenUserIds } from "../../hooks/useHiddenUsers";
import { useOutboxItems } from "../../hooks/useOutboxItems";
import { useRecords } from "../../hooks/useRecords";
import { useSession } from "../../providers/SessionProvider";
import { deletionHandler, messageHandler } from "../../services/chats/chatOutboxHandlers";
import { getChatStore } from "../../services/chats/chatStore";
import {
  summarizeConversations,
  type ConversationSummary,
} from "../../services/chats/summarizeConversations";

/** Undefined until the cache or the server has answered. */
export function useConversationSummaries(): ConversationSummary[] | undefined {
  const session = useSession();
  const { userId } = session;
  const conversations = useStore(getChatStore(session), (state) => state.conversations);
  const sentPreviews = useStore(getChatStore(session), (state) => state.sentPreviews);
  const recentMessages = useStore(getChatStore(session), (state) => state.recentMessages);
  const hiddenUserIds = useHiddenUserIds();
  const states = useRecords("conversationStates");
  const statesById = useMemo(() => new Map(states.map((state) => [state.id, state])), [states]);
  const outboxItems = useOutboxItems(messageHandler);
  const deletions = useOutboxItems(deletionHandler);

  return useMemo(() => {
    if (!conversations) return undefined;
    const deletedMessageIds = deletions
      .filter(({ failure }) => !failure)
      .map(({ payload }) => payload.messageId);
    return summarizeConversations(conversations, {
      userId,
      hiddenUserIds,
      statesById,
      outboxItems,
      deletedMessageIds,
      sentPreviews,
      recentMessages,
    });
  }, [
    conversations,
    deletions,
    hiddenUserIds,
    outboxItems,
    recentMessages,
    sentPreviews,
    statesById,
    userId,
  ]);
}
