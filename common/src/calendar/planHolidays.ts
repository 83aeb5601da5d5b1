import { getEarlierDate, listRangeDates } from "../dates/dateRanges";
import { addDaysToDate, type LocalDate } from "../dates/localDate";
import type { Holiday } from "../timetable/timetableRecords";
import type { CalendarTarget } from "./calendarSelection";
import type { CalendarEntry } from "./groupOccurrences";

const MAX_ENTRY_DAY_COUNT = 366;

export function listEntryDates({ startDate, endDate }: CalendarEntry): LocalDate[] {
  const maxEndDate = addDaysToDate(startDate, MAX_ENTRY_DAY_COUNT - 1);
  return listRangeDates({ startDate, endDate: getEarlierDate(endDate, maxEndDate) });
}

/** Skips dates that are already holidays, and dates with marks, which an import never clears. */
export function planHolidays(entries: readonly CalendarEntry[], target: CalendarTarget): Holiday[] {
  const excludedDates = new Set([...target.holidays, ...target.marks].map(({ date }) => date));
  const namesByDate = new Map(
    entries.flatMap((entry) => listEntryDates(entry).map((date) => [date, entry.title] as const)),
  );
  return [...namesByDate]
    .filter(([date]) => !excludedDates.has(date))
    .map(([date, name]) => ({ id: date, date, name }));
}
