import { ApiError } from "@quadmate/common/api/ApiError";
import { DAY_MS } from "@quadmate/common/dates/durations";
import type { Decision } from "@quadmate/common/moderation/decision";
import type { Report } from "@quadmate/common/moderation/report";
import type { User } from "@quadmate/common/users/user";
import type { Transaction } from "firebase-admin/firestore";
import type { UserContext } from "../api/handlerTypes";
import { firestore } from "../database/firebaseAdmin";
import { getUserReference, parseUser } from "../users/userDocuments";
import { enforceAction } from "./enforceAction";
import {
  getTargetFields,
  parseReport,
  queryOpenReports,
  reportsCollection,
} from "./moderationDocuments";
import { recordAction } from "./recordAction";

export const EVIDENCE_RETENTION_MS = 90 * DAY_MS;

const CLEARED_PROFILE = { displayName: "Student", photoUrl: null, course: null };

async function readOpenReport(transaction: Transaction, reportId: string, moderatorId: string) {
  const snapshot = await transaction.get(reportsCollection.doc(reportId));
  const report = snapshot.exists ? parseReport(snapshot) : null;
  if (!report || report.targetUserId === moderatorId) {
    throw new ApiError("notFound", `the caller cannot read reportId ${reportId}`);
  }
  if (report.state !== "open") {
    throw new ApiError("reportResolved", `state is ${report.state}, expected open`);
  }
  return report;
}

/** Returns null if `decision` leaves the user document unchanged. */
function createUserUpdate(
  decision: Decision,
  report: Report,
  user: User | null,
  now: number,
): Partial<User> | null {
  if (decision.action === "dismiss") return null;
  if (decision.action === "remove" && report.targetType !== "user") return null;
  if (!user || user.status === "deleted") {
    throw new ApiError("accountMissing", `targetUserId ${report.targetUserId} is deleted`);
  }

  // The decision closes every report on the profile, and its owner can no longer edit it.
  const photoUrl = report.targetType === "user" ? null : user.photoUrl;
  switch (decision.action) {
    case "remove":
      return CLEARED_PROFILE;
    case "ban":
      return { status: "banned", statusReason: decision.reason, suspendedUntil: null, photoUrl };
    case "suspend": {
      if (user.status === "banned") {
        throw new ApiError("alreadyBanned", "action suspend would replace status banned");
      }
      const suspendedUntil = Math.max(now + decision.dayCount * DAY_MS, user.suspendedUntil ?? 0);
      return { status: "suspended", statusReason: decision.reason, suspendedUntil, photoUrl };
    }
  }
}

/** Applies `decision` to the target of an open report, and resolves every open report on it. */
export async function resolveReport(
  { reportId, decision }: { reportId: string; decision: Decision },
  { user: moderator, now }: UserContext,
): Promise<void> {
  const entry = await firestore.runTransaction(async (transaction) => {
    const report = await readOpenReport(transaction, reportId, moderator.id);
    const openReports = await transaction.get(queryOpenReports(report).select());
    const userReference = getUserReference(report.targetUserId);
    const user = parseUser(await transaction.get(userReference));

    const userUpdate = createUserUpdate(decision, report, user, now);
    if (userUpdate) transaction.update(userReference, userUpdate);

    const resolution: Partial<Report> = {
      state: decision.action === "dismiss" ? "dismissed" : "actioned",
      action: decision.action,
      moderatorId: moderator.id,
      resolvedAt: now,
      evidenceExpiresAt: now + EVIDENCE_RETENTION_MS,
    };
    for (const { ref } of openReports.docs) transaction.update(ref, resolution);

    return recordAction(transaction, {
      ...getTargetFields(report),
      action: decision.action,
      moderatorId: moderator.id,
      moderatorName: moderator.displayName,
      targetName: user?.displayName ?? null,
      reason: decision.reason,
      suspendedUntil: userUpdate?.suspendedUntil ?? null,
      createdAt: now,
    });
  });
  await enforceAction(entry);
}
