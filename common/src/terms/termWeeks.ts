import {
  countDaysBetween,
  getWeekStartDate,
  type DateRange,
  type LocalDate,
} from "../dates/localDate";

/** Week 1 contains the term's first day. Dates before that week give 0 or less. */
export function getWeekNumber(term: DateRange, date: LocalDate, firstWeekday: number): number {
  return Math.floor(countDaysBetween(getWeekStartDate(term.startDate, firstWeekday), date) / 7) + 1;
}

export function countTermWeeks(term: DateRange, firstWeekday: number): number {
  return getWeekNumber(term, term.endDate, firstWeekday);
}
