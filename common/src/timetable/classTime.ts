import { getWeekday, getWeekStartDate, type DateRange, type LocalDate } from "../dates/localDate";
import { alignStartDate, findNextDate, getRecurrence, type Recurrence } from "./recurrence";
import type { ClassSlot } from "./timetableRecords";

export type TimeRange = Pick<ClassSlot, "start" | "end">;
export type ClassDetails = Pick<ClassSlot, "start" | "end" | "room" | "attendanceWeight">;
type SlotIdentity = Pick<ClassSlot, "id" | "seriesId" | "subjectId">;

/** A weekly time as a form edits it, without the dates that bound it. */
export type ClassTime = ClassDetails & Recurrence;

export function getClassDetails(source: ClassDetails): ClassDetails {
  const { start, end, room, attendanceWeight } = source;
  return { start, end, room, attendanceWeight };
}

/** Anchors on the start of a week, so that another weekday falls in the same alternate weeks. */
export function toClassTime(slot: ClassSlot, firstWeekday: number): ClassTime {
  const recurrence = getRecurrence(slot);
  const anchorDate = getWeekStartDate(findNextDate(recurrence, slot.termStart), firstWeekday);
  return { ...getClassDetails(slot), ...recurrence, anchorDate };
}

export function hasTimeOverlap(left: TimeRange, right: TimeRange): boolean {
  return left.start < right.end && right.start < left.end;
}

export function createRecurringSlot(
  { id, seriesId, subjectId }: SlotIdentity,
  time: ClassTime,
  range: DateRange,
): ClassSlot {
  return {
    id,
    seriesId,
    subjectId,
    ...getClassDetails(time),
    weekday: time.weekday,
    intervalWeeks: time.intervalWeeks,
    termStart: alignStartDate(time, range.startDate),
    termEnd: range.endDate,
    excludedDates: [],
  };
}

export function createOneOffSlot(
  identity: SlotIdentity,
  details: ClassDetails,
  date: LocalDate,
): ClassSlot {
  const time = { ...details, weekday: getWeekday(date), intervalWeeks: 1, anchorDate: date };
  return createRecurringSlot(identity, time, { startDate: date, endDate: date });
}
