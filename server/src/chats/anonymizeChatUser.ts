import { FieldValue, type QueryDocumentSnapshot } from "firebase-admin/firestore";
import { deleteQueryResults } from "../database/deleteQueryResults";
import { drainQuery } from "../database/drainQuery";
import { firestore } from "../database/firebaseAdmin";
import { removeViewOnceAccess } from "../media/viewOnceRecipients";
import { conversations, parseMessage, toMessageUpdate } from "./chatDocuments";
import { removeMessageMedia } from "./messageMedia";
import { getLectureMembershipCollection } from "./reconcileLectureMemberships";
import { refreshLastMessage } from "./refreshLastMessage";
import { removeMember } from "./removeMember";

async function anonymizeSender(snapshot: QueryDocumentSnapshot): Promise<void> {
  const message = parseMessage(snapshot);
  if (message) await removeMessageMedia(message);
  await snapshot.ref.update(toMessageUpdate({ senderId: null, mediaUrl: null, waveform: null }));
}

async function removeReaction(snapshot: QueryDocumentSnapshot, userId: string): Promise<void> {
  const reaction = parseMessage(snapshot)?.reactions.find((entry) => entry.userId === userId);
  await snapshot.ref.update(
    toMessageUpdate({
      reactions: FieldValue.arrayRemove(reaction),
      reactorIds: FieldValue.arrayRemove(userId),
    }),
  );
}

/**
 * Removes every reference to `userId` from chats. The user's texts stay without a sender, and
 * their files are deleted. Each step queries what remains, so an interrupted call can be repeated.
 */
export async function anonymizeChatUser(userId: string): Promise<void> {
  const messages = firestore.collectionGroup("messages");

  await drainQuery(conversations.where("memberIds", "array-contains", userId), ({ id }) =>
    removeMember(id, userId),
  );
  await removeViewOnceAccess({ recipientId: userId });
  await deleteQueryResults(getLectureMembershipCollection(userId));
  await deleteQueryResults(firestore.collectionGroup("readReceipts").where("userId", "==", userId));

  await drainQuery(messages.where("senderId", "==", userId), anonymizeSender);
  await drainQuery(messages.where("reactorIds", "array-contains", userId), (snapshot) =>
    removeReaction(snapshot, userId),
  );
  await drainQuery(messages.where("openedBy", "array-contains", userId), ({ ref }) =>
    ref.update(toMessageUpdate({ openedBy: FieldValue.arrayRemove(userId) })),
  );
  await drainQuery(conversations.where("lastMessage.senderId", "==", userId), ({ id }) =>
    refreshLastMessage(id),
  );
}
