import { PENALTY_ACTIONS } from "@quadmate/common/moderation/auditEntry";
import type { ModeratedAccount } from "@quadmate/common/moderation/moderatedAccount";
import { toProfile } from "@quadmate/common/people/profile";
import { isSuspended } from "@quadmate/common/users/user";
import type { UserContext } from "../api/handlerTypes";
import { findUser } from "../users/userDocuments";
import { auditLogCollection } from "./moderationDocuments";

async function findModeratedAccount(userId: string, now: number): Promise<ModeratedAccount | null> {
  const user = await findUser(userId);
  if (!user || user.status === "deleted") return null;

  const penalties = await auditLogCollection
    .where("targetUserId", "==", userId)
    .where("action", "in", PENALTY_ACTIONS)
    .count()
    .get();
  const hasSuspensionEnded = user.status === "suspended" && !isSuspended(user, now);
  return {
    ...toProfile(user),
    status: hasSuspensionEnded ? "active" : user.status,
    suspendedUntil: hasSuspensionEnded ? null : user.suspendedUntil,
    penaltyCount: penalties.data().count,
    createdAt: user.createdAt,
  };
}

/** Ignores blocks, unlike profiles. Omits deleted accounts and the caller's own. */
export async function listModeratedAccounts(
  { userIds }: { userIds: string[] },
  { user: moderator, now }: UserContext,
): Promise<ModeratedAccount[]> {
  const otherUserIds = [...new Set(userIds)].filter((userId) => userId !== moderator.id);
  const accounts = await Promise.all(otherUserIds.map((id) => findModeratedAccount(id, now)));
  return accounts.filter((account) => account !== null);
}
