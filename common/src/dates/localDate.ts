import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { DAY_MS } from "./durations";

/** A calendar date with no time zone, as `YYYY-MM-DD`. Values compare as strings. */
export type LocalDate = string;
/** A wall-clock time with no time zone, as `HH:mm`. Values compare as strings. */
export type LocalTime = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date | number): LocalDate {
  return lightFormat(instant, "yyyy-MM-dd");
}

/** Returns the time of `instant` in the device's time zone. */
export function toLocalTime(instant: Date | number): LocalTime {
  return lightFormat(instant, "HH:mm");
}

/** Returns the instant at which the device's clock shows `date` and `time`. */
export function toInstant(date: LocalDate, time: LocalTime = "00:00"): Date {
  return parseISO(`${date}T${time}`);
}

// Date arithmetic runs in UTC, where every day has 24 hours.

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the first date on or after `date` that falls on `weekday`. */
export function getNextWeekdayDate(date: LocalDate, weekday: number): LocalDate {
  return addDaysToDate(date, (weekday - getWeekday(date) + 7) % 7);
}

export function getWeekStartDate(date: LocalDate, firstWeekday: number): LocalDate {
  return getNextWeekdayDate(addDaysToDate(date, -6), firstWeekday);
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
  const hours = String(Math.floor(minuteOfDay / 60)).padStart(2, "0");
  const minutes = String(minuteOfDay % 60).padStart(2, "0");
  return `${hours}:${minutes}`;
}
