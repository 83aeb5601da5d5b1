import type { ApiError } from "@quadmate/common/api/ApiError";
import type { Conversation, MessagePreview } from "@quadmate/common/chats/conversation";
import type { Message } from "@quadmate/common/chats/message";
import { createStore } from "zustand/vanilla";
import { createSessionResource } from "../session/createSessionResource";
import type { Session } from "../session/Session";

export const CONVERSATION_PAGE_SIZE = 50;

/** An acknowledged message, which is the preview until the server's trigger replaces `lastMessage`. */
export interface SentPreview {
  preview: MessagePreview;
  /** The conversation's `lastActivityAt` before the message was sent. */
  previousActivityAt: number;
}

interface ChatState {
  /** The result of the one listener that the list, the tab badge and the banner share. */
  conversations: Conversation[] | undefined;
  isFromCache: boolean;
  error: ApiError | null;
  retry: () => void;
  maxConversationCount: number;
  sentPreviews: Record<string, SentPreview>;
  /** The loaded messages of each conversation whose `lastMessage` a block hides. */
  recentMessages: Record<string, readonly Message[]>;
  /** The conversation on screen, which needs no banner. */
  openConversationId: string | null;
}

export const getChatStore = createSessionResource(() =>
  createStore<ChatState>(() => ({
    conversations: undefined,
    isFromCache: false,
    error: null,
    retry: () => undefined,
    maxConversationCount: CONVERSATION_PAGE_SIZE,
    sentPreviews: {},
    recentMessages: {},
    openConversationId: null,
  })),
);

export function findListedConversation(
  session: Session,
  conversationId: string,
): Conversation | undefined {
  return getChatStore(session)
    .getState()
    .conversations?.find(({ id }) => id === conversationId);
}

/** Extends the list by a page if it is full. */
export function loadMoreConversations(session: Session): void {
  const store = getChatStore(session);
  const { conversations = [], maxConversationCount } = store.getState();
  if (conversations.length < maxConversationCount) return;
  store.setState({ maxConversationCount: maxConversationCount + CONVERSATION_PAGE_SIZE });
}
