import { DAY_MS } from "../dates/durations";
import type { User } from "../users/user";

const CHANGE_INTERVAL_MS = 30 * DAY_MS;

type ChangeHistory = Pick<User, "createdAt" | "collegeChangedAt">;

/** A change in the first 24 hours corrects a mistake, and does not start the 30 days. */
export function isWithinFirstDay({ createdAt }: ChangeHistory, instant: number): boolean {
  return instant < createdAt + DAY_MS;
}

/** Returns the instant from which the college can change again, or null if it can change now. */
export function getNextCollegeChangeAt(user: ChangeHistory, now: number): number | null {
  if (user.collegeChangedAt === null || isWithinFirstDay(user, user.collegeChangedAt)) return null;
  const nextChangeAt = user.collegeChangedAt + CHANGE_INTERVAL_MS;
  return nextChangeAt > now ? nextChangeAt : null;
}
