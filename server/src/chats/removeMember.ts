import { firestore } from "../database/firebaseAdmin";
import { removeViewOnceAccess } from "../media/viewOnceRecipients";
import { conversations, parseConversation } from "./chatDocuments";
import { evictMembership } from "./membershipCache";

/** If `userId` owns the conversation, the member who joined first takes it over. Idempotent. */
export async function removeMember(conversationId: string, userId: string): Promise<void> {
  const reference = conversations.doc(conversationId);
  await firestore.runTransaction(async (transaction) => {
    const conversation = parseConversation(await transaction.get(reference));
    if (!conversation?.memberIds.includes(userId)) return;

    const memberIds = conversation.memberIds.filter((memberId) => memberId !== userId);
    const ownerId = conversation.ownerId === userId ? (memberIds[0] ?? null) : conversation.ownerId;
    await evictMembership(transaction, conversation, userId);
    transaction.update(reference, { memberIds, ownerId });
    transaction.delete(reference.collection("readReceipts").doc(userId));
  });
  await removeViewOnceAccess({ recipientId: userId, conversationId });
}
