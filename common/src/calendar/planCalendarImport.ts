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
import { planHolidays } from "./planHolidays";
import { planTasks } from "./planTasks";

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
  const isSelected = ({ id }: { id: string }) => selection.selectedIds.has(id);

  const selectedSeries = classGroups.flatMap((group) => group.series.filter(isSelected));
  const range = getPatternRange(selectedSeries.flatMap((series) => series.patterns));
  const term = target.term ?? proposeTerm(range);

  const importedGroups = createSubjectDrafts(classGroups, selection, target)
    .filter((draft) => draft.selectedGroups.length > 0)
    .flatMap((draft) => {
      const subject = createSubject(draft, term.id, target);
      return draft.selectedGroups.map((group) => ({ group, subject }));
    });
  const subjects = [...new Set(importedGroups.map(({ subject }) => subject))];

  const entries = applyEntryKinds(contents, selection).filter(isSelected);
  const holidayEntries = entries.filter(({ kind }) => kind === "holiday");
  const taskEntries = entries.filter(({ kind }) => kind !== "holiday");
  const allSubjects = [...subjects, ...target.subjects];

  return {
    terms: { save: planTerms(target, term, range) },
    subjects: {
      save: omitUnchanged(subjects, target.subjects),
      removeIds: listEmptiedSubjects(importedGroups, target).map(({ id }) => id),
    },
    ...planClasses(classGroups, importedGroups, selection.selectedIds, target),
    tasks: { save: planTasks(contents.entries, taskEntries, allSubjects, target.tasks) },
    holidays: { save: planHolidays(holidayEntries, target) },
  };
}
