import { getMarkId } from "../attendance/attendanceMark";
import {
  addDaysToDate,
  countDaysBetween,
  getNextWeekdayDate,
  type DateRange,
  type LocalDate,
} from "../dates/localDate";
import type { ClassSlot, Holiday, SlotPattern } from "./timetableRecords";

/** One dated meeting of a slot. */
export interface ClassOccurrence {
  /** Also the id of this occurrence's attendance mark. */
  id: string;
  date: LocalDate;
  slot: ClassSlot;
}

export function createOccurrence(slot: ClassSlot, date: LocalDate): ClassOccurrence {
  return { id: getMarkId(slot.seriesId, date), date, slot };
}

/** Lists the dates within `range` on which `slot` meets, ignoring holidays. */
export function listSlotDates(slot: SlotPattern, range: DateRange): LocalDate[] {
  if (slot.termEnd < range.startDate || slot.termStart > range.endDate) return [];

  const intervalDays = slot.intervalWeeks * 7;
  const firstDate = getNextWeekdayDate(slot.termStart, slot.weekday);
  const lastDate = slot.termEnd < range.endDate ? slot.termEnd : range.endDate;
  const firstIndex = Math.ceil(countDaysBetween(firstDate, range.startDate) / intervalDays);
  const lastIndex = Math.floor(countDaysBetween(firstDate, lastDate) / intervalDays);

  const dates: LocalDate[] = [];
  for (let index = Math.max(0, firstIndex); index <= lastIndex; index++) {
    const date = addDaysToDate(firstDate, index * intervalDays);
    if (!slot.excludedDates.includes(date)) dates.push(date);
  }
  return dates;
}

/** Expands `slots` into the classes held within `range`, in chronological order. */
export function expandClassSlots(
  slots: readonly ClassSlot[],
  holidays: readonly Holiday[],
  range: DateRange,
): ClassOccurrence[] {
  const holidayDates = new Set(holidays.map((holiday) => holiday.date));
  const occurrencesById = new Map<string, ClassOccurrence>();
  for (const slot of slots) {
    for (const date of listSlotDates(slot, range)) {
      const occurrence = createOccurrence(slot, date);
      // Edits from two devices can leave a series with two slots on a date. The later one applies.
      const otherSlot = occurrencesById.get(occurrence.id)?.slot;
      const isSuperseded = otherSlot !== undefined && otherSlot.termStart > slot.termStart;
      if (!isSuperseded && !holidayDates.has(date)) occurrencesById.set(occurrence.id, occurrence);
    }
  }
  return [...occurrencesById.values()].sort(compareOccurrences);
}

export function compareOccurrences(left: ClassOccurrence, right: ClassOccurrence): number {
  if (left.date !== right.date) return left.date < right.date ? -1 : 1;
  if (left.slot.start !== right.slot.start) return left.slot.start < right.slot.start ? -1 : 1;
  return left.id < right.id ? -1 : 1;
}
