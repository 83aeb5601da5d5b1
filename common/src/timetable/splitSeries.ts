import { addDaysToDate, type LocalDate } from "../dates/localDate";
import { alignStartDate, getRecurrence, hasMeetings } from "./recurrence";
import type { Schedule } from "./schedule";
import type { ClassSlot } from "./timetableRecords";

/** Removes the classes and marks of a series on or after `fromDate`, or all if it is null. */
export function removeSeries(
  { slots, marks }: Schedule,
  seriesId: string,
  fromDate: LocalDate | null,
): Schedule {
  return {
    slots: slots.flatMap((slot) =>
      slot.seriesId === seriesId ? sliceSlotBefore(slot, fromDate) : [slot],
    ),
    marks: marks.filter((mark) => mark.seriesId !== seriesId || !isInScope(mark.date, fromDate)),
  };
}

/** Returns what `removeSeries` removes. The later part of a split slot gets a new id. */
export function selectSeries(
  { slots, marks }: Schedule,
  seriesId: string,
  fromDate: LocalDate | null,
  generateId: () => string,
): Schedule {
  return {
    slots: slots
      .filter((slot) => slot.seriesId === seriesId)
      .flatMap((slot) => sliceSlotFrom(slot, fromDate, generateId)),
    marks: marks.filter((mark) => mark.seriesId === seriesId && isInScope(mark.date, fromDate)),
  };
}

function isInScope(date: LocalDate, fromDate: LocalDate | null): boolean {
  return fromDate === null || date >= fromDate;
}

function sliceSlotBefore(slot: ClassSlot, fromDate: LocalDate | null): ClassSlot[] {
  if (fromDate === null) return [];
  if (slot.termEnd < fromDate) return [slot];

  const termEnd = addDaysToDate(fromDate, -1);
  const excludedDates = slot.excludedDates.filter((date) => date < fromDate);
  return [{ ...slot, termEnd, excludedDates }].filter(hasMeetings);
}

function sliceSlotFrom(
  slot: ClassSlot,
  fromDate: LocalDate | null,
  generateId: () => string,
): ClassSlot[] {
  if (fromDate === null || slot.termStart >= fromDate) return [slot];

  const termStart = alignStartDate(getRecurrence(slot), fromDate);
  const excludedDates = slot.excludedDates.filter((date) => date >= fromDate);
  return [{ ...slot, id: generateId(), termStart, excludedDates }].filter(hasMeetings);
}
