import { randomInt } from "node:crypto";
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "@quadmate/common/account/credentials";
import { ApiError } from "@quadmate/common/api/ApiError";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { z } from "zod";
import { deleteQueryResults } from "../database/deleteQueryResults";
import { firestore } from "../database/firebaseAdmin";
import { areHashesEqual } from "../security/areHashesEqual";
import { createKeyedHash } from "../security/createKeyedHash";

const MAX_ATTEMPT_COUNT = 5;

export const storedCodeSchema = z.object({
  codeHash: z.string(),
  remainingAttemptCount: z.number(),
  expiresAt: z.number(),
});
const signInCodes = firestore.collection("signInCodes");

function getCodeReference(email: string) {
  return signInCodes.doc(createKeyedHash("signInEmail", email));
}

function hashCode(email: string, code: string): string {
  return createKeyedHash("signInCode", `${email}:${code}`);
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
}

/** Replaces any earlier code of `email`. */
export async function storeSignInCode(email: string, code: string, now: number): Promise<void> {
  await getCodeReference(email).set({
    codeHash: hashCode(email, code),
    remainingAttemptCount: MAX_ATTEMPT_COUNT,
    expiresAt: now + CODE_LIFETIME_MINUTES * MINUTE_MS,
  });
}

/** Uses up the code, or one attempt. Throws `codeExpired`, `codeLocked` or `codeIncorrect`. */
export async function consumeSignInCode(email: string, code: string, now: number): Promise<void> {
  const reference = getCodeReference(email);
  // The refusal is returned because throwing it would roll back the counted attempt.
  const refusal = await firestore.runTransaction(async (transaction) => {
    const stored = storedCodeSchema.optional().parse((await transaction.get(reference)).data());
    if (!stored || stored.expiresAt <= now) {
      return new ApiError("codeExpired", "email has no unexpired code");
    }
    const lockedError = new ApiError("codeLocked", `all ${MAX_ATTEMPT_COUNT} attempts are used`);
    if (stored.remainingAttemptCount === 0) return lockedError;

    if (areHashesEqual(hashCode(email, code), stored.codeHash)) {
      transaction.delete(reference);
      return null;
    }
    const count = stored.remainingAttemptCount - 1;
    transaction.update(reference, { remainingAttemptCount: count });
    if (count === 0) return lockedError;
    return new ApiError("codeIncorrect", "code does not match codeHash", { count });
  });
  if (refusal) throw refusal;
}

export function purgeExpiredSignInCodes(now: number): Promise<void> {
  return deleteQueryResults(signInCodes.where("expiresAt", "<=", now));
}
