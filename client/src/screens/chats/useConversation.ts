import type { ApiError } from "@quadmate/common/api/ApiError";
import { isConversationHidden } from "@quadmate/common/chats/chatVisibility";
import type { Conversation } from "@quadmate/common/chats/conversation";
import { useStore } from "zustand";
import { useHiddenUserIds } from "../../hooks/useHiddenUsers";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSession } from "../../providers/SessionProvider";
import { createConversationQuery } from "../../services/chats/chatQueries";
import { findListedConversation, getChatStore } from "../../services/chats/chatStore";

interface ConversationResult {
  /** Undefined while loading. Null if the user is not a member or a block hides it. */
  conversation: Conversation | null | undefined;
  error: ApiError | null;
  retry: () => void;
}

/** Takes the conversation from the shared list, and reads it only if it is not listed. */
export function useConversation(conversationId: string): ConversationResult {
  const session = useSession();
  const store = getChatStore(session);
  const hiddenUserIds = useHiddenUserIds();
  const listedConversation = useStore(store, () => findListedConversation(session, conversationId));
  const isListSettled = useStore(store, (state) => Boolean(state.conversations ?? state.error));
  const isUnlisted = isListSettled && !listedConversation;
  const { data, error, retry } = useLiveQuery(
    isUnlisted ? createConversationQuery(session, conversationId) : null,
  );

  const conversation = listedConversation ?? data;
  const isHidden = conversation && isConversationHidden(conversation, hiddenUserIds);
  if (isHidden || error?.reason === "forbidden") return { conversation: null, error: null, retry };
  return { conversation, error, retry };
}
