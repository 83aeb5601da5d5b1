import {
  listLectureMemberships,
  type LectureMembership,
} from "@quadmate/common/chats/lectureMemberships";
import type { CollectionName, SyncedRecord } from "@quadmate/common/records/syncedCollections";
import { FieldValue, type CollectionReference, type Transaction } from "firebase-admin/firestore";
import { firestore } from "../database/firebaseAdmin";
import { removeViewOnceAccess } from "../media/viewOnceRecipients";
import { decodeSyncedRecord } from "../records/readSyncedRecords";
import { getUserReference, parseUser } from "../users/userDocuments";
import { conversations } from "./chatDocuments";

/** One document, `{ expiresAt }`, for each lecture that the user is in, under its conversation id. */
export function getLectureMembershipCollection(userId: string): CollectionReference {
  return getUserReference(userId).collection("lectureMemberships");
}

async function readRecords<Name extends CollectionName>(
  transaction: Transaction,
  userId: string,
  collectionName: Name,
): Promise<SyncedRecord<Name>[]> {
  const { docs } = await transaction.get(getUserReference(userId).collection(collectionName));
  return docs
    .map((snapshot) => decodeSyncedRecord(collectionName, snapshot))
    .filter((record) => record !== null);
}

async function readExpectedMemberships(transaction: Transaction, userId: string, now: number) {
  const user = parseUser(await transaction.get(getUserReference(userId)));
  if (!user || user.status === "deleted") return [];

  const subjects = await readRecords(transaction, userId, "subjects");
  const terms = await readRecords(transaction, userId, "terms");
  return listLectureMemberships({ collegeId: user.collegeId, subjects, terms }, now);
}

function joinLecture(transaction: Transaction, userId: string, membership: LectureMembership) {
  const { conversationId, lectureKey, expiresAt } = membership;
  transaction.set(getLectureMembershipCollection(userId).doc(conversationId), { expiresAt });
  transaction.set(
    conversations.doc(conversationId),
    {
      type: "lecture",
      name: null,
      ownerId: null,
      lectureKey,
      memberIds: FieldValue.arrayUnion(userId),
      // Creates the field as 0 and leaves an existing value unchanged.
      lastActivityAt: FieldValue.increment(0),
    },
    { merge: true },
  );
}

function leaveLecture(transaction: Transaction, userId: string, conversationId: string) {
  const reference = conversations.doc(conversationId);
  transaction.delete(getLectureMembershipCollection(userId).doc(conversationId));
  transaction.delete(reference.collection("readReceipts").doc(userId));
  transaction.update(reference, { memberIds: FieldValue.arrayRemove(userId) });
}

/**
 * Makes the user's lecture chats match their current college, subjects and terms, so repeated and
 * reordered calls converge. The transaction reads only the user's own documents: classmates who
 * join at the same moment do not abort one another.
 */
export async function reconcileLectureMemberships(userId: string, now: number): Promise<void> {
  const leftConversationIds = await firestore.runTransaction(async (transaction) => {
    const expectedMemberships = await readExpectedMemberships(transaction, userId, now);
    const { docs } = await transaction.get(getLectureMembershipCollection(userId));

    for (const membership of expectedMemberships) {
      const stored = docs.find(({ id }) => id === membership.conversationId);
      if (stored?.get("expiresAt") !== membership.expiresAt)
        joinLecture(transaction, userId, membership);
    }

    const expectedIds = expectedMemberships.map(({ conversationId }) => conversationId);
    const staleIds = docs.map(({ id }) => id).filter((id) => !expectedIds.includes(id));
    for (const conversationId of staleIds) leaveLecture(transaction, userId, conversationId);
    return staleIds;
  });

  for (const conversationId of leftConversationIds) {
    await removeViewOnceAccess({ recipientId: userId, conversationId });
  }
}
