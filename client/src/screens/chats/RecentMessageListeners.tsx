import { isSenderHidden } from "@quadmate/common/chats/chatVisibility";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useHiddenUserIds } from "../../hooks/useHiddenUsers";
import { useSession } from "../../providers/SessionProvider";
import { getChatStore } from "../../services/chats/chatStore";
import { getMessageFeed } from "../../services/chats/getMessageFeed";
import { useMessageFeed } from "./useMessageFeed";

/** Loads `recentMessages` for each group and lecture whose `lastMessage` a block hides. */
export function RecentMessageListeners() {
  const conversations = useStore(getChatStore(useSession()), (state) => state.conversations);
  const hiddenUserIds = useHiddenUserIds();

  return conversations
    ?.filter(({ type }) => type !== "dm")
    .filter(({ lastMessage }) => lastMessage && isSenderHidden(lastMessage, hiddenUserIds))
    .map(({ id }) => <RecentMessageListener key={id} conversationId={id} />);
}

function RecentMessageListener({ conversationId }: { conversationId: string }) {
  const session = useSession();
  const { messageWindow } = useMessageFeed(getMessageFeed(session, conversationId));

  useEffect(() => {
    getChatStore(session).setState(({ recentMessages }) => ({
      recentMessages: { ...recentMessages, [conversationId]: messageWindow?.messages ?? [] },
    }));
  }, [conversationId, messageWindow, session]);

  return null;
}
