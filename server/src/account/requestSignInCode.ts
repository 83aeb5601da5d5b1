import type { ParsedRequests } from "@quadmate/common/api/operations";
import { DAY_MS, MINUTE_MS } from "@quadmate/common/dates/durations";
import type { RequestContext } from "../api/handlerTypes";
import { sendMail } from "../mail/sendMail";
import { renderCodeMail } from "../mail/templates/renderCodeMail";
import { enforceRateLimit } from "../security/rateLimits";
import { generateSignInCode, storeSignInCode } from "./signInCodes";

/** A campus shares one IP address, and a full lecture hall may sign up at once. */
const IP_ADDRESS_LIMIT = { name: "codesByIpAddress", maxCount: 600, windowMs: 10 * MINUTE_MS };
const EMAIL_LIMIT = { name: "codesByEmail", maxCount: 5, windowMs: 10 * MINUTE_MS };
/** Bounds the guesses at one account to 100 a day. */
const DAILY_EMAIL_LIMIT = { name: "dailyCodesByEmail", maxCount: 20, windowMs: DAY_MS };

/** Never looks the address up, so neither the reply nor its timing shows whether it is registered. */
export async function requestSignInCode(
  { email, purpose }: ParsedRequests["requestSignInCode"],
  { now, ipAddress }: RequestContext,
): Promise<void> {
  await enforceRateLimit(IP_ADDRESS_LIMIT, ipAddress, now);
  await enforceRateLimit(EMAIL_LIMIT, email, now);
  await enforceRateLimit(DAILY_EMAIL_LIMIT, email, now);

  // Sent before it is stored, so that a failed delivery leaves the previous code valid.
  const code = generateSignInCode();
  await sendMail(email, renderCodeMail(code, purpose));
  await storeSignInCode(email, code, now);
}
