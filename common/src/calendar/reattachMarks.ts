import { getMarkId, type AttendanceMark } from "../attendance/attendanceMark";
import { expandClassSlots } from "../timetable/expandClassSlots";
import type { ClassSlot } from "../timetable/timetableRecords";

/**
 * Returns `marks` as they apply to the updated `slots` of their title. If a marked class changed
 * its time, the mark follows it, so that the class cannot be counted twice. No mark is dropped.
 */
export function reattachMarks(
  marks: readonly AttendanceMark[],
  slots: readonly ClassSlot[],
  subjectId: string,
): AttendanceMark[] {
  const markedIds = new Set(marks.map((mark) => mark.id));

  return marks.map((mark) => {
    const occurrences = expandClassSlots(slots, [], { startDate: mark.date, endDate: mark.date });
    const occurrence =
      occurrences.find(({ id }) => id === mark.id) ??
      occurrences.find(({ id }) => !markedIds.has(id));
    const seriesId = occurrence?.slot.seriesId ?? mark.seriesId;
    const id = getMarkId(seriesId, mark.date);
    markedIds.add(id);
    return { ...mark, id, seriesId, subjectId };
  });
}
