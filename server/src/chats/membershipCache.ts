import type { DocumentSnapshot, Transaction } from "firebase-admin/firestore";
import { z } from "zod";
import { firestore } from "../database/firebaseAdmin";
import { getUserReference } from "../users/userDocuments";
import { conversations, parseConversation } from "./chatDocuments";

// `cachedChatIds` on a user document lists some of the DMs and groups that the user is in. For
// those, the rules do not look up the conversation, which every message changes and so bills again.
// A missing id only costs reads. An id must leave the list in the transaction that ends membership.

export const MAX_CACHED_CHAT_COUNT = 50;

const chatIdsSchema = z.array(z.string()).default([]);

function getCachedChatIds(userSnapshot: DocumentSnapshot): string[] {
  return chatIdsSchema.parse(userSnapshot.get("cachedChatIds"));
}

/** Lists the conversation for each current member. The oldest id makes room. Idempotent. */
export async function cacheMemberships(conversationId: string): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const conversation = parseConversation(
      await transaction.get(conversations.doc(conversationId)),
    );
    // Leaving a lecture does not evict its id.
    if (!conversation || conversation.type === "lecture") return;

    const userSnapshots = await Promise.all(
      conversation.memberIds.map((userId) => transaction.get(getUserReference(userId))),
    );
    for (const snapshot of userSnapshots) {
      const chatIds = getCachedChatIds(snapshot);
      if (!snapshot.exists || chatIds.includes(conversationId)) continue;
      const cachedChatIds = [...chatIds, conversationId].slice(-MAX_CACHED_CHAT_COUNT);
      transaction.update(snapshot.ref, { cachedChatIds });
    }
  });
}

/** Reads first, so it must precede the other writes of `transaction`. */
export async function evictMembership(
  transaction: Transaction,
  conversationId: string,
  userId: string,
): Promise<void> {
  const snapshot = await transaction.get(getUserReference(userId));
  const chatIds = getCachedChatIds(snapshot);
  if (!chatIds.includes(conversationId)) return;
  transaction.update(snapshot.ref, {
    cachedChatIds: chatIds.filter((id) => id !== conversationId),
  });
}
