import { ApiError } from "@quadmate/common/api/ApiError";
import { DAY_MS } from "@quadmate/common/dates/durations";
import { MAX_DAILY_UPLOAD_BYTES, MAX_DAILY_UPLOAD_COUNT } from "@quadmate/common/media/mediaLimits";
import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { z } from "zod";
import type { UserContext } from "../api/handlerTypes";
import { deleteQueryResults } from "../database/deleteQueryResults";
import { firestore } from "../database/firebaseAdmin";
import { createKeyedHash } from "../security/createKeyedHash";

export const usageSchema = z.object({
  fileCount: z.int(),
  byteCount: z.int(),
  expiresAt: z.number(),
});
const quotas = firestore.collection("uploadQuotas");

export function getQuotaReference(userId: string): DocumentReference {
  return quotas.doc(createKeyedHash("uploadQuota", userId));
}

/** Unlike `rateLimited`, this refusal is not transient: the outbox must not wait a day in silence. */
export async function chargeUploadQuota(
  transaction: Transaction,
  uploadByteCount: number,
  { user, now }: UserContext,
): Promise<void> {
  const reference = getQuotaReference(user.id);
  const storedUsage = usageSchema.optional().parse((await transaction.get(reference)).data());
  const usage =
    storedUsage && storedUsage.expiresAt > now
      ? storedUsage
      : { fileCount: 0, byteCount: 0, expiresAt: now + DAY_MS };

  const fileCount = usage.fileCount + 1;
  const byteCount = usage.byteCount + uploadByteCount;
  if (fileCount > MAX_DAILY_UPLOAD_COUNT || byteCount > MAX_DAILY_UPLOAD_BYTES) {
    throw new ApiError(
      "uploadQuotaExceeded",
      `fileCount ${fileCount} or byteCount ${byteCount} exceeds the daily quota`,
      { retryAt: usage.expiresAt },
    );
  }
  transaction.set(reference, { ...usage, fileCount, byteCount });
}

export function purgeExpiredUploadQuotas(now: number): Promise<void> {
  return deleteQueryResults(quotas.where("expiresAt", "<=", now));
}
