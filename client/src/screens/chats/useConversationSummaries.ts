import { useMemo } from "react";
import { useStore } from "zustand";
import { useHiddenUserIds } from "../../hooks/useHiddenUsers";
import { useOutboxItems } from "../../hooks/useOutboxItems";
import { useRecords } from "../../hooks/useRecords";
import { useSession } from "../../providers/SessionProvider";
import { messageHandler } from "../../services/chats/chatOutboxHandlers";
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
  const hiddenUserIds = useHiddenUserIds();
  const states = useRecords("conversationStates");
  const statesById = useMemo(() => new Map(states.map((state) => [state.id, state])), [states]);
  const outboxItems = useOutboxItems(messageHandler);

  return useMemo(() => {
    const context = { userId, hiddenUserIds, statesById, outboxItems, sentPreviews };
    return conversations && summarizeConversations(conversations, context);
  }, [conversations, hiddenUserIds, outboxItems, sentPreviews, statesById, userId]);
}
