import { auditEntrySchema, type AuditEntry } from "@quadmate/common/moderation/auditEntry";
import { getMediaId } from "@quadmate/common/media/mediaUrl";
import type { Report } from "@quadmate/common/moderation/report";
import { queryAuthorPosts } from "../src/campus/postDocuments";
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

/** The ids of the posts by `authorId` that a campus feed's filter on `scope` selects. */
export async function listFeedPostIds(authorId: string): Promise<string[]> {
  const { docs } = await queryAuthorPosts(authorId).where("scope", "==", "campus").get();
  return docs.map(({ id }) => id);
}
