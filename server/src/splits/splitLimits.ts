import { ApiError } from "@quadmate/common/api/ApiError";
import { HOUR_MS } from "@quadmate/common/dates/durations";
import { MAX_GROUP_COUNT } from "@quadmate/common/splits/splitGroup";
import type { RateLimit } from "../security/rateLimits";
import { splitGroups } from "./splitDocuments";

export const ENTRY_CHANGE_LIMIT: RateLimit = {
  name: "splitEntryChanges",
  maxCount: 300,
  windowMs: HOUR_MS,
};

export const GROUP_CHANGE_LIMIT: RateLimit = {
  name: "splitGroupChanges",
  maxCount: 100,
  windowMs: HOUR_MS,
};

export const INVITE_LOOKUP_LIMIT: RateLimit = {
  name: "splitInviteLookups",
  maxCount: 30,
  windowMs: HOUR_MS,
};

/** Refuses if any of `userIds` is already in as many groups as the app lists. */
export async function enforceGroupCountLimit(userIds: readonly string[]): Promise<void> {
  const counts = await Promise.all(
    userIds.map((userId) => splitGroups.where("memberIds", "array-contains", userId).count().get()),
  );
  if (counts.some((snapshot) => snapshot.data().count >= MAX_GROUP_COUNT)) {
    throw new ApiError("tooManySplitGroups", `a user is in ${MAX_GROUP_COUNT} groups`, {
      limit: MAX_GROUP_COUNT,
    });
  }
}
