import { createHash } from "node:crypto";
import { ApiError } from "@quadmate/common/api/ApiError";
import { assertMediaSize } from "@quadmate/common/media/assertMediaSize";
import type { UploadAudience } from "@quadmate/common/media/mediaAudience";
import { UNATTACHED_LIFETIME_MS } from "@quadmate/common/media/mediaLimits";
import type { MediaType } from "@quadmate/common/media/mediaTypes";
import type { UserContext } from "../api/handlerTypes";
import { firestore } from "../database/firebaseAdmin";
import { detectMediaType } from "./detectMediaType";
import { assertCanUpload, listRecipientIds } from "./mediaAccess";
import { mediaCollection, parseMediaFile, storeMediaBytes, type MediaRecord } from "./mediaFiles";
import { chargeUploadQuota } from "./uploadQuotas";

export interface Upload {
  mediaId: string;
  audience: UploadAudience;
  bytes: Buffer;
}

function requireSupportedType({ bytes, audience }: Upload): MediaType {
  const mimeType = detectMediaType(bytes);
  if (!mimeType || (mimeType === "audio/mp4" && audience.kind !== "conversation")) {
    throw new ApiError(
      "mediaUnsupported",
      `audience ${audience.kind} does not accept content of type ${mimeType ?? "unknown"}`,
    );
  }
  return mimeType;
}

export async function buildMediaRecord(
  upload: Upload,
  { user, now }: UserContext,
): Promise<MediaRecord> {
  const { audience, bytes } = upload;
  return {
    ownerId: user.id,
    audience,
    mimeType: requireSupportedType(upload),
    byteCount: bytes.length,
    sha256: createHash("sha256").update(bytes).digest("hex"),
    isStored: false,
    recipientIds:
      audience.kind === "viewOnce" ? await listRecipientIds(user, audience.conversationId) : [],
    isAttached: false,
    createdAt: now,
    expiresAt: now + UNATTACHED_LIFETIME_MS,
  };
}

/** Idempotent by `mediaId`: a repeat changes no bytes, costs no quota and restores no file. */
export async function storeUpload(upload: Upload, context: UserContext): Promise<void> {
  const { mediaId, audience, bytes } = upload;
  assertMediaSize(bytes.length);
  await assertCanUpload(context.user, audience);
  const record = await buildMediaRecord(upload, context);

  const needsBytes = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(mediaCollection.doc(mediaId));
    if (!snapshot.exists) {
      await chargeUploadQuota(transaction, bytes.length, context);
      transaction.create(snapshot.ref, record);
      return true;
    }

    const file = parseMediaFile(snapshot);
    if (!file) return false;
    if (file.ownerId !== record.ownerId || file.sha256 !== record.sha256) {
      throw new ApiError("forbidden", `mediaId ${mediaId} has another owner or content`);
    }
    if (!file.isAttached) transaction.update(snapshot.ref, { expiresAt: record.expiresAt });
    return !file.isStored;
  });
  if (needsBytes) await storeMediaBytes(mediaId, bytes);
}
