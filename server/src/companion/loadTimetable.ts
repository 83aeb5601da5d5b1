import {
  calculateSubjectAttendance,
  sortByUrgency,
} from "@quadmate/common/attendance/calculateSubjectAttendance";
import { clampDate } from "@quadmate/common/dates/dateRanges";
import { addDaysToDate, getWeekStartDate, type LocalDate } from "@quadmate/common/dates/localDate";
import { selectCurrentTimetable } from "@quadmate/common/timetable/selectCurrentTimetable";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { layOutWeek } from "@quadmate/common/timetable/weekGeometry";
import { readSyncedRecords } from "../records/readSyncedRecords";
import type { ViewContext } from "./viewContext";

async function loadSubjectAttendance(userId: string, subject: Subject) {
  const marks = await readSyncedRecords(userId, "attendanceMarks", (collection) =>
    collection.where("subjectId", "==", subject.id),
  );
  return { subject, marks, attendance: calculateSubjectAttendance(subject, marks) };
}

function loadWeekHolidays(userId: string, weekStartDate: LocalDate) {
  return readSyncedRecords(userId, "holidays", (collection) =>
    collection
      .where("date", ">=", weekStartDate)
      .where("date", "<", addDaysToDate(weekStartDate, 7)),
  );
}

/**
 * Loads the attendance of the current subjects and the week that contains `requestedDate`, which
 * defaults, as on the phone, to the term's nearest date to today.
 */
export async function loadTimetable(
  { user, today, firstWeekday }: ViewContext,
  requestedDate: LocalDate | undefined,
) {
  const [terms, allSubjects, allSlots] = await Promise.all([
    readSyncedRecords(user.id, "terms"),
    readSyncedRecords(user.id, "subjects"),
    readSyncedRecords(user.id, "classSlots"),
  ]);
  const { term, subjects, subjectsById, slots } = selectCurrentTimetable(
    terms,
    allSubjects,
    allSlots,
  );
  const defaultDate = term ? clampDate(today, term) : today;
  const weekStartDate = getWeekStartDate(requestedDate ?? defaultDate, firstWeekday);
  const [holidays, attendances] = await Promise.all([
    loadWeekHolidays(user.id, weekStartDate),
    Promise.all(subjects.map((subject) => loadSubjectAttendance(user.id, subject))),
  ]);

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
