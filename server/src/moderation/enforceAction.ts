import {
  auditEntrySchema,
  PENALTY_ACTIONS,
  type AuditEntry,
} from "@quadmate/common/moderation/auditEntry";
import { hideAuthorPosts, unhideAuthorPosts } from "../campus/hidePosts";
import { removeReportedPost } from "../campus/removePost";
import { removeMessage } from "../chats/removeMessage";
import { drainQuery } from "../database/drainQuery";
import { auth } from "../database/firebaseAdmin";
import { deleteUserPairings } from "../pairing/removePairings";
import { findUser } from "../users/userDocuments";
import { auditLogCollection, pendingActionsCollection } from "./moderationDocuments";

async function removeContent({ targetType, targetId, conversationId }: AuditEntry): Promise<void> {
  if (targetType === "post") await removeReportedPost(targetId);
  if (conversationId !== null) await removeMessage({ conversationId, messageId: targetId });
}

/** Follows the current status, so that a repeated ban cannot undo a later reinstatement. */
async function enforceAccountStatus(userId: string): Promise<void> {
  const user = await findUser(userId);
  if (!user || user.status === "deleted") return;
  const isBanned = user.status === "banned";
  await auth.updateUser(userId, { disabled: isBanned });
  if (isBanned) {
    await Promise.all([auth.revokeRefreshTokens(userId), deleteUserPairings(userId)]);
    await hideAuthorPosts(userId);
  } else {
    await unhideAuthorPosts(userId);
  }
}

/** Applies the effects of a committed action that cannot be part of its transaction. Idempotent. */
export async function enforceAction(entry: AuditEntry): Promise<void> {
  if (entry.action === "ban" || entry.action === "reinstate") {
    await enforceAccountStatus(entry.targetUserId);
  }
  if (PENALTY_ACTIONS.includes(entry.action)) await removeContent(entry);
  await pendingActionsCollection.doc(entry.id).delete();
}

/** Completes the actions whose request was interrupted after the commit. */
export function enforcePendingActions(now: number): Promise<void> {
  return drainQuery(pendingActionsCollection.where("createdAt", "<=", now), async ({ id }) => {
    const snapshot = await auditLogCollection.doc(id).get();
    await enforceAction(auditEntrySchema.parse(snapshot.data()));
  });
}
