import { getLaterDate } from "../dates/dateRanges";
import type { DateRange, LocalDate } from "../dates/localDate";
import { createRecurringSlot, type ClassTime } from "./classTime";
import { editSeries } from "./editSeries";
import {
  getRecurrence,
  hasMeetings,
  isSameRecurrence,
  listRecurringSlots,
  reachesTermEnd,
} from "./recurrence";
import type { EditContext, Schedule } from "./schedule";
import { removeSeries } from "./splitSeries";
import type { ClassSlot } from "./timetableRecords";

/** A row of the subject form. `seriesId` is null until it is saved. */
export type SubjectTime = ClassTime & { seriesId: string | null };

interface TimeChanges {
  added: ClassTime[];
  edited: { slot: ClassSlot; time: ClassTime }[];
  removed: ClassSlot[];
}

/** Lists the latest slot of each recurring series that has not been ended before `today`. */
export function listOngoingSlots(
  slots: readonly ClassSlot[],
  term: DateRange,
  today: LocalDate,
): ClassSlot[] {
  return slots
    .filter((slot) => slot === listRecurringSlots(slots, slot.seriesId).at(-1))
    .filter((slot) => slot.termEnd >= today || reachesTermEnd(slot, term));
}

/** Sorts by weekday, counted from `firstWeekday`, then by start time. */
export function sortTimes(times: readonly SubjectTime[], firstWeekday: number): SubjectTime[] {
  const getDayIndex = (time: SubjectTime) => (time.weekday - firstWeekday + 7) % 7;
  return [...times].sort(
    (left, right) =>
      getDayIndex(left) - getDayIndex(right) || left.start.localeCompare(right.start),
  );
}

/** Compares the form's `times` with the `slots` that it was filled from. */
export function diffTimes(slots: readonly ClassSlot[], times: readonly SubjectTime[]): TimeChanges {
  const changes: TimeChanges = {
    added: times.filter((time) => time.seriesId === null),
    edited: [],
    removed: [],
  };
  for (const slot of slots) {
    const time = times.find(({ seriesId }) => seriesId === slot.seriesId);
    if (!time) changes.removed.push(slot);
    else if (!matchesTime(slot, time)) changes.edited.push({ slot, time });
  }
  return changes;
}

export function hasTimeChanges({ added, edited, removed }: TimeChanges): boolean {
  return added.length + edited.length + removed.length > 0;
}

/** Applies `changes` from `fromDate` onward, or to the whole term if it is null. */
export function applyTimeChanges(
  schedule: Schedule,
  {
    subjectId,
    fromDate,
    ...changes
  }: TimeChanges & { subjectId: string; fromDate: LocalDate | null },
  context: EditContext,
): Schedule {
  let result = schedule;
  for (const slot of changes.removed) result = removeSeries(result, slot.seriesId, fromDate);
  for (const edit of changes.edited) result = editSeries(result, { ...edit, fromDate }, context);

  const { startDate, endDate } = context.term;
  const range = { startDate: getLaterDate(startDate, fromDate ?? startDate), endDate };
  const addedSlots = changes.added.map((time) => {
    const id = context.generateId();
    return createRecurringSlot({ id, seriesId: id, subjectId }, time, range);
  });
  return { ...result, slots: [...result.slots, ...addedSlots.filter(hasMeetings)] };
}

function matchesTime(slot: ClassSlot, time: ClassTime): boolean {
  return (
    isSameRecurrence(getRecurrence(slot), time) &&
    slot.start === time.start &&
    slot.end === time.end &&
    slot.room === time.room &&
    slot.attendanceWeight === time.attendanceWeight
  );
}
