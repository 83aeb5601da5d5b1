import { isDeepStrictEqual } from "node:util";
import { toMessagePreview } from "@quadmate/common/chats/conversation";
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
 * Recomputes `lastMessage` from the newest message, so repeated and reordered calls converge.
 * It writes under a precondition, not in a transaction, whose locks would hold up other senders.
 */
export async function refreshLastMessage(conversationId: string): Promise<void> {
  const snapshot = await conversations.doc(conversationId).get();
  const conversation = parseConversation(snapshot);
  const newestMessage = await findNewestMessage(conversationId);
  if (!conversation || !newestMessage) return;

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
