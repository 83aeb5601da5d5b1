import { useConversationSummaries } from "./useConversationSummaries";

/** Muted conversations do not count. */
export function useUnreadConversationCount(): number {
  const summaries = useConversationSummaries() ?? [];
  return summaries.filter(({ isUnread, isMuted }) => isUnread && !isMuted).length;
}
