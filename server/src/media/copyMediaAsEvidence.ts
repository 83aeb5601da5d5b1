import { toMediaUrl } from "@quadmate/common/media/mediaUrl";
import { deriveId } from "@quadmate/common/records/deriveId";
import { firestore } from "../database/firebaseAdmin";
import { blobStore } from "./blobStore";
import {
  createMediaFile,
  findOwnedMedia,
  mediaCollection,
  type MediaRecord,
  type MediaReference,
} from "./mediaFiles";

interface EvidenceRequest extends MediaReference {
  /** Calls with the same `evidenceId` and `mediaUrl` share one copy. */
  evidenceId: string;
  now: number;
}

/**
 * Copies a reported file for moderators, and resolves to the URL of the copy. Resolves to null for
 * a view-once photo and for a file that is missing or has another owner.
 */
export async function copyMediaAsEvidence(request: EvidenceRequest): Promise<string | null> {
  // An upload's id must be a plain UUID, so no client can take this one first.
  const copyId = `evidence-${deriveId(request.evidenceId, request.mediaUrl)}`;
  const copyUrl = toMediaUrl(copyId);
  if (await findOwnedMedia({ mediaUrl: copyUrl, ownerId: request.ownerId })) return copyUrl;

  const file = await findOwnedMedia(request);
  if (!file || file.audience.kind === "viewOnce") return null;

  const bytes = await blobStore.read(file.blobId);
  const record: MediaRecord = {
    ownerId: file.ownerId,
    audience: { kind: "evidence" },
    mimeType: file.mimeType,
    byteCount: file.byteCount,
    recipientIds: [],
    isAttached: true,
    createdAt: request.now,
    expiresAt: null,
  };
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(mediaCollection.doc(copyId));
    if (!snapshot.exists) createMediaFile(transaction, copyId, record, bytes);
  });
  return copyUrl;
}
