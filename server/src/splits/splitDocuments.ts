import { ApiError } from "@quadmate/common/api/ApiError";
import {
  findUserParticipant,
  splitGroupSchema,
  type Participant,
  type SplitGroup,
} from "@quadmate/common/splits/splitGroup";
import type { CollectionReference, DocumentSnapshot } from "firebase-admin/firestore";
import type { UserContext } from "../api/handlerTypes";
import { firestore } from "../database/firebaseAdmin";

export const splitGroups = firestore.collection("splitGroups");
export const splitInvites = firestore.collection("splitInvites");

export function getEntriesCollection(groupId: string): CollectionReference {
  return splitGroups.doc(groupId).collection("entries");
}

export function parseGroup(snapshot: DocumentSnapshot): SplitGroup | null {
  return snapshot.exists ? splitGroupSchema.parse(snapshot.data()) : null;
}

export interface Membership {
  group: SplitGroup;
  caller: Participant;
}

/** A missing group is refused like any other group that `userId` is not in. */
export function requireMembership(snapshot: DocumentSnapshot, userId: string): Membership {
  const group = parseGroup(snapshot);
  const caller = group && findUserParticipant(group, userId);
  if (!caller || caller.hasLeft) {
    throw new ApiError("notInSplitGroup", `the caller is not a member of group ${snapshot.id}`);
  }
  return { group, caller };
}

/** Replaces a group of the caller's with the result of `editGroup`, in a transaction. */
export function updateGroup(
  groupId: string,
  { user, now }: UserContext,
  editGroup: (membership: Membership) => SplitGroup,
): Promise<SplitGroup> {
  const reference = splitGroups.doc(groupId);
  return firestore.runTransaction(async (transaction) => {
    const group = editGroup(requireMembership(await transaction.get(reference), user.id));
    transaction.set(reference, { ...group, updatedAt: now });
    return group;
  });
}

/** Lists the groups that `userId` is in or has left. */
export async function listUserGroups(userId: string): Promise<SplitGroup[]> {
  const pages = await Promise.all([
    splitGroups.where("memberIds", "array-contains", userId).get(),
    splitGroups.where("formerMemberIds", "array-contains", userId).get(),
  ]);
  return pages.flatMap(({ docs }) =>
    docs.map((snapshot) => splitGroupSchema.parse(snapshot.data())),
  );
}
