import { getEarlierDate, getLaterDate } from "../dates/dateRanges";
import {
  addDaysToDate,
  getNextWeekdayDate,
  getWeekStartDate,
  type DateRange,
  type LocalDate,
} from "../dates/localDate";
import { createRecurringSlot } from "./classTime";
import type { SeriesEdit } from "./editSeries";
import {
  getDateInSameWeek,
  hasMeetings,
  listAllSlotDates,
  listRecurringSlots,
  reachesTermEnd,
  reachesTermStart,
} from "./recurrence";
import { moveMark, type EditContext, type Schedule } from "./schedule";
import type { ClassSlot } from "./timetableRecords";

/**
 * Replaces `affected`, a part of `schedule`, with one slot on the new weekday or weeks. Each mark
 * and each excluded date moves to the new weekday of its own week.
 */
export function rescheduleSeries(
  schedule: Schedule,
  affected: Schedule,
  { slot: editedSlot, time, fromDate }: SeriesEdit,
  context: EditContext,
): Schedule {
  function moveDate(date: LocalDate): LocalDate {
    return getDateInSameWeek(date, time.weekday, context.firstWeekday);
  }

  const { startDate, endDate } = getSeriesRange(schedule.slots, editedSlot, context);
  const range = { startDate: getLaterDate(startDate, fromDate ?? startDate), endDate };
  const slot = {
    ...createRecurringSlot({ ...editedSlot, id: context.generateId() }, time, range),
    excludedDates: listRemovedDates(affected.slots).map(moveDate),
  };

  const marksByNewDate = new Map(affected.marks.map((mark) => [moveDate(mark.date), mark]));
  const marks = listAllSlotDates(slot)
    .map((date) => {
      const mark = marksByNewDate.get(date);
      return mark ? moveMark(mark, slot, date, context) : null;
    })
    .filter((mark) => mark !== null);

  return { slots: [slot].filter(hasMeetings), marks };
}

/** Returns the whole weeks that a series spans, or the term's bound where it reaches that. */
function getSeriesRange(
  slots: readonly ClassSlot[],
  editedSlot: ClassSlot,
  { term, firstWeekday }: EditContext,
): DateRange {
  const seriesSlots = listRecurringSlots(slots, editedSlot.seriesId);
  const firstSlot = seriesSlots[0] ?? editedSlot;
  const lastSlot = seriesSlots.at(-1) ?? editedSlot;
  const firstDate = getNextWeekdayDate(firstSlot.termStart, firstSlot.weekday);
  const lastDate = getNextWeekdayDate(addDaysToDate(lastSlot.termEnd, -6), lastSlot.weekday);

  return {
    startDate: reachesTermStart(firstSlot, term)
      ? getEarlierDate(term.startDate, firstSlot.termStart)
      : getWeekStartDate(firstDate, firstWeekday),
    endDate: reachesTermEnd(lastSlot, term)
      ? getLaterDate(term.endDate, lastSlot.termEnd)
      : addDaysToDate(getWeekStartDate(lastDate, firstWeekday), 6),
  };
}

/** Lists the excluded dates that no one-off class of the series replaces. */
function listRemovedDates(slots: readonly ClassSlot[]): LocalDate[] {
  const meetingDates = new Set(slots.flatMap(listAllSlotDates));
  return slots.flatMap((slot) => slot.excludedDates).filter((date) => !meetingDates.has(date));
}
