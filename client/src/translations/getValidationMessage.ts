import type { z } from "zod";
import { i18n } from "./i18n";

export function getValidationMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === "" || issue.input === null || issue.input === undefined) {
    return i18n.t("validation.required");
  }
  if (issue.code === "too_big") {
    const key = issue.origin === "string" ? "validation.tooLong" : "validation.tooLarge";
    return i18n.t(key, { limit: issue.maximum });
  }
  if (issue.code === "too_small") {
    const key = issue.origin === "string" ? "validation.tooShort" : "validation.tooSmall";
    return i18n.t(key, { limit: issue.minimum });
  }
  return i18n.t("validation.invalid");
}
