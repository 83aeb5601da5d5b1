import type { DateRange, LocalDate } from "../dates/localDate";
import {
  alignStartDate,
  getRecurrence,
  hasMeetings,
  listRecurringSlots,
  reachesTermEnd,
  reachesTermStart,
} from "../timetable/recurrence";
import type { Schedule } from "../timetable/schedule";
import type { ClassSlot } from "../timetable/timetableRecords";

/**
 * Fits a term's schedule to new dates. A series that reached a bound follows it, on the same
 * alternate weeks. Classes and marks beyond a moved bound are dropped.
 */
export function changeTermDates(
  schedule: Schedule,
  previous: DateRange,
  next: DateRange,
): Schedule {
  const hasStartMoved = next.startDate !== previous.startDate;
  const hasEndMoved = next.endDate !== previous.endDate;

  function getSlotStart(slot: ClassSlot): LocalDate {
    const isFirst = slot === listRecurringSlots(schedule.slots, slot.seriesId)[0];
    const isAtBound =
      slot.termStart < next.startDate || (isFirst && reachesTermStart(slot, previous));
    return hasStartMoved && isAtBound
      ? alignStartDate(getRecurrence(slot), next.startDate)
      : slot.termStart;
  }

  function getSlotEnd(slot: ClassSlot): LocalDate {
    const isLast = slot === listRecurringSlots(schedule.slots, slot.seriesId).at(-1);
    const isAtBound = slot.termEnd > next.endDate || (isLast && reachesTermEnd(slot, previous));
    return hasEndMoved && isAtBound ? next.endDate : slot.termEnd;
  }

  function resizeSlot(slot: ClassSlot): ClassSlot[] {
    const termStart = getSlotStart(slot);
    const termEnd = getSlotEnd(slot);
    if (termStart === slot.termStart && termEnd === slot.termEnd) return [slot];
    return [{ ...slot, termStart, termEnd }].filter(hasMeetings);
  }

  function isDropped(date: LocalDate): boolean {
    return (hasStartMoved && date < next.startDate) || (hasEndMoved && date > next.endDate);
  }

  return {
    slots: schedule.slots.flatMap(resizeSlot),
    marks: schedule.marks.filter((mark) => !isDropped(mark.date)),
  };
}
