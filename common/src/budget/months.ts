import { addMonths } from "date-fns/addMonths";
import {
  addDaysToDate,
  countDaysBetween,
  toInstant,
  toLocalDate,
  type LocalDate,
} from "../dates/localDate";

/** A calendar month, as `YYYY-MM`. Values compare as strings. */
export type Month = string;

export function toMonth(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function getMonthStartDate(month: Month): LocalDate {
  return `${month}-01`;
}

export function shiftMonth(month: Month, monthCount: number): Month {
  return toMonth(toLocalDate(addMonths(toInstant(getMonthStartDate(month), "12:00"), monthCount)));
}

export function getMonthEndDate(month: Month): LocalDate {
  return addDaysToDate(getMonthStartDate(shiftMonth(month, 1)), -1);
}

export function listMonthDates(month: Month): LocalDate[] {
  const startDate = getMonthStartDate(month);
  return Array.from({ length: countRemainingDays(startDate) }, (_, dayIndex) =>
    addDaysToDate(startDate, dayIndex),
  );
}

/** Counts the days left in the month of `date`. Includes `date` itself. */
export function countRemainingDays(date: LocalDate): number {
  return countDaysBetween(date, getMonthEndDate(toMonth(date))) + 1;
}
