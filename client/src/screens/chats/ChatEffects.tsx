import { useEffect } from "react";
import { useStore } from "zustand";
import { showToast } from "../../components/feedback/showToast";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useOutboxItems } from "../../hooks/useOutboxItems";
import { useSession } from "../../providers/SessionProvider";
import { deletionHandler, reactionHandler } from "../../services/chats/chatOutboxHandlers";
import { createConversationListQuery } from "../../services/chats/chatQueries";
import { getChatStore } from "../../services/chats/chatStore";
import type { OutboxKind } from "../../services/outbox/outboxItem";
import { getFailureMessage } from "../../translations/getErrorMessage";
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

/** A refused edit has no bubble to retry from, so it is reported once and discarded. */
function useRefusedEditToasts<Payload>(kind: OutboxKind<Payload>): void {
  const { outbox } = useSession();
  const items = useOutboxItems(kind);

  useEffect(() => {
    for (const { id, failure } of items) {
      if (!failure) continue;
      showToast({ message: getFailureMessage(failure), icon: "alert-circle-outline" });
      void outbox.discardItem(id);
    }
  }, [items, outbox]);
}

export function ChatEffects() {
  useConversationListener();
  useMessageBanners();
  useRefusedEditToasts(reactionHandler);
  useRefusedEditToasts(deletionHandler);
  return null;
}
