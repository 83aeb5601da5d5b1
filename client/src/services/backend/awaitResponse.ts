import { ApiError } from "@quadmate/common/api/ApiError";
import { toApiError } from "./apiErrors";

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Bounds a Firebase call, which may never settle offline, and converts its failure to an
 * `ApiError`. A call that timed out may still take effect later.
 */
export function awaitResponse<Response>(
  request: Promise<Response>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ApiError("timeout", `no response within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    request
      .then(resolve, (error: unknown) => reject(toApiError(error)))
      .finally(() => clearTimeout(timer));
  });
}
