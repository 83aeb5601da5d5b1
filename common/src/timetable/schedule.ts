import { getMarkId, type AttendanceMark } from "../attendance/attendanceMark";
import type { DateRange, LocalDate } from "../dates/localDate";
import { diffRecords } from "../records/diffRecords";
import type { RecordChanges } from "../records/syncedCollections";
import type { ClassSlot, Holiday } from "./timetableRecords";

/** The input and result of every timetable edit. */
export interface Schedule {
  slots: readonly ClassSlot[];
  marks: readonly AttendanceMark[];
}

export const EMPTY_SCHEDULE: Schedule = { slots: [], marks: [] };

/** "This class only", "from this date" or "all". */
export type EditScope = "occurrence" | "following" | "all";

export interface EditContext {
  term: DateRange;
  today: LocalDate;
  firstWeekday: number;
  holidays: readonly Holiday[];
  generateId: () => string;
}

export interface TimetableEdit {
  changes: RecordChanges;
  /** Marks that the edit deletes instead of moving. The user confirms these first. */
  clearedMarkCount: number;
}

export function createEdit(
  previous: Schedule,
  next: Schedule,
  otherChanges: RecordChanges = {},
): TimetableEdit {
  return {
    changes: {
      ...otherChanges,
      classSlots: diffRecords(previous.slots, next.slots),
      attendanceMarks: diffRecords(previous.marks, next.marks),
    },
    clearedMarkCount: previous.marks.length - next.marks.length,
  };
}

/** Attaches `mark` to the meeting of `slot` on `date`. Null if that date cannot hold a mark. */
export function moveMark(
  mark: AttendanceMark,
  slot: ClassSlot,
  date: LocalDate,
  { today, holidays }: EditContext,
): AttendanceMark | null {
  const isMarkable = date <= today && !holidays.some((holiday) => holiday.date === date);
  if (date !== mark.date && !isMarkable) return null;

  const { seriesId, attendanceWeight } = slot;
  return { ...mark, id: getMarkId(seriesId, date), seriesId, date, attendanceWeight };
}
