import { auditEntrySchema, type AuditEntry } from "@quadmate/common/moderation/auditEntry";
import { getMediaId } from "@quadmate/common/media/mediaUrl";
import type { Report } from "@quadmate/common/moderation/report";
import { findMediaFile, type MediaFile } from "../src/media/mediaFiles";
import {
  auditLogCollection,
  parseReport,
  reportsCollection,
} from "../src/moderation/moderationDocuments";

export async function readReport(reportId: string): Promise<Report> {
  return parseReport(await reportsCollection.doc(reportId).get());
}

export async function readAuditEntries(targetUserId: string): Promise<AuditEntry[]> {
  const { docs } = await auditLogCollection
    .where("targetUserId", "==", targetUserId)
    .orderBy("createdAt")
    .get();
  return docs.map((snapshot) => auditEntrySchema.parse(snapshot.data()));
}

export function findEvidenceFile({ id, evidence }: Report): Promise<MediaFile | null> {
  if (!evidence?.mediaUrl) throw new Error(`report ${id} has no evidence.mediaUrl`);
  return findMediaFile(getMediaId(evidence.mediaUrl));
}
