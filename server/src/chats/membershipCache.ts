import { getPeerId, isPeerDeleted, type Conversation } from "@quadmate/common/chats/conversation";
import type { DocumentSnapshot, Transaction } from "firebase-admin/firestore";
import { z } from "zod";
import { firestore } from "../database/firebaseAdmin";
import { getUserReference } from "../users/userDocuments";
import { conversations, parseConversation } from "./chatDocuments";

// `cachedChats` on a user document holds some of the DMs and groups that the user is in. For those,
// the rules do not look up the conversation, which every message changes and so bills again. A
// missing entry only costs reads. An entry must be removed in the transaction that invalidates it.

export const MAX_CACHED_CHAT_COUNT = 50;

/** By conversation id. The rules check `peerId`, which is null for a group, against blocks. */
const cachedChatsSchema = z
  .record(z.string(), z.object({ peerId: z.string().nullable(), cachedAt: z.number() }))
  .default({});

function listCachedChats(userSnapshot: DocumentSnapshot) {
  return Object.entries(cachedChatsSchema.parse(userSnapshot.get("cachedChats")));
}

function readUsers(transaction: Transaction, userIds: string[]): Promise<DocumentSnapshot[]> {
  return Promise.all(userIds.map((userId) => transaction.get(getUserReference(userId))));
}

/** Caches the conversation for each current member, dropping their oldest entry if full. Idempotent. */
export async function cacheMemberships(conversationId: string): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const conversation = parseConversation(
      await transaction.get(conversations.doc(conversationId)),
    );
    // Leaving a lecture does not call evictMembership.
    if (!conversation || conversation.type === "lecture" || isPeerDeleted(conversation)) return;

    for (const snapshot of await readUsers(transaction, conversation.memberIds)) {
      const chats = listCachedChats(snapshot);
      if (!snapshot.exists || chats.some(([id]) => id === conversationId)) continue;

      const peerId = getPeerId(conversation, snapshot.id);
      chats.sort(([, left], [, right]) => left.cachedAt - right.cachedAt);
      chats.push([conversationId, { peerId, cachedAt: snapshot.readTime.toMillis() }]);
      transaction.update(snapshot.ref, {
        cachedChats: Object.fromEntries(chats.slice(-MAX_CACHED_CHAT_COUNT)),
      });
    }
  });
}

/**
 * Removes the entry of `userId`, who is leaving. In a DM it also removes the peer's entry, which
 * names `userId` and permits sending. It reads first, so it must precede the writes of `transaction`.
 */
export async function evictMembership(
  transaction: Transaction,
  conversation: Conversation,
  userId: string,
): Promise<void> {
  const userIds = conversation.type === "dm" ? conversation.memberIds : [userId];
  for (const snapshot of await readUsers(transaction, userIds)) {
    const chats = listCachedChats(snapshot);
    const otherChats = chats.filter(([id]) => id !== conversation.id);
    if (otherChats.length === chats.length) continue;
    transaction.update(snapshot.ref, { cachedChats: Object.fromEntries(otherChats) });
  }
}
