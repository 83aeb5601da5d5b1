import { findActiveTerm } from "./findActiveTerm";
import type { ClassSlot, Subject, Term } from "./timetableRecords";

/** The timetable without archived terms. `subjects` is sorted by name. */
export function selectCurrentTimetable(
  terms: readonly Term[],
  allSubjects: readonly Subject[],
  allSlots: readonly ClassSlot[],
) {
  const archivedTermIds = new Set(terms.filter((term) => term.archived).map((term) => term.id));
  const subjects = allSubjects
    .filter((subject) => !archivedTermIds.has(subject.termId))
    .sort((left, right) => left.name.localeCompare(right.name));
  const subjectsById = new Map(subjects.map((subject) => [subject.id, subject]));
  const slots = allSlots.filter((slot) => subjectsById.has(slot.subjectId));
  return { term: findActiveTerm(terms), subjects, subjectsById, slots };
}
