import type { ErrorParams } from "@quadmate/common/api/ApiError";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { toApiError } from "../services/backend/apiErrors";
import { formatDuration } from "./formatDuration";
import { i18n } from "./i18n";

/** The longest wait that `errors.rateLimited` can call "a few minutes". */
const MAX_SHORT_WAIT_MS = 10 * MINUTE_MS;

/** Looks up `errors.<reason>` in every namespace, so that each feature words its own failures. */
export function getFailureMessage(failure: { reason: string; params: ErrorParams }): string {
  return i18n.t(`errors.${failure.reason}`, {
    ...failure.params,
    defaultValue: i18n.t("errors.unexpected"),
  });
}

export function getErrorMessage(error: unknown): string {
  const failure = toApiError(error);
  const waitMs = Number(failure.params.retryAt ?? 0) - Date.now();
  if (failure.reason === "rateLimited" && waitMs > MAX_SHORT_WAIT_MS) {
    return i18n.t("errors.rateLimitedLong", { duration: formatDuration(waitMs) });
  }
  return getFailureMessage(failure);
}
