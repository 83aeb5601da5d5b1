import { isAdult, MINIMUM_AGE, type AgeClaim } from "@quadmate/common/account/age";
import { ApiError } from "@quadmate/common/api/ApiError";
import type { AuthenticatedContext } from "../api/handlerTypes";
import { discardSignUp } from "./pendingSignUps";

/** Removes a minor's sign-up and throws `underage`. */
export async function enforceMinimumAge(
  claim: AgeClaim,
  { token, now }: AuthenticatedContext,
): Promise<void> {
  if (isAdult(claim, now)) return;
  await discardSignUp(token.uid);
  throw new ApiError("underage", `birthDate is less than ${MINIMUM_AGE} years ago`);
}
