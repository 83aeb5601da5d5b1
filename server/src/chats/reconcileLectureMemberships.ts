import {
  listLectureMemberships,
  type LectureMembership,
} from "@quadmate/common/chats/lectureMemberships";
import { subjectSchema, termSchema } from "@quadmate/common/timetable/timetableRecords";
import {
  FieldValue,
  type CollectionReference,
  type QuerySnapshot,
  type Transaction,
} from "firebase-admin/firestore";
import type { z } from "zod";
import { firestore } from "../database/firebaseAdmin";
import { removeViewOnceAccess } from "../media/viewOnceRecipients";
import { getUserReference, parseUser } from "../users/userDocuments";
import { conversations } from "./chatDocuments";

/** One document, `{ expiresAt }`, for each lecture that the user is in, under its conversation id. */
export function getLectureMembershipCollection(userId: string): CollectionReference {
  return getUserReference(userId).collection("lectureMemberships");
}

/** Skips tombstones, which have no fields to parse. */
function parseRecords<Item>({ docs }: QuerySnapshot, schema: z.ZodType<Item>): Item[] {
  return docs.flatMap(
    (snapshot) => schema.safeParse({ ...snapshot.data(), id: snapshot.id }).data ?? [],
  );
}

async function readExpectedMemberships(transaction: Transaction, userId: string, now: number) {
  const reference = getUserReference(userId);
  const user = parseUser(await transaction.get(reference));
  if (!user || user.status === "deleted") return [];

  const subjects = parseRecords(
    await transaction.get(reference.collection("subjects")),
    subjectSchema,
  );
  const terms = parseRecords(await transaction.get(reference.collection("terms")), termSchema);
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
