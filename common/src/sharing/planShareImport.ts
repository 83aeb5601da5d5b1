import { createImportedSubject } from "../imports/importedSubject";
import { planTerms, type ImportTarget } from "../imports/importTarget";
import { createSlots, getPatternRange } from "../imports/slotPattern";
import type { RecordChanges } from "../records/syncedCollections";
import type { Term } from "../timetable/timetableRecords";
import type { MatchedSubject } from "./matchSharedSubjects";

/** Adds the series in `selectedIds` that the student lacks. No stored subject or slot changes. */
export function planShareImport(
  matchedSubjects: readonly MatchedSubject[],
  selectedIds: ReadonlySet<string>,
  target: ImportTarget,
  term: Term,
): RecordChanges {
  const slots = matchedSubjects.flatMap((subject) =>
    subject.series
      .filter(({ id, isStored }) => selectedIds.has(id) && !isStored)
      .flatMap(({ id, patterns }) => createSlots(patterns, id, subject.id)),
  );
  const subjects = matchedSubjects
    .filter(({ id, isStored }) => !isStored && slots.some((slot) => slot.subjectId === id))
    .map(({ isStored, series, ...fields }) =>
      createImportedSubject({ ...fields, termId: term.id }),
    );

  return {
    terms: { save: planTerms(target, term, getPatternRange(slots)) },
    subjects: { save: subjects },
    classSlots: { save: slots },
  };
}
