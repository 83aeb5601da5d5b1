import { isDeepStrictEqual } from "node:util";
import { toMessagePreview, type Conversation } from "@quadmate/common/chats/conversation";
import type { Message } from "@quadmate/common/chats/message";
import { GrpcStatus } from "firebase-admin/firestore";
import { hasErrorCode } from "../database/hasErrorCode";
import {
  conversations,
  getMessageCollection,
  parseConversation,
  parseMessage,
} from "./chatDocuments";

async function findNewestMessage(conversationId: string): Promise<Message | null> {
  const page = await getMessageCollection(conversationId)
    .orderBy("createdAt", "desc")
    .limit(1)
    .get();
  return page.docs.map(parseMessage)[0] ?? null;
}

/**
 * Whether `message`, as it was created, can become the preview without being read again. Removing
 * it would have advanced `lastMessage` to it, and deleting its sender would have ended their membership.
 */
function isNextPreview({ lastMessage, memberIds }: Conversation, message: Message): boolean {
  const isNewer = message.createdAt > (lastMessage?.createdAt ?? 0);
  return isNewer && message.senderId !== null && memberIds.includes(message.senderId);
}

/**
 * Recomputes `lastMessage` from the newest message, so repeated and reordered calls converge.
 * It writes under a precondition, not in a transaction, whose locks would hold up other senders.
 * `createdMessage`, from the trigger's event, usually saves the query.
 */
export async function refreshLastMessage(
  conversationId: string,
  createdMessage?: Message,
): Promise<void> {
  const snapshot = await conversations.doc(conversationId).get();
  const conversation = parseConversation(snapshot);
  if (!conversation) return;

  const newestMessage =
    createdMessage && isNextPreview(conversation, createdMessage)
      ? createdMessage
      : await findNewestMessage(conversationId);
  if (!newestMessage) return;

  const lastMessage = toMessagePreview(newestMessage);
  if (isDeepStrictEqual(lastMessage, conversation.lastMessage)) return;

  try {
    await snapshot.ref.update(
      { lastMessage, lastActivityAt: lastMessage.createdAt },
      { lastUpdateTime: snapshot.updateTime },
    );
  } catch (error) {
    if (!hasErrorCode(error, GrpcStatus.FAILED_PRECONDITION)) throw error;
    await refreshLastMessage(conversationId);
  }
}
