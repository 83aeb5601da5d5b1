import { isSenderHidden } from "@quadmate/common/chats/chatVisibility";
import type { Message, MessageKey } from "@quadmate/common/chats/message";
import { useIsFocused } from "@react-navigation/native";
import { useStore } from "zustand";
import { useHiddenUserIds } from "../../hooks/useHiddenUsers";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSession } from "../../providers/SessionProvider";
import { createMessageQuery } from "../../services/chats/chatQueries";
import { getMessageFeed } from "../../services/chats/getMessageFeed";

/** Reads the message only if it is not loaded. Undefined while loading; null if removed or hidden. */
export function useQuotedMessage(key: MessageKey): Message | null | undefined {
  const session = useSession();
  const hiddenUserIds = useHiddenUserIds();
  const loadedMessage = useStore(getMessageFeed(session, key.conversationId).state, (state) =>
    state.messageWindow?.messages.find(({ id }) => id === key.messageId),
  );
  const { data } = useLiveQuery(
    loadedMessage ? null : createMessageQuery(session, key),
    useIsFocused(),
  );

  const message = loadedMessage ?? data;
  return message && (message.removed || isSenderHidden(message, hiddenUserIds)) ? null : message;
}
