import type { Conversation } from "./conversation";
import type { Message } from "./message";

export function isSenderHidden(
  { senderId }: Pick<Message, "senderId">,
  hiddenUserIds: ReadonlySet<string>,
): boolean {
  return senderId !== null && hiddenUserIds.has(senderId);
}

/** A block hides a whole DM. In other conversations it hides only the person. */
export function isConversationHidden(
  { type, memberIds }: Conversation,
  hiddenUserIds: ReadonlySet<string>,
): boolean {
  return type === "dm" && memberIds.some((memberId) => hiddenUserIds.has(memberId));
}

/** Drops the messages and reactions of hidden users. Unaffected messages keep their identity. */
export function listVisibleMessages(
  messages: readonly Message[],
  hiddenUserIds: ReadonlySet<string>,
): Message[] {
  return messages
    .filter((message) => !isSenderHidden(message, hiddenUserIds))
    .map((message) => {
      const reactions = message.reactions.filter(({ userId }) => !hiddenUserIds.has(userId));
      return reactions.length === message.reactions.length ? message : { ...message, reactions };
    });
}
