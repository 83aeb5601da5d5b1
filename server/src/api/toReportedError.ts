import { ApiError } from "@quadmate/common/api/ApiError";
import { error as logError } from "firebase-functions/logger";

/**
 * Returns what the app is told about `error`. An unexpected one is logged and gets a reason of its
 * own, because without one the app cannot tell it from a failed connection.
 */
export function toReportedError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  logError("Unhandled error", error);
  return new ApiError("serverError", "the server failed to handle the request");
}
