import { DAY_MS, HOUR_MS, MINUTE_MS } from "@quadmate/common/dates/durations";
import { i18n } from "./i18n";

/** Formats in the largest whole unit, rounded down and at least a minute: "12 min", "3 h", "2 d". */
export function formatDuration(durationMs: number): string {
  if (durationMs >= DAY_MS) {
    return i18n.t("duration.days", { count: Math.floor(durationMs / DAY_MS) });
  }
  if (durationMs >= HOUR_MS) {
    return i18n.t("duration.hours", { count: Math.floor(durationMs / HOUR_MS) });
  }
  return i18n.t("duration.minutes", { count: Math.max(1, Math.floor(durationMs / MINUTE_MS)) });
}
