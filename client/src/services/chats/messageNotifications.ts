import { isConversationHidden, isSenderHidden } from "@quadmate/common/chats/chatVisibility";
import type { Conversation } from "@quadmate/common/chats/conversation";
import { MESSAGE_NOTIFICATION_SETTINGS } from "@quadmate/common/notifications/notificationSettings";
import { resolveSetting } from "@quadmate/common/records/setting";
import { getHiddenUserStore } from "../people/hiddenUsers";
import type { Session } from "../session/Session";
import { findListedConversation, getChatStore } from "./chatStore";
import { getConversationState } from "./conversationStates";

/** False if the conversation is open, muted, disabled in the settings or hidden by a block. */
export function allowsBanner(session: Session, conversationId: string): boolean {
  const { records } = session;
  if (getChatStore(session).getState().openConversationId === conversationId) return false;
  if (getConversationState(records, conversationId).muted) return false;

  // A push can arrive before its conversation is listed.
  const conversation = findListedConversation(session, conversationId);
  if (!conversation) return true;

  const hiddenUserIds = getHiddenUserStore(session).getState();
  const setting = MESSAGE_NOTIFICATION_SETTINGS[conversation.type];
  return (
    resolveSetting(setting, records.getRecord("settings", setting.id)?.value) &&
    !isConversationHidden(conversation, hiddenUserIds) &&
    !(conversation.lastMessage && isSenderHidden(conversation.lastMessage, hiddenUserIds))
  );
}

function hasIncomingMessage(
  session: Session,
  { id, type, lastMessage }: Conversation,
  previousList: Conversation[],
): boolean {
  if (!lastMessage || lastMessage.removed || lastMessage.senderId === session.userId) return false;
  if (lastMessage.createdAt <= getConversationState(session.records, id).lastReadAt) return false;

  const previous = previousList.find((conversation) => conversation.id === id);
  if (previous) return lastMessage.createdAt > previous.lastActivityAt;
  // Joining a lecture and loading another page of the list both add old messages.
  return type !== "lecture" && lastMessage.createdAt > (previousList.at(-1)?.lastActivityAt ?? 0);
}

/** Reports conversations as they receive a message, except in the first server result. */
export function watchIncomingMessages(
  session: Session,
  onMessage: (conversation: Conversation) => void,
): () => void {
  return getChatStore(session).subscribe(
    ({ conversations }, { conversations: previousList, isFromCache }) => {
      if (!previousList || isFromCache || conversations === previousList) return;
      for (const conversation of conversations ?? []) {
        if (hasIncomingMessage(session, conversation, previousList)) onMessage(conversation);
      }
    },
  );
}
