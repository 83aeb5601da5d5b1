import type { Message } from "@quadmate/common/chats/message";

/**
 * The first message created after `unreadRange.start` and up to `unreadRange.end`. Whatever precedes
 * a message from `userId` counts as read.
 */
export function findFirstUnreadId(
  messages: readonly Message[],
  userId: string,
  unreadRange: { start: number; end: number },
): string | undefined {
  const candidates = messages.filter(
    ({ createdAt }) => createdAt > unreadRange.start && createdAt <= unreadRange.end,
  );
  const lastOwnIndex = candidates.map(({ senderId }) => senderId).lastIndexOf(userId);
  return candidates[lastOwnIndex + 1]?.id;
}
