import type { RecordChanges } from "../records/syncedCollections";
import type { Term } from "../timetable/timetableRecords";

/** Makes `term`, new or archived, the current term and archives the others. */
export function activateTerm(terms: readonly Term[], term: Term): RecordChanges {
  const archivedTerms = terms
    .filter(({ id, archived }) => !archived && id !== term.id)
    .map((other) => ({ ...other, archived: true }));
  return { terms: { save: [...archivedTerms, { ...term, archived: false }] } };
}
