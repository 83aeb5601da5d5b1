import { getEarlierDate, getLaterDate } from "../dates/dateRanges";
import {
  addDaysToDate,
  getNextWeekdayDate,
  getWeekStartDate,
  type DateRange,
  type LocalDate,
} from "../dates/localDate";
import { getPatternRange } from "../imports/slotPattern";
import { createRecurringSlot } from "./classTime";
import type { SeriesEdit } from "./editSeries";
import {
  alignStartDate,
  getDateInSameWeek,
  getRecurrence,
  hasMeetings,
  listAllSlotDates,
  reachesTermEnd,
  reachesTermStart,
} from "./recurrence";
import { moveMark, type EditContext, type Schedule } from "./schedule";
import type { ClassSlot } from "./timetableRecords";

/**
 * Replaces `affected`, a part of `schedule`, with one slot on the new weekday or weeks. Each mark
 * moves to the new weekday of its own week, and a week without the class stays without it.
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
  const meetingDates = new Set(affected.slots.flatMap(listAllSlotDates).map(moveDate));
  const spanDates = listSpanDates(affected.slots, editedSlot).map(moveDate);
  const slot = {
    ...createRecurringSlot({ ...editedSlot, id: context.generateId() }, time, range),
    excludedDates: [...new Set(spanDates)].filter((date) => !meetingDates.has(date)),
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
  const seriesSlots = slots.filter(({ seriesId }) => seriesId === editedSlot.seriesId);
  const span = getPatternRange(seriesSlots);
  const firstSlot =
    seriesSlots.find(({ termStart }) => termStart === span?.startDate) ?? editedSlot;
  const lastSlot = seriesSlots.find(({ termEnd }) => termEnd === span?.endDate) ?? editedSlot;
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

/** Lists the dates on which `slots` would meet without their exclusions and the gaps between them. */
function listSpanDates(slots: readonly ClassSlot[], editedSlot: ClassSlot): LocalDate[] {
  const span = getPatternRange(slots);
  if (!span) return [];
  const termStart = alignStartDate(getRecurrence(editedSlot), span.startDate);
  return [
    ...slots.flatMap(({ excludedDates }) => excludedDates),
    ...listAllSlotDates({ ...editedSlot, termStart, termEnd: span.endDate, excludedDates: [] }),
  ];
}
