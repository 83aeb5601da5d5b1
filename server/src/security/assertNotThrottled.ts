import { ApiError } from "@quadmate/common/api/ApiError";
import { SECOND_MS } from "@quadmate/common/dates/durations";
import type { UserContext } from "../api/handlerTypes";

/** A throttle can end between the denied write and this request, two client timeouts later. */
const GRACE_PERIOD_MS = 30 * SECOND_MS;

/** Explains a write that the rules denied, by the server's clock, since a phone's can be wrong. */
export function assertNotThrottled(_request: unknown, { user, now }: UserContext): Promise<void> {
  const retryAt = user.throttledUntil;
  if (retryAt + GRACE_PERIOD_MS <= now) return Promise.resolve();
  return Promise.reject(new ApiError("rateLimited", `throttledUntil is ${retryAt}`, { retryAt }));
}
