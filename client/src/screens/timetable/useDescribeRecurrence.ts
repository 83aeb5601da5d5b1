import type { DateRange } from "@quadmate/common/dates/localDate";
import { getWeekNumber } from "@quadmate/common/terms/termWeeks";
import { findNextDate, type Recurrence } from "@quadmate/common/timetable/recurrence";
import { useTranslation } from "react-i18next";
import { useLocale } from "../../providers/LocaleProvider";

/** Odd and even refer to the week numbers of `term` that the grid shows. */
export function useDescribeRecurrence(term: DateRange) {
  const { t } = useTranslation("timetable");
  const { firstWeekday } = useLocale();

  return function describeRecurrence(recurrence: Recurrence): string {
    if (recurrence.intervalWeeks === 1) return t("repeat.weekly");
    if (recurrence.intervalWeeks > 2)
      return t("repeat.interval", { count: recurrence.intervalWeeks });
    const weekNumber = getWeekNumber(term, findNextDate(recurrence, term.startDate), firstWeekday);
    return t(weekNumber % 2 === 1 ? "repeat.oddWeeks" : "repeat.evenWeeks");
  };
}
