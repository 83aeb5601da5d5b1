import { drainQuery } from "../database/drainQuery";
import { firestore } from "../database/firebaseAdmin";
import { reconcileLectureMemberships } from "./reconcileLectureMemberships";

export async function expireLectureMemberships(now: number): Promise<void> {
  const expiredMemberships = firestore
    .collectionGroup("lectureMemberships")
    .where("expiresAt", "<=", now);
  const reconciledUserIds = new Set<string>();

  await drainQuery(expiredMemberships, async ({ ref }) => {
    const userId = ref.parent.parent?.id;
    if (userId === undefined || reconciledUserIds.has(userId)) return;
    reconciledUserIds.add(userId);
    await reconcileLectureMemberships(userId, now);
  });
}
