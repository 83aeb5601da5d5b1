import { addDaysToDate, countDaysBetween, type DateRange, type LocalDate } from "./localDate";

export function getEarlierDate(left: LocalDate, right: LocalDate): LocalDate {
  return left < right ? left : right;
}

export function getLaterDate(left: LocalDate, right: LocalDate): LocalDate {
  return left > right ? left : right;
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function clampDate(date: LocalDate, range: DateRange): LocalDate {
  return getEarlierDate(getLaterDate(date, range.startDate), range.endDate);
}

export function countRangeDays(range: DateRange): number {
  return countDaysBetween(range.startDate, range.endDate) + 1;
}

export function listRangeDates(range: DateRange): LocalDate[] {
  return Array.from({ length: countRangeDays(range) }, (_, index) =>
    addDaysToDate(range.startDate, index),
  );
}
