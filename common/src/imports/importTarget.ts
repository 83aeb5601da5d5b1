import { getEarlierDate, getLaterDate } from "../dates/dateRanges";
import type { DateRange, LocalDate } from "../dates/localDate";
import { deriveId } from "../records/deriveId";
import type { ClassSlot, SlotPattern, Subject, Term } from "../timetable/timetableRecords";
import { getPatternRange } from "./slotPattern";

/** The part of the student's timetable that an import merges into. */
export interface ImportTarget {
  /** Undefined if the import creates the term. */
  term: Term | undefined;
  /** The term that the import archives. */
  endedTerm?: Term;
  subjects: readonly Subject[];
  slots: readonly ClassSlot[];
}

/** An import starts a new term if the active one is over and ended before all of `patterns`. */
export function resolveImportTarget(
  { term, subjects, slots }: ImportTarget,
  patterns: readonly SlotPattern[],
  today: LocalDate,
): ImportTarget {
  const range = getPatternRange(patterns);
  const startsNewTerm = term && range && term.endDate < today && term.endDate < range.startDate;
  return startsNewTerm
    ? { term: undefined, endedTerm: term, subjects: [], slots: [] }
    : { term, subjects, slots };
}

/** The id is derived, so that two devices that import the same source create the same term. */
export function createImportedTerm({
  name,
  startDate,
  endDate,
}: Pick<Term, "name"> & DateRange): Term {
  return { id: deriveId("importedTerm", startDate), name, startDate, endDate, archived: false };
}

/** Returns the terms to save so that `term` is active and covers `range`. */
export function planTerms(target: ImportTarget, term: Term, range: DateRange | undefined): Term[] {
  if (!range) return [];
  const startDate = getEarlierDate(range.startDate, term.startDate);
  const endDate = getLaterDate(range.endDate, term.endDate);
  if (target.term?.startDate === startDate && target.term.endDate === endDate) return [];

  const archivedTerms = target.endedTerm ? [{ ...target.endedTerm, archived: true }] : [];
  return [...archivedTerms, { ...term, startDate, endDate }];
}
