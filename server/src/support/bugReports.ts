import { HOUR_MS } from "@quadmate/common/dates/durations";
import {
  BUG_REPORT_RETENTION_MS,
  bugReportSchema,
  type BugReport,
  type BugReportRequest,
} from "@quadmate/common/support/bugReport";
import type { DocumentSnapshot, Query } from "firebase-admin/firestore";
import type { UserContext } from "../api/handlerTypes";
import { drainQuery } from "../database/drainQuery";
import { firestore } from "../database/firebaseAdmin";
import { attachMedia } from "../media/attachMedia";
import { removeMedia } from "../media/removeMedia";
import { enforceRateLimit } from "../security/rateLimits";

export const BUG_REPORT_RATE_LIMIT = { name: "submitBugReport", maxCount: 5, windowMs: HOUR_MS };

const bugReportsCollection = firestore.collection("bugReports");

export function queryUserBugReports(userId: string): Query {
  return bugReportsCollection.where("userId", "==", userId);
}

/** Idempotent by `id`. A `screenshotUrl` that is not the caller's bug report upload is dropped. */
export async function submitBugReport(
  request: BugReportRequest,
  { user, now }: UserContext,
): Promise<void> {
  const reference = bugReportsCollection.doc(request.id);
  if ((await reference.get()).exists) return;
  await enforceRateLimit(BUG_REPORT_RATE_LIMIT, user.id, now);

  const mediaUrl = request.screenshotUrl;
  const isAttached =
    mediaUrl !== null &&
    (await attachMedia({ mediaUrl, ownerId: user.id, audience: { kind: "bugReport" } }));

  const bugReport: BugReport = {
    ...request,
    screenshotUrl: isAttached ? mediaUrl : null,
    userId: user.id,
    createdAt: now,
  };
  await reference.create(bugReport);
}

async function removeBugReport(snapshot: DocumentSnapshot): Promise<void> {
  const { screenshotUrl, userId } = bugReportSchema.parse(snapshot.data());
  if (screenshotUrl !== null) await removeMedia({ mediaUrl: screenshotUrl, ownerId: userId });
  await snapshot.ref.delete();
}

export async function deleteBugReport({ bugReportId }: { bugReportId: string }): Promise<void> {
  const snapshot = await bugReportsCollection.doc(bugReportId).get();
  if (snapshot.exists) await removeBugReport(snapshot);
}

export function removeUserBugReports(userId: string): Promise<void> {
  return drainQuery(queryUserBugReports(userId), removeBugReport);
}

export function purgeExpiredBugReports(now: number): Promise<void> {
  const cutoff = now - BUG_REPORT_RETENTION_MS;
  return drainQuery(bugReportsCollection.where("createdAt", "<=", cutoff), removeBugReport);
}
