import { isDeepStrictEqual } from "node:util";
import { toProfile } from "@quadmate/common/people/profile";
import { isSuspended, type User } from "@quadmate/common/users/user";
import { freeStatuses } from "../campus/freeStatusDocuments";
import { reconcileLectureMemberships } from "../chats/reconcileLectureMemberships";
import { firestore } from "../database/firebaseAdmin";
import { attachMedia } from "../media/attachMedia";
import { findOwnedMedia } from "../media/mediaFiles";
import { removeMediaFile } from "../media/removeMedia";
import { findUser, getUserReference, parseUser } from "../users/userDocuments";
import { mirrorProfile } from "./mirrorProfile";

interface UserChange {
  userId: string;
  before: User | null;
  after: User | null;
}

async function replacePhoto(ownerId: string, previousUrl: string | null): Promise<void> {
  const currentUrl = (await findUser(ownerId))?.photoUrl;
  if (currentUrl) {
    await attachMedia({ mediaUrl: currentUrl, ownerId, audience: { kind: "profile" } });
  }
  if (previousUrl === null || previousUrl === currentUrl) return;

  // The owner can write any file of their own to `photoUrl`, including a report's evidence.
  const previousFile = await findOwnedMedia({ mediaUrl: previousUrl, ownerId });
  if (previousFile?.audience.kind === "profile") await removeMediaFile(previousFile);
}

function canShareFreeStatus(user: User | null, now: number): boolean {
  if (!user || user.status === "banned" || user.status === "deleted") return false;
  return user.shareFree && !isSuspended(user, now);
}

function removeUnsharedFreeStatus(userId: string, now: number): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const user = parseUser(await transaction.get(getUserReference(userId)));
    if (!canShareFreeStatus(user, now)) transaction.delete(freeStatuses.doc(userId));
  });
}

/**
 * Updates everything that derives from a user document. The change only selects the steps; each
 * step reads the current document, so repeated and reordered events converge.
 */
export async function propagateUserChange(
  { userId, before, after }: UserChange,
  now: number,
): Promise<void> {
  function hasChanged(selectValue: (user: User) => unknown): boolean {
    return !isDeepStrictEqual(before && selectValue(before), after && selectValue(after));
  }

  if (canShareFreeStatus(before, now) && !canShareFreeStatus(after, now)) {
    await removeUnsharedFreeStatus(userId, now);
  }
  if (hasChanged(toProfile) || hasChanged((user) => user.status)) await mirrorProfile(userId);
  if (hasChanged((user) => user.photoUrl)) await replacePhoto(userId, before?.photoUrl ?? null);
  if (before && after && before.collegeId !== after.collegeId) {
    await reconcileLectureMemberships(userId, now);
  }
}
