import { ANONYMOUS_USER_ID } from "@quadmate/common/moderation/report";
import type { DocumentSnapshot } from "firebase-admin/firestore";
import { drainQuery } from "../database/drainQuery";
import {
  auditLogCollection,
  createUserTarget,
  parseReport,
  reportsCollection,
  type TargetFields,
} from "./moderationDocuments";
import { removeEvidence } from "./removeEvidence";

function createAnonymousTarget(snapshot: DocumentSnapshot): Partial<TargetFields> {
  return snapshot.get("targetType") === "user"
    ? createUserTarget(ANONYMOUS_USER_ID)
    : { targetUserId: ANONYMOUS_USER_ID };
}

/**
 * For account deletion: keeps the reports and audit entries that refer to `userId`, without that
 * user's id, name, notes and content. Safe to repeat.
 */
export async function anonymizeModerationRecords(userId: string): Promise<void> {
  await drainQuery(reportsCollection.where("targetUserId", "==", userId), async (snapshot) => {
    await removeEvidence(parseReport(snapshot));
    await snapshot.ref.update(createAnonymousTarget(snapshot));
  });
  await drainQuery(reportsCollection.where("reporterId", "==", userId), ({ ref }) =>
    ref.update({ reporterId: ANONYMOUS_USER_ID, note: null }),
  );
  await drainQuery(reportsCollection.where("moderatorId", "==", userId), ({ ref }) =>
    ref.update({ moderatorId: ANONYMOUS_USER_ID }),
  );
  await drainQuery(auditLogCollection.where("targetUserId", "==", userId), (snapshot) =>
    snapshot.ref.update({ ...createAnonymousTarget(snapshot), targetName: null }),
  );
  await drainQuery(auditLogCollection.where("moderatorId", "==", userId), ({ ref }) =>
    ref.update({ moderatorId: ANONYMOUS_USER_ID, moderatorName: null }),
  );
}
