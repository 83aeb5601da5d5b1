import type { ErrorParams } from "@quadmate/common/api/ApiError";
import { toApiError } from "../services/backend/apiErrors";
import { i18n } from "./i18n";

/** Looks up `errors.<reason>` in every namespace, so that each feature words its own failures. */
export function getFailureMessage(failure: { reason: string; params: ErrorParams }): string {
  return i18n.t(`errors.${failure.reason}`, {
    ...failure.params,
    defaultValue: i18n.t("errors.unexpected"),
  });
}

export function getErrorMessage(error: unknown): string {
  return getFailureMessage(toApiError(error));
}
