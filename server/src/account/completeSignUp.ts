import { ApiError } from "@quadmate/common/api/ApiError";
import type { ParsedRequests } from "@quadmate/common/api/operations";
import { createUser } from "@quadmate/common/users/user";
import type { AuthenticatedContext } from "../api/handlerTypes";
import { resolveCollege } from "../colleges/resolveCollege";
import { firestore } from "../database/firebaseAdmin";
import { enforceAddressSuspension } from "../dataRights/suspendedAddresses";
import { findUser, getUserReference } from "../users/userDocuments";
import { findAuthUser } from "./authUsers";
import { enforceMinimumAge } from "./enforceMinimumAge";
import { getPendingSignUpReference } from "./pendingSignUps";

/** Creates the caller's user document. A repeated call leaves the existing one unchanged. */
export async function completeSignUp(
  request: ParsedRequests["completeSignUp"],
  context: AuthenticatedContext,
): Promise<void> {
  const id = context.token.uid;
  if (await findUser(id)) return;

  // An ID token outlives its Auth record by up to an hour, so the record decides.
  const authUser = await findAuthUser(id);
  if (!authUser) throw new ApiError("accountMissing", "the caller has no Auth record");
  if (!authUser.email || !authUser.emailVerified) {
    throw new ApiError("emailUnverified", "the Auth record has no verified email");
  }
  // An Auth record that a client created directly has not passed the check in `startSignUp`.
  await enforceAddressSuspension(authUser.email, context.now);
  await enforceMinimumAge(request, context);

  const { displayName, course, birthDate } = request;
  const college = await resolveCollege(request.college);
  const user = createUser({ id, displayName, course, birthDate, ...college }, context.now);
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(getUserReference(id))).exists) return;
    transaction.create(getUserReference(id), user);
    transaction.delete(getPendingSignUpReference(id));
  });
}
