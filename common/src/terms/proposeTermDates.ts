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
  const startDate = getWeekStartDate(today, MONDAY);
  return { startDate, endDate: proposeTermEndDate(startDate) };
}

export function proposeTermEndDate(startDate: LocalDate): LocalDate {
  return addDaysToDate(startDate, DEFAULT_TERM_WEEK_COUNT * 7 - 1);
}
