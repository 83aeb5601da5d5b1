import { isDeepStrictEqual } from "node:util";
import type { UploadAudience } from "@quadmate/common/media/mediaAudience";
import { VIEW_ONCE_LIFETIME_MS } from "@quadmate/common/media/mediaLimits";
import { getMediaId } from "@quadmate/common/media/mediaUrl";
import { firestore } from "../database/firebaseAdmin";
import { mediaCollection, parseMediaFile, type MediaReference } from "./mediaFiles";

interface AttachRequest extends MediaReference {
  audience: UploadAudience;
  /** From this instant on the file is not found. */
  expiresAt?: number | null;
}

/**
 * Keeps an upload that a document now refers to. Resolves to false if the file is missing or has
 * another owner or audience. Only the first call sets the expiry.
 */
export function attachMedia(request: AttachRequest): Promise<boolean> {
  const { mediaUrl, ownerId, audience, expiresAt = null } = request;
  const reference = mediaCollection.doc(getMediaId(mediaUrl));

  return firestore.runTransaction(async (transaction) => {
    const file = parseMediaFile(await transaction.get(reference));
    if (file?.ownerId !== ownerId || !isDeepStrictEqual(file.audience, audience)) return false;
    if (file.isAttached) return true;

    transaction.update(reference, {
      isAttached: true,
      expiresAt: audience.kind === "viewOnce" ? file.createdAt + VIEW_ONCE_LIFETIME_MS : expiresAt,
    });
    return true;
  });
}
