import { ApiError } from "@quadmate/common/api/ApiError";
import { HOUR_MS } from "@quadmate/common/dates/durations";
import { MAX_BLOCK_COUNT, type Block } from "@quadmate/common/people/block";
import { FieldValue, type CollectionReference } from "firebase-admin/firestore";
import type { UserContext } from "../api/handlerTypes";
import { deleteQueryResults } from "../database/deleteQueryResults";
import { firestore } from "../database/firebaseAdmin";
import { removeViewOnceAccess } from "../media/viewOnceRecipients";
import { enforceRateLimit } from "../security/rateLimits";
import { getUserReference, parseUser } from "../users/userDocuments";

const BLOCK_RATE_LIMIT = { name: "setBlock", maxCount: 100, windowMs: HOUR_MS };

export function getBlocksCollection(blockerId: string): CollectionReference {
  return getUserReference(blockerId).collection("blocks");
}

async function enforceBlockCount(blockerId: string): Promise<void> {
  const { count } = (await getBlocksCollection(blockerId).count().get()).data();
  if (count >= MAX_BLOCK_COUNT) {
    throw new ApiError("tooManyBlocks", `the caller has ${count} blocks`, {
      limit: MAX_BLOCK_COUNT,
    });
  }
}

/** Two users stay hidden from each other for as long as either one blocks the other. */
export async function setBlock(
  { userId, isBlocked }: { userId: string; isBlocked: boolean },
  { user: blocker, now }: UserContext,
): Promise<void> {
  if (userId === blocker.id) throw new ApiError("invalidRequest", "userId is the caller's own id");
  await enforceRateLimit(BLOCK_RATE_LIMIT, blocker.id, now);
  if (isBlocked) await enforceBlockCount(blocker.id);

  await firestore.runTransaction(async (transaction) => {
    const otherUser = parseUser(await transaction.get(getUserReference(userId)));
    if (!otherUser || otherUser.status === "deleted") return;
    const reverseBlock = await transaction.get(getBlocksCollection(userId).doc(blocker.id));

    const reference = getBlocksCollection(blocker.id).doc(userId);
    const block: Block = {
      blockerId: blocker.id,
      blockedId: userId,
      displayName: otherUser.displayName,
      createdAt: now,
    };
    if (isBlocked) transaction.set(reference, block);
    else transaction.delete(reference);

    const isHidden = isBlocked || reverseBlock.exists;
    const createUpdate = (hiddenId: string) => ({
      hiddenUserIds: isHidden ? FieldValue.arrayUnion(hiddenId) : FieldValue.arrayRemove(hiddenId),
    });
    transaction.update(getUserReference(blocker.id), createUpdate(userId));
    transaction.update(getUserReference(userId), createUpdate(blocker.id));
  });

  if (isBlocked) {
    await removeViewOnceAccess({ recipientId: userId, ownerId: blocker.id });
    await removeViewOnceAccess({ recipientId: blocker.id, ownerId: userId });
  }
}

/** For account deletion: removes the blocks by and of `userId`. Safe to repeat. */
export async function removeUserFromBlocks(userId: string): Promise<void> {
  const query = firestore.collection("users").where("hiddenUserIds", "array-contains", userId);
  for (const otherUser of (await query.select().get()).docs) {
    await firestore
      .batch()
      .delete(getBlocksCollection(otherUser.id).doc(userId))
      .update(otherUser.ref, { hiddenUserIds: FieldValue.arrayRemove(userId) })
      .commit();
  }
  await deleteQueryResults(getBlocksCollection(userId));
}
