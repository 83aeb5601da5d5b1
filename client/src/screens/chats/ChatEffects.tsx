import { useEffect } from "react";
import { useStore } from "zustand";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useRefusalToast } from "../../hooks/useRefusalToast";
import { useSession } from "../../providers/SessionProvider";
import { deletionHandler, reactionHandler } from "../../services/chats/chatOutboxHandlers";
import { createConversationListQuery } from "../../services/chats/chatQueries";
import { getChatStore } from "../../services/chats/chatStore";
import { RecentMessageListeners } from "./RecentMessageListeners";
import { useMessageBanners } from "./useMessageBanners";

function useConversationListener(): void {
  const session = useSession();
  const store = getChatStore(session);
  const maxCount = useStore(store, (state) => state.maxConversationCount);
  const { data, isFromCache, error, retry } = useLiveQuery(
    createConversationListQuery(session, maxCount),
  );

  useEffect(() => {
    store.setState({ conversations: data, isFromCache, error, retry });
  }, [data, error, isFromCache, retry, store]);
}

export function ChatEffects() {
  useConversationListener();
  useMessageBanners();
  useRefusalToast(reactionHandler);
  useRefusalToast(deletionHandler);
  return <RecentMessageListeners />;
}
