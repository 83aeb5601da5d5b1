import { Timestamp, type Query } from "firebase-admin/firestore";
import { findUser, getUserReference } from "../users/userDocuments";
import type { RateLimit } from "./rateLimits";

/**
 * Limits documents that clients write directly; call it from their create trigger. Once
 * `userWrites` has `maxCount` documents whose `createdAt` Timestamp is in the window, it sets the
 * user's `throttledUntil`, which the rules check. Counting by query takes no write, and a repeated
 * trigger counts nothing twice.
 */
export async function throttleWrites(
  { maxCount, windowMs }: Omit<RateLimit, "name">,
  userId: string,
  userWrites: Query,
  now: number,
): Promise<void> {
  const recentWrites = userWrites.where("createdAt", ">", Timestamp.fromMillis(now - windowMs));
  const { count } = (await recentWrites.count().get()).data();
  if (count < maxCount) return;

  const user = await findUser(userId);
  if (!user || user.throttledUntil > now) return;
  await getUserReference(userId).update({ throttledUntil: now + windowMs });
}
