import type { LocalDate } from "../dates/localDate";
import type { RecordChanges } from "../records/syncedCollections";
import type { ClassOccurrence } from "../timetable/expandClassSlots";
import type { AttendanceMark, MarkValue } from "./attendanceMark";

/** A class that can carry a mark. */
export type MarkTarget = Omit<AttendanceMark, "value">;

/** Occurrences exist only inside the term and outside holidays, so marks do too. */
export function toMarkTarget({ id, date, slot }: ClassOccurrence): MarkTarget {
  const { seriesId, subjectId, attendanceWeight } = slot;
  return { id, date, seriesId, subjectId, attendanceWeight };
}

/** Marks `targets`, except those after `today`. A null `value` clears their marks. */
export function createMarkChanges(
  targets: readonly MarkTarget[],
  value: MarkValue | null,
  today: LocalDate,
): RecordChanges {
  if (value === null) return { attendanceMarks: { removeIds: targets.map(({ id }) => id) } };

  const markableTargets = targets.filter(({ date }) => date <= today);
  return { attendanceMarks: { save: markableTargets.map((target) => ({ ...target, value })) } };
}
