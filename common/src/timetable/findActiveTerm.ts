import type { Term } from "./timetableRecords";

/**
 * Returns the term that new subjects join. Two offline devices can each create a term, so several
 * may be unarchived: every device picks the same one, and the subjects of all of them stay current.
 */
export function findActiveTerm(terms: readonly Term[]): Term | undefined {
  return terms
    .filter((term) => !term.archived)
    .sort((left, right) => (left.startDate + left.id < right.startDate + right.id ? -1 : 1))
    .at(-1);
}
