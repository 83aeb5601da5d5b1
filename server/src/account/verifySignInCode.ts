import { ApiError } from "@quadmate/common/api/ApiError";
import type { ParsedRequests } from "@quadmate/common/api/operations";
import type { RequestContext } from "../api/handlerTypes";
import { auth } from "../database/firebaseAdmin";
import { deleteUserPairings } from "../pairing/removePairings";
import { findUser } from "../users/userDocuments";
import { deleteAuthUser, findAuthUserByEmail } from "./authUsers";
import { startSignUp } from "./pendingSignUps";
import { consumeSignInCode } from "./signInCodes";

/** Auth ends the sessions of phones. Those of paired computers are ours to end. */
async function replacePassword(userId: string, password: string): Promise<void> {
  await auth.updateUser(userId, { password });
  await deleteUserPairings(userId);
}

/** Returns the id of the account that belongs to the proven `email`, creating it if necessary. */
async function claimAccount(email: string, password: string | null, now: number): Promise<string> {
  const authUser = await findAuthUserByEmail(email);
  if (!authUser) return startSignUp(email, password, now);

  const user = await findUser(authUser.uid);
  // Anyone could have registered an unverified address. A new user id voids their password and
  // also their ID tokens, which revocation would leave valid for an hour.
  if (!authUser.emailVerified || user?.status === "deleted") {
    await deleteAuthUser(authUser.uid);
    return startSignUp(email, password, now);
  }
  if (authUser.disabled || user?.status === "banned") {
    throw new ApiError("banned", "the account of email is banned");
  }
  if (password !== null) await replacePassword(authUser.uid, password);
  return authUser.uid;
}

export async function verifySignInCode(
  { email, code, newPassword }: ParsedRequests["verifySignInCode"],
  { now }: RequestContext,
): Promise<{ customToken: string }> {
  await consumeSignInCode(email, code, now);
  const userId = await claimAccount(email, newPassword, now);
  return { customToken: await auth.createCustomToken(userId) };
}
