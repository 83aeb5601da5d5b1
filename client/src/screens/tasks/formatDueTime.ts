import type { DateFormatter } from "@quadmate/common/dates/createDateFormatter";
import { countDaysBetween, toLocalDate } from "@quadmate/common/dates/localDate";
import { isSameYear } from "date-fns/isSameYear";
import { i18n } from "../../translations/i18n";

/** The nearer the deadline, the more exact: "Tomorrow 9:00", "Fri 17:00", "22 Feb". */
export function formatDueTime(dueAt: number, now: number, formatter: DateFormatter): string {
  const dayCount = countDaysBetween(toLocalDate(now), toLocalDate(dueAt));
  const time = formatter.formatTime(dueAt);

  if (dayCount === -1) return `${i18n.t("tasks:row.yesterday")} ${time}`;
  if (dayCount === 0) return time;
  if (dayCount === 1) return `${i18n.t("tasks:row.tomorrow")} ${time}`;
  if (dayCount > 1 && dayCount < 7) return `${formatter.formatDate(dueAt, "shortWeekday")} ${time}`;
  return formatter.formatDate(dueAt, isSameYear(dueAt, now) ? "short" : "shortWithYear");
}
