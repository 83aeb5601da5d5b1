import { ApiError } from "@quadmate/common/api/ApiError";
import { HOUR_MS } from "@quadmate/common/dates/durations";
import type { Evidence, Report, ReportDraft } from "@quadmate/common/moderation/report";
import type { UserContext } from "../api/handlerTypes";
import { copyMediaAsEvidence } from "../media/copyMediaAsEvidence";
import { enforceRateLimit } from "../security/rateLimits";
import { findReportedContent, type ReportedContent } from "./findReportedContent";
import { getTargetFields, queryOpenReports, reportsCollection } from "./moderationDocuments";

export const REPORT_RATE_LIMIT = { name: "submitReport", maxCount: 20, windowMs: HOUR_MS };

/** The open reports on one target share one copy of its file, named after the oldest of them. */
async function copyEvidence(
  content: ReportedContent,
  reportId: string,
  now: number,
): Promise<Evidence> {
  const { evidence, targetUserId } = content;
  if (evidence.mediaUrl === null) return evidence;

  const oldestReports = await queryOpenReports(content).orderBy("createdAt").limit(1).get();
  const mediaUrl = await copyMediaAsEvidence({
    mediaUrl: evidence.mediaUrl,
    ownerId: targetUserId,
    evidenceId: oldestReports.docs[0]?.id ?? reportId,
    now,
  });
  return { ...evidence, mediaUrl };
}

/** Idempotent by `id`. */
export async function submitReport(
  { id, target, reason, note }: ReportDraft & { id: string },
  { user: reporter, now }: UserContext,
): Promise<void> {
  const reference = reportsCollection.doc(id);
  if ((await reference.get()).exists) return;
  await enforceRateLimit(REPORT_RATE_LIMIT, reporter.id, now);

  const content = await findReportedContent(target, reporter, now);
  if (!content) {
    throw new ApiError("reportTargetMissing", `the caller cannot read the ${target.type} target`);
  }
  if (content.targetUserId === reporter.id) {
    throw new ApiError("invalidRequest", "target belongs to the caller");
  }

  const report: Report = {
    id,
    reporterId: reporter.id,
    ...getTargetFields(content),
    reason,
    note,
    evidence: await copyEvidence(content, id, now),
    evidenceExpiresAt: null,
    state: "open",
    moderatorId: null,
    action: null,
    createdAt: now,
    resolvedAt: null,
  };
  await reference.create(report);
}
