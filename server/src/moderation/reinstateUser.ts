import { ApiError } from "@quadmate/common/api/ApiError";
import { isSuspended, type User } from "@quadmate/common/users/user";
import type { UserContext } from "../api/handlerTypes";
import { drainQuery } from "../database/drainQuery";
import { firestore } from "../database/firebaseAdmin";
import { getUserReference, parseUser } from "../users/userDocuments";
import { enforceAction } from "./enforceAction";
import { createUserTarget } from "./moderationDocuments";
import { recordAction } from "./recordAction";

const ACTIVE_STATUS: Partial<User> = { status: "active", statusReason: null, suspendedUntil: null };

/** Lifts a suspension or a ban. */
export async function reinstateUser(
  { userId }: { userId: string },
  { user: moderator, now }: UserContext,
): Promise<void> {
  const entry = await firestore.runTransaction(async (transaction) => {
    const user = parseUser(await transaction.get(getUserReference(userId)));
    if (user?.status !== "suspended" && user?.status !== "banned") {
      throw new ApiError("notRestricted", `userId ${userId} is neither suspended nor banned`);
    }
    transaction.update(getUserReference(userId), ACTIVE_STATUS);
    return recordAction(transaction, {
      ...createUserTarget(userId),
      action: "reinstate",
      moderatorId: moderator.id,
      moderatorName: moderator.displayName,
      targetName: user.displayName,
      reason: null,
      suspendedUntil: null,
      createdAt: now,
    });
  });
  await enforceAction(entry);
}

/** Rules and guards already treat an ended suspension as active; this only updates `status`. */
export function resetEndedSuspensions(now: number): Promise<void> {
  const query = firestore
    .collection("users")
    .where("status", "==", "suspended")
    .where("suspendedUntil", "<=", now);
  return drainQuery(query.select(), ({ ref }) =>
    firestore.runTransaction(async (transaction) => {
      const user = parseUser(await transaction.get(ref));
      if (user?.status === "suspended" && !isSuspended(user, now)) {
        transaction.update(ref, ACTIVE_STATUS);
      }
    }),
  );
}
