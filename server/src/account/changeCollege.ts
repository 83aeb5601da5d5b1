import { getNextCollegeChangeAt } from "@quadmate/common/account/collegeChange";
import { ApiError } from "@quadmate/common/api/ApiError";
import type { ParsedRequests } from "@quadmate/common/api/operations";
import { HOUR_MS } from "@quadmate/common/dates/durations";
import { userSchema, type User } from "@quadmate/common/users/user";
import type { UserContext } from "../api/handlerTypes";
import { freeStatuses } from "../campus/freeStatusDocuments";
import { resolveCollege } from "../colleges/resolveCollege";
import { firestore } from "../database/firebaseAdmin";
import { enforceRateLimit } from "../security/rateLimits";
import { getUserReference } from "../users/userDocuments";

/** Bounds the colleges that one account can add on its first day. */
const CHANGE_LIMIT = { name: "collegeChanges", maxCount: 10, windowMs: HOUR_MS };

function assertChangeAllowed(user: User, now: number): void {
  const nextChangeAt = getNextCollegeChangeAt(user, now);
  if (nextChangeAt !== null) {
    throw new ApiError("collegeChangeTooSoon", `now ${now} precedes nextChangeAt ${nextChangeAt}`);
  }
}

export async function changeCollege(
  request: ParsedRequests["changeCollege"],
  { user, now }: UserContext,
): Promise<void> {
  if ("id" in request.college && request.college.id === user.collegeId) return;
  assertChangeAllowed(user, now);
  await enforceRateLimit(CHANGE_LIMIT, user.id, now);
  const college = await resolveCollege(request.college);

  const userReference = getUserReference(user.id);
  await firestore.runTransaction(async (transaction) => {
    // A concurrent call may have changed the college since `user` was read.
    const currentUser = userSchema.parse((await transaction.get(userReference)).data());
    if (currentUser.collegeId === college.collegeId) return;
    assertChangeAllowed(currentUser, now);
    transaction.update(userReference, { ...college, collegeChangedAt: now });
    transaction.delete(freeStatuses.doc(user.id));
  });
}
