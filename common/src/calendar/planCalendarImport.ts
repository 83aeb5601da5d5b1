import type { DateRange } from "../dates/localDate";
import { createImportedSubject } from "../imports/importedSubject";
import { planTerms } from "../imports/importTarget";
import { getPatternRange } from "../imports/slotPattern";
import { deriveId } from "../records/deriveId";
import { omitUnchanged } from "../records/diffRecords";
import type { RecordChanges } from "../records/syncedCollections";
import type { Subject, Term } from "../timetable/timetableRecords";
import { applyEntryKinds, type CalendarSelection, type CalendarTarget } from "./calendarSelection";
import { createSubjectDrafts, type SubjectDraft } from "./createSubjectDrafts";
import type { CalendarContents } from "./groupOccurrences";
import { listEmptiedSubjects } from "./listEmptiedSubjects";
import { planClasses } from "./planClasses";
import { planEntries } from "./planEntries";

/** Two devices derive the same id. A renamed subject can still hold the id of its first name. */
function deriveSubjectId(name: string, termId: string, storedSubjects: readonly Subject[]): string {
  let id = deriveId("calendarSubject", termId, name);
  while (storedSubjects.some((subject) => subject.id === id)) id = deriveId(id);
  return id;
}

function createSubject(draft: SubjectDraft, termId: string, target: CalendarTarget): Subject {
  const { name, colorIndex, iconName, storedSubject } = draft;
  if (storedSubject) return { ...storedSubject, name };
  const id = deriveSubjectId(name, termId, target.subjects);
  return createImportedSubject({
    id,
    termId,
    name,
    colorIndex,
    iconName,
    code: null,
    section: null,
  });
}

/** Returns the changes that make the student's records match the selected part of `contents`. */
export function planCalendarImport(
  contents: CalendarContents,
  selection: CalendarSelection,
  target: CalendarTarget,
  proposeTerm: (range: DateRange | undefined) => Term,
): RecordChanges {
  const { classGroups } = contents;
  const { selectedIds } = selection;

  const selectedSeries = classGroups
    .flatMap((group) => group.series)
    .filter(({ id }) => selectedIds.has(id));
  const range = getPatternRange(selectedSeries.flatMap((series) => series.patterns));
  const term = target.term ?? proposeTerm(range);

  const importedGroups = createSubjectDrafts(classGroups, selection, target)
    .filter((draft) => draft.selectedGroups.length > 0)
    .flatMap((draft) => {
      const subject = createSubject(draft, term.id, target);
      return draft.selectedGroups.map((group) => ({ group, subject }));
    });
  const subjects = [...new Set(importedGroups.map(({ subject }) => subject))];

  const entries = applyEntryKinds(contents, selection);
  const classChanges = planClasses(classGroups, importedGroups, selectedIds, target);
  const entryChanges = planEntries(entries, selectedIds, [...subjects, ...target.subjects], target);

  return {
    terms: { save: planTerms(target, term, getPatternRange(classChanges.classSlots.save)) },
    subjects: {
      save: omitUnchanged(subjects, target.subjects),
      removeIds: listEmptiedSubjects(importedGroups, target).map(({ id }) => id),
    },
    ...classChanges,
    ...entryChanges,
    settings: {
      save: [...classChanges.settings.save, ...entryChanges.settings.save],
      removeIds: classChanges.settings.removeIds,
    },
  };
}
