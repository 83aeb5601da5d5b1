import { createHash } from "node:crypto";
import { ApiError } from "@quadmate/common/api/ApiError";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@quadmate/common/dates/durations";
import {
  SHARE_LIFETIME_DAYS,
  type SharedTimetable,
} from "@quadmate/common/sharing/sharedTimetable";
import { sharingOperations } from "@quadmate/common/sharing/sharingOperations";
import type { Query } from "firebase-admin/firestore";
import { z } from "zod";
import type { UserContext } from "../api/handlerTypes";
import { deleteQueryResults } from "../database/deleteQueryResults";
import { firestore } from "../database/firebaseAdmin";
import { generateShortCode } from "../security/generateShortCode";
import { enforceRateLimit, type RateLimit } from "../security/rateLimits";

const SHARE_LIMIT: RateLimit = { name: "shareTimetable", maxCount: 20, windowMs: HOUR_MS };
export const LOOKUP_LIMIT: RateLimit = {
  name: "getSharedTimetable",
  maxCount: 20,
  windowMs: 10 * MINUTE_MS,
};

const MAX_CONTENT_BYTES = 500_000;
/** An older code is not handed out again, so that classmates have time to use the one they get. */
const MIN_REMAINING_LIFETIME_MS = 2 * DAY_MS;

export const shareSchema = z.object({
  ownerId: z.string(),
  /** A `SharedTimetable` as JSON, because Firestore cannot store nested arrays. */
  content: z.string(),
  contentHash: z.string(),
  expiresAt: z.number(),
});

/** The id of each document is its code. */
const shares = firestore.collection("timetableShares");

export function queryUserShares(userId: string): Query {
  return shares.where("ownerId", "==", userId);
}

async function findReusableShare(ownerId: string, contentHash: string, now: number) {
  const { docs } = await queryUserShares(ownerId).where("contentHash", "==", contentHash).get();
  return docs
    .map((snapshot) => ({
      code: snapshot.id,
      expiresAt: shareSchema.parse(snapshot.data()).expiresAt,
    }))
    .find(({ expiresAt }) => expiresAt - now >= MIN_REMAINING_LIFETIME_MS);
}

/** Stores a copy of `timetable` under a new code, or returns the code of an identical copy. */
export async function shareTimetable(timetable: SharedTimetable, { user, now }: UserContext) {
  const content = JSON.stringify(timetable);
  if (Buffer.byteLength(content) > MAX_CONTENT_BYTES) {
    throw new ApiError("timetableTooLarge", `timetable exceeds ${MAX_CONTENT_BYTES} bytes`);
  }
  const contentHash = createHash("sha256").update(content).digest("hex");
  const reusableShare = await findReusableShare(user.id, contentHash, now);
  if (reusableShare) return reusableShare;

  await enforceRateLimit(SHARE_LIMIT, user.id, now);
  const code = generateShortCode();
  const expiresAt = now + SHARE_LIFETIME_DAYS * DAY_MS;
  await shares.doc(code).create({ ownerId: user.id, content, contentHash, expiresAt });
  return { code, expiresAt };
}

export async function getSharedTimetable({ code }: { code: string }, { user, now }: UserContext) {
  await enforceRateLimit(LOOKUP_LIMIT, user.id, now);
  const share = shareSchema.optional().parse((await shares.doc(code).get()).data());
  if (!share || share.expiresAt <= now) {
    throw new ApiError("timetableCodeNotFound", `code ${code} is unknown or has expired`, {
      dayCount: SHARE_LIFETIME_DAYS,
    });
  }
  return sharingOperations.getSharedTimetable.response.parse(JSON.parse(share.content));
}

export function purgeExpiredShares(now: number): Promise<void> {
  return deleteQueryResults(shares.where("expiresAt", "<=", now));
}

export function deleteUserShares(userId: string): Promise<void> {
  return deleteQueryResults(queryUserShares(userId));
}
