import type { User } from "@quadmate/common/users/user";
import { firestore } from "../database/firebaseAdmin";
import { getUserReference, parseUser } from "../users/userDocuments";
import { enforceAction } from "./enforceAction";
import { createUserTarget } from "./moderationDocuments";
import { recordAction } from "./recordAction";

/** For the operator script only: no operation of the app changes a role. */
export async function setRole(userId: string, role: User["role"], now: number): Promise<void> {
  const entry = await firestore.runTransaction(async (transaction) => {
    const user = parseUser(await transaction.get(getUserReference(userId)));
    if (!user) {
      throw new Error(`userId ${userId} has no user document; finish sign-up in the app first`);
    }
    if (user.role === role) return null;

    transaction.update(getUserReference(userId), { role });
    return recordAction(transaction, {
      ...createUserTarget(userId),
      action: role === "moderator" ? "grantRole" : "revokeRole",
      moderatorId: null,
      moderatorName: null,
      targetName: user.displayName,
      reason: null,
      suspendedUntil: null,
      createdAt: now,
    });
  });
  if (entry) await enforceAction(entry);
}
