import { getLaterDate } from "../dates/dateRanges";
import {
  addDaysToDate,
  countDaysBetween,
  getNextWeekdayDate,
  getWeekStartDate,
  type DateRange,
  type LocalDate,
} from "../dates/localDate";
import { listSlotDates } from "./expandClassSlots";
import type { ClassSlot, SlotPattern } from "./timetableRecords";

/** An unbounded pattern of dates that includes the first `weekday` on or after `anchorDate`. */
export interface Recurrence {
  weekday: number;
  intervalWeeks: number;
  anchorDate: LocalDate;
}

export function getRecurrence({ weekday, intervalWeeks, termStart }: ClassSlot): Recurrence {
  return { weekday, intervalWeeks, anchorDate: termStart };
}

/** Returns the first date of `recurrence` on or after `date`. */
export function findNextDate(recurrence: Recurrence, date: LocalDate): LocalDate {
  const intervalDays = recurrence.intervalWeeks * 7;
  const knownDate = getNextWeekdayDate(recurrence.anchorDate, recurrence.weekday);
  const intervalCount = Math.ceil(countDaysBetween(knownDate, date) / intervalDays);
  return addDaysToDate(knownDate, intervalCount * intervalDays);
}

export function isSameRecurrence(left: Recurrence, right: Recurrence): boolean {
  return (
    left.intervalWeeks === right.intervalWeeks &&
    findNextDate(left, left.anchorDate) === findNextDate(right, left.anchorDate)
  );
}

/** Returns the earliest `termStart` on or after `date` that keeps the phase of `recurrence`. */
export function alignStartDate(recurrence: Recurrence, date: LocalDate): LocalDate {
  return getLaterDate(date, addDaysToDate(findNextDate(recurrence, date), -6));
}

/** Returns the `weekday` of the week that contains `date` and begins on `firstWeekday`. */
export function getDateInSameWeek(
  date: LocalDate,
  weekday: number,
  firstWeekday: number,
): LocalDate {
  return getNextWeekdayDate(getWeekStartDate(date, firstWeekday), weekday);
}

export function isOneOff(slot: ClassSlot): boolean {
  return slot.termStart === slot.termEnd;
}

export function listAllSlotDates(slot: SlotPattern): LocalDate[] {
  return listSlotDates(slot, { startDate: slot.termStart, endDate: slot.termEnd });
}

export function hasMeetings(slot: ClassSlot): boolean {
  return listAllSlotDates(slot).length > 0;
}

/** True when `term` has no room for a meeting before the slot's first. */
export function reachesTermStart(slot: ClassSlot, term: DateRange): boolean {
  return findNextDate(getRecurrence(slot), term.startDate) >= slot.termStart;
}

/** True when `term` has no room for a meeting after the slot's last. */
export function reachesTermEnd(slot: ClassSlot, term: DateRange): boolean {
  return findNextDate(getRecurrence(slot), addDaysToDate(slot.termEnd, 1)) > term.endDate;
}

/** Lists the recurring slots of a series in chronological order. */
export function listRecurringSlots(slots: readonly ClassSlot[], seriesId: string): ClassSlot[] {
  return slots
    .filter((slot) => slot.seriesId === seriesId && !isOneOff(slot))
    .sort((left, right) => countDaysBetween(right.termStart, left.termStart));
}
