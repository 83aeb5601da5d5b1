import { isConversationHidden, isSenderHidden } from "@quadmate/common/chats/chatVisibility";
import {
  toMessagePreview,
  type Conversation,
  type MessagePreview,
} from "@quadmate/common/chats/conversation";
import type { ConversationState } from "@quadmate/common/chats/conversationState";
import type { OutboxItem } from "../outbox/outboxItem";
import type { SentPreview } from "./chatStore";
import {
  getOutboxStatus,
  toLocalMessage,
  type DeliveryStatus,
  type OutgoingMessage,
} from "./outgoingMessage";

export interface SummaryContext {
  userId: string;
  hiddenUserIds: ReadonlySet<string>;
  statesById: ReadonlyMap<string, ConversationState>;
  outboxItems: readonly OutboxItem<OutgoingMessage>[];
  sentPreviews: Record<string, SentPreview>;
}

/** What the list shows of a conversation. */
export interface ConversationSummary {
  conversation: Conversation;
  /** Null if there is no message, or the newest one is from a hidden user. */
  preview: MessagePreview | null;
  /** Null unless the user sent `preview`. */
  status: DeliveryStatus | null;
  isUnread: boolean;
  isMuted: boolean;
  sortKey: number;
}

function resolvePreview(
  { id, lastMessage, lastActivityAt }: Conversation,
  { userId, hiddenUserIds, outboxItems, sentPreviews }: SummaryContext,
): Pick<ConversationSummary, "preview" | "status"> {
  const item = outboxItems.filter(({ payload }) => payload.conversationId === id).at(-1);
  if (item && (!item.failure || item.createdAt > lastActivityAt)) {
    return {
      preview: toMessagePreview(toLocalMessage(item, userId)),
      status: getOutboxStatus(item),
    };
  }

  const sentPreview = sentPreviews[id];
  if (
    sentPreview &&
    sentPreview.previousActivityAt >= lastActivityAt &&
    sentPreview.preview.id !== lastMessage?.id
  ) {
    return { preview: sentPreview.preview, status: "sent" };
  }

  if (!lastMessage || isSenderHidden(lastMessage, hiddenUserIds))
    return { preview: null, status: null };
  return { preview: lastMessage, status: lastMessage.senderId === userId ? "sent" : null };
}

function summarizeConversation(
  conversation: Conversation,
  context: SummaryContext,
): ConversationSummary {
  const state = context.statesById.get(conversation.id);
  const lastReadAt = state?.lastReadAt ?? 0;
  const { preview, status } = resolvePreview(conversation, context);
  // A removed message counts too, because unread ones can precede it.
  const isIncoming = preview !== null && status === null;
  // A hidden user's message must not move the conversation up.
  const fallbackSortKey = conversation.lastMessage ? lastReadAt : conversation.lastActivityAt;

  return {
    conversation,
    preview,
    status,
    isUnread: isIncoming && preview.createdAt > lastReadAt,
    isMuted: state?.muted ?? false,
    sortKey: preview?.createdAt ?? fallbackSortKey,
  };
}

/** Most recent first, without the DMs that a block hides. */
export function summarizeConversations(
  conversations: readonly Conversation[],
  context: SummaryContext,
): ConversationSummary[] {
  return conversations
    .filter((conversation) => !isConversationHidden(conversation, context.hiddenUserIds))
    .map((conversation) => summarizeConversation(conversation, context))
    .sort((left, right) => right.sortKey - left.sortKey);
}
