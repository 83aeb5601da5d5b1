import {
  addDaysToDate,
  getWeekStartDate,
  type DateRange,
  type LocalDate,
} from "../dates/localDate";
import { MONDAY } from "../dates/weekdays";

const DEFAULT_TERM_WEEK_COUNT = 16;

/** Returns a term of typical length that starts on the Monday on or before `today`. */
export function proposeTermDates(today: LocalDate): DateRange {
  return createDefaultTermRange(getWeekStartDate(today, MONDAY));
}

export function createDefaultTermRange(startDate: LocalDate): DateRange {
  return { startDate, endDate: addDaysToDate(startDate, DEFAULT_TERM_WEEK_COUNT * 7 - 1) };
}
