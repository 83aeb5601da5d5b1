import { ApiError } from "@quadmate/common/api/ApiError";
import { z } from "zod";

const firebaseErrorSchema = z.object({ code: z.string(), message: z.string() });

const serverRefusalSchema = z.object({
  message: z.string(),
  details: z.object({
    reason: z.string(),
    params: z.record(z.string(), z.union([z.string(), z.number()])),
  }),
});

const REASONS_BY_FIREBASE_CODE: Record<string, string> = {
  "auth/network-request-failed": "unreachable",
  "auth/user-disabled": "banned",
  "auth/user-token-expired": "unauthenticated",
  // The Functions SDK reports a failed connection as `internal`. Our own errors carry a reason.
  "functions/internal": "unreachable",
  "functions/not-found": "unreachable",
  "functions/unavailable": "unreachable",
  "functions/unknown": "unreachable",
  "functions/resource-exhausted": "unreachable",
  "functions/deadline-exceeded": "timeout",
  "functions/unauthenticated": "unauthenticated",
  aborted: "unreachable",
  cancelled: "unreachable",
  internal: "unreachable",
  unknown: "unreachable",
  unavailable: "unreachable",
  "resource-exhausted": "unreachable",
  "deadline-exceeded": "timeout",
  unauthenticated: "unauthenticated",
  "permission-denied": "forbidden",
  "not-found": "notFound",
};

const TRANSIENT_REASONS = ["unreachable", "timeout", "unauthenticated", "rateLimited"];

/** A Firebase code with no general meaning, such as `auth/wrong-password`, becomes the reason. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const refusal = serverRefusalSchema.safeParse(error).data;
  if (refusal) return new ApiError(refusal.details.reason, refusal.message, refusal.details.params);

  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  if (!firebaseError) return new ApiError("unexpected", String(error));
  const { code, message } = firebaseError;
  return new ApiError(REASONS_BY_FIREBASE_CODE[code] ?? code, message);
}

/** Whether the same request can succeed later without the user changing it. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_REASONS.includes(toApiError(error).reason);
}
