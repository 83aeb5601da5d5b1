import { findActiveTerm } from "@quadmate/common/timetable/findActiveTerm";
import { useMemo } from "react";
import { useRecords } from "./useRecords";

/** The timetable without archived terms. `subjects` is sorted by name. */
export function useTimetable() {
  const terms = useRecords("terms");
  const allSubjects = useRecords("subjects");
  const allSlots = useRecords("classSlots");
  const holidays = useRecords("holidays");

  return useMemo(() => {
    const archivedTermIds = new Set(terms.filter((term) => term.archived).map((term) => term.id));
    const subjects = allSubjects
      .filter((subject) => !archivedTermIds.has(subject.termId))
      .sort((left, right) => left.name.localeCompare(right.name));
    const subjectsById = new Map(subjects.map((subject) => [subject.id, subject]));
    const slots = allSlots.filter((slot) => subjectsById.has(slot.subjectId));
    return { term: findActiveTerm(terms), subjects, subjectsById, slots, holidays };
  }, [allSlots, allSubjects, holidays, terms]);
}

export type Timetable = ReturnType<typeof useTimetable>;
