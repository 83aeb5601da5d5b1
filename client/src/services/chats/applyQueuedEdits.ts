import {
  EMPTY_CONTENT,
  replaceReaction,
  type Message,
  type MessageKey,
} from "@quadmate/common/chats/message";
import type { OutboxItem } from "../outbox/outboxItem";

interface QueuedEdits {
  reactions: readonly OutboxItem<MessageKey & { emoji: string | null }>[];
  deletions: readonly OutboxItem<MessageKey>[];
}

/** Shows the user's reactions and deletions before the server has them. */
export function applyQueuedEdits(
  message: Message,
  userId: string,
  { reactions, deletions }: QueuedEdits,
): Message {
  const targetsMessage = ({ payload, failure }: OutboxItem<MessageKey>) =>
    payload.messageId === message.id && !failure;

  if (deletions.some(targetsMessage))
    return { ...message, ...EMPTY_CONTENT, reactions: [], removed: true };

  const reaction = reactions.filter(targetsMessage).at(-1);
  if (!reaction) return message;
  return {
    ...message,
    reactions: replaceReaction(message.reactions, userId, reaction.payload.emoji),
  };
}
