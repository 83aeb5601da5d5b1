import { isConversationHidden, isSenderHidden } from "@quadmate/common/chats/chatVisibility";
import type { Conversation } from "@quadmate/common/chats/conversation";
import { MESSAGE_NOTIFICATION_SETTINGS } from "@quadmate/common/notifications/notificationSettings";
import { resolveSetting } from "@quadmate/common/records/setting";
import { getHiddenUserStore } from "../people/hiddenUsers";
import type { Session } from "../session/Session";
import { getChatStore } from "./chatStore";
import { getConversationState } from "./conversationStates";

/** False if the conversation is on screen, muted, switched off in the settings or hidden by a block. */
export function allowsBanner(session: Session, conversation: Conversation): boolean {
  const { records } = session;
  const hiddenUserIds = getHiddenUserStore(session).getState();
  const setting = MESSAGE_NOTIFICATION_SETTINGS[conversation.type];
  return (
    getChatStore(session).getState().openConversationId !== conversation.id &&
    !getConversationState(records, conversation.id).muted &&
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
  const previous = previousList.find((conversation) => conversation.id === id);
  // The last message of a lecture that the user has just joined is not news.
  if (!previous && type === "lecture") return false;
  const { lastReadAt } = getConversationState(session.records, id);
  return lastMessage.createdAt > Math.max(previous?.lastActivityAt ?? 0, lastReadAt);
}

/** Reports conversations as they receive a message, but not what was waiting at launch. */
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
