import { EVIDENCE_ID_PREFIX, toMediaUrl } from "@quadmate/common/media/mediaUrl";
import { deriveId } from "@quadmate/common/records/deriveId";
import { blobStore } from "./blobStore";
import {
  findMediaFile,
  findOwnedMedia,
  mediaCollection,
  storeMediaBytes,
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
  const copyId = EVIDENCE_ID_PREFIX + deriveId(request.evidenceId, request.mediaUrl);
  if ((await findMediaFile(copyId))?.isStored) return toMediaUrl(copyId);

  const file = await findOwnedMedia(request);
  if (!file?.isStored || file.audience.kind === "viewOnce") return null;

  const { id, blobId, ...original } = file;
  const bytes = await blobStore.read(blobId);
  await mediaCollection.doc(copyId).set({
    ...original,
    audience: { kind: "evidence" },
    isStored: false,
    isAttached: true,
    createdAt: request.now,
    expiresAt: null,
  } satisfies MediaRecord);
  await storeMediaBytes(copyId, bytes);
  return toMediaUrl(copyId);
}
