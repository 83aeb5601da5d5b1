import {
  calculateSubjectAttendance,
  sortByUrgency,
} from "@quadmate/common/attendance/calculateSubjectAttendance";
import { addDaysToDate, type LocalDate } from "@quadmate/common/dates/localDate";
import { selectCurrentTimetable } from "@quadmate/common/timetable/selectCurrentTimetable";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { layOutWeek } from "@quadmate/common/timetable/weekGeometry";
import { readSyncedRecords } from "../records/readSyncedRecords";

async function loadSubjectAttendance(userId: string, subject: Subject) {
  const marks = await readSyncedRecords(userId, "attendanceMarks", (collection) =>
    collection.where("subjectId", "==", subject.id),
  );
  return { subject, marks, attendance: calculateSubjectAttendance(subject, marks) };
}

/** Loads one week of classes, and the attendance of the current subjects. */
export async function loadTimetable(userId: string, weekStartDate: LocalDate) {
  const [terms, allSubjects, allSlots, holidays] = await Promise.all([
    readSyncedRecords(userId, "terms"),
    readSyncedRecords(userId, "subjects"),
    readSyncedRecords(userId, "classSlots"),
    readSyncedRecords(userId, "holidays", (collection) =>
      collection
        .where("date", ">=", weekStartDate)
        .where("date", "<", addDaysToDate(weekStartDate, 7)),
    ),
  ]);
  const { term, subjects, subjectsById, slots } = selectCurrentTimetable(
    terms,
    allSubjects,
    allSlots,
  );
  const attendances = await Promise.all(
    subjects.map((subject) => loadSubjectAttendance(userId, subject)),
  );

  return {
    term,
    subjectsById,
    weekStartDate,
    week: layOutWeek(slots, holidays, weekStartDate),
    attendances: sortByUrgency(attendances),
    marksById: new Map(attendances.flatMap(({ marks }) => marks).map((mark) => [mark.id, mark])),
  };
}

export type CompanionTimetable = Awaited<ReturnType<typeof loadTimetable>>;
