import {
  isConversationHidden,
  isSenderHidden,
  listVisibleMessages,
} from "@quadmate/common/chats/chatVisibility";
import {
  toMessagePreview,
  type Conversation,
  type MessagePreview,
} from "@quadmate/common/chats/conversation";
import type { ConversationState } from "@quadmate/common/chats/conversationState";
import type { Message } from "@quadmate/common/chats/message";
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
  /** The ids of the messages whose deletion is in the outbox. */
  deletedMessageIds: readonly string[];
  sentPreviews: Record<string, SentPreview>;
  recentMessages: Record<string, readonly Message[]>;
}

/** What the list shows of a conversation. */
export interface ConversationSummary {
  conversation: Conversation;
  /** The newest message that no block hides. Null if none is known. */
  preview: MessagePreview | null;
  /** Null unless the user sent `preview`. */
  status: DeliveryStatus | null;
  isUnread: boolean;
  isMuted: boolean;
  sortKey: number;
}

function findVisiblePreview(
  { id, lastMessage }: Conversation,
  { hiddenUserIds, recentMessages }: SummaryContext,
): MessagePreview | null {
  if (!lastMessage || !isSenderHidden(lastMessage, hiddenUserIds)) return lastMessage;
  const message = listVisibleMessages(recentMessages[id] ?? [], hiddenUserIds).at(-1);
  return message ? toMessagePreview(message) : null;
}

function resolvePreview(
  conversation: Conversation,
  context: SummaryContext,
): Pick<ConversationSummary, "preview" | "status"> {
  const { id, lastMessage, lastActivityAt } = conversation;
  const { userId, outboxItems, sentPreviews } = context;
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

  const preview = findVisiblePreview(conversation, context);
  return { preview, status: preview?.senderId === userId ? "sent" : null };
}

function summarizeConversation(
  conversation: Conversation,
  context: SummaryContext,
): ConversationSummary {
  const state = context.statesById.get(conversation.id);
  const lastReadAt = state?.lastReadAt ?? 0;
  const { preview, status } = resolvePreview(conversation, context);
  const isDeleted = preview !== null && context.deletedMessageIds.includes(preview.id);
  // A removed message counts too, because unread ones can precede it.
  const isIncoming = preview !== null && status === null;
  // A hidden user's message must not move the conversation up.
  const fallbackSortKey = conversation.lastMessage ? lastReadAt : conversation.lastActivityAt;

  return {
    conversation,
    preview: isDeleted ? { ...preview, removed: true } : preview,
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
