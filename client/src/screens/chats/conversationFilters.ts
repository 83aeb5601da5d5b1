import type { ConversationSummary } from "../../services/chats/summarizeConversations";

export const CONVERSATION_FILTERS = ["all", "lecture", "group", "unread"] as const;
export type ConversationFilter = (typeof CONVERSATION_FILTERS)[number];

export function matchesFilter(summary: ConversationSummary, filter: ConversationFilter): boolean {
  if (filter === "unread") return summary.isUnread;
  return filter === "all" || summary.conversation.type === filter;
}
