import type { Report } from "@quadmate/common/moderation/report";
import { drainQuery } from "../database/drainQuery";
import { removeEvidenceMedia } from "../media/removeMedia";
import { parseReport, reportsCollection } from "./moderationDocuments";

/** The note goes with the evidence, because it can quote the content or name its author. */
export async function removeEvidence({ id, evidence, targetUserId }: Report): Promise<void> {
  if (evidence?.mediaUrl) {
    await removeEvidenceMedia({ mediaUrl: evidence.mediaUrl, ownerId: targetUserId });
  }
  await reportsCollection.doc(id).update({ evidence: null, evidenceExpiresAt: null, note: null });
}

export function purgeExpiredEvidence(now: number): Promise<void> {
  return drainQuery(reportsCollection.where("evidenceExpiresAt", "<=", now), (snapshot) =>
    removeEvidence(parseReport(snapshot)),
  );
}
