import { ApiError } from "@quadmate/common/api/ApiError";
import { z } from "zod";
import { deleteQueryResults } from "../database/deleteQueryResults";
import { firestore } from "../database/firebaseAdmin";
import { createKeyedHash } from "./createKeyedHash";

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

export const counterSchema = z.object({ count: z.number(), expiresAt: z.number() });
const counters = firestore.collection("rateLimits");

/**
 * Counts one request for `key` (a user id, e-mail address or IP address) in a fixed window.
 * Throws `rateLimited`, with `retryAt`, once the window is full. The key is stored only as a hash.
 */
export async function enforceRateLimit(limit: RateLimit, key: string, now: number): Promise<void> {
  const reference = counters.doc(createKeyedHash(limit.name, key));
  await firestore.runTransaction(async (transaction) => {
    const stored = counterSchema.optional().parse((await transaction.get(reference)).data());
    const counter =
      stored && stored.expiresAt > now ? stored : { count: 0, expiresAt: now + limit.windowMs };
    if (counter.count >= limit.maxCount) {
      throw new ApiError("rateLimited", `${limit.name} exceeds maxCount ${limit.maxCount}`, {
        retryAt: counter.expiresAt,
      });
    }
    transaction.set(reference, { ...counter, count: counter.count + 1 });
  });
}

export function purgeExpiredRateLimits(now: number): Promise<void> {
  return deleteQueryResults(counters.where("expiresAt", "<=", now));
}
