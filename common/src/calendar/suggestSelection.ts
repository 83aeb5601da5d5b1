import { addDaysToDate } from "../dates/localDate";
import {
  applyEntryKinds,
  getExclusionSettingId,
  type CalendarSelection,
  type CalendarTarget,
} from "./calendarSelection";
import { findImportedSubjects } from "./createSubjectDrafts";
import {
  getClassDates,
  getSlotSeriesId,
  listPatterns,
  type CalendarContents,
  type CalendarEntry,
  type ClassGroup,
} from "./groupOccurrences";
import { groupLogEntries } from "./importLog";
import { listEntryDates } from "./planHolidays";
import { createTaskFinder } from "./planTasks";

/** A file with more titles covers a whole department, so the student picks from it. */
const MAX_PRESELECTED_GROUP_COUNT = 100;
const TERM_LENGTH_DAYS = 120;
/** Moodle lists both the opening and the closing of a quiz. */
const OPENING_PATTERN = /\bopens\)?$/i;

/** Omits the titles of earlier terms, unless the file has no others. */
function suggestNewGroups(groups: ClassGroup[], { term, today }: CalendarTarget): ClassGroup[] {
  const termStart = term?.startDate ?? addDaysToDate(today, -TERM_LENGTH_DAYS);
  const currentGroups = groups.filter((group) =>
    listPatterns([group]).some(({ termEnd }) => termEnd >= termStart),
  );
  const candidates = currentGroups.length > 0 ? currentGroups : groups;
  return candidates.length > MAX_PRESELECTED_GROUP_COUNT ? [] : candidates;
}

/** Omits the series that the student deselected in an earlier import, or has removed since. */
function suggestImportedSeries(groups: ClassGroup[], { term, slots, settings }: CalendarTarget) {
  const settingIds = new Set(settings.map(({ id }) => id));
  const removedSeriesIds = new Set(groupLogEntries(settings).keys());
  for (const { seriesId } of slots) removedSeriesIds.delete(seriesId);

  return groups
    .flatMap((group) => group.series)
    .filter((series) => !settingIds.has(getExclusionSettingId(series.id)))
    .filter((series) => !term || !removedSeriesIds.has(getSlotSeriesId(series, term.id)));
}

function suggestEntries({ classGroups, entries }: CalendarContents, target: CalendarTarget) {
  const findTask = createTaskFinder(entries, target.tasks);
  const classDates = new Set([
    ...getClassDates(classGroups),
    ...target.marks.map(({ date }) => date),
  ]);

  // A holiday would hide the classes that the file has, or the student marked, on that date.
  const isFreeDate = (date: string) => !classDates.has(date) && !target.isDeleted("holidays", date);
  const isOpenTask = (entry: CalendarEntry) =>
    entry.dueDate >= target.today &&
    !OPENING_PATTERN.test(entry.title) &&
    !target.isDeleted("tasks", entry.id);

  return entries.filter((entry) =>
    entry.kind === "holiday"
      ? listEntryDates(entry).every(isFreeDate)
      : isOpenTask(entry) || findTask(entry) !== undefined,
  );
}

/** Returns the entries that an earlier import stored as another kind than their title suggests. */
function findStoredKinds({ entries }: CalendarContents, { tasks, holidays }: CalendarTarget) {
  const taskTypes = new Map(tasks.map(({ id, type }) => [id, type]));
  const holidayNames = new Map(holidays.map(({ date, name }) => [date, name]));
  return new Map(
    entries.flatMap(({ id, title, startDate, kind }) => {
      const storedKind = holidayNames.get(startDate) === title ? "holiday" : taskTypes.get(id);
      return storedKind && storedKind !== kind ? [[id, storedKind] as const] : [];
    }),
  );
}

/** Returns the preview's initial state, which repeats the choices of an earlier import. */
export function suggestSelection(
  contents: CalendarContents,
  target: CalendarTarget,
): CalendarSelection {
  const importedSubjects = findImportedSubjects(target);
  const subjectNames = new Map<string, string>();
  for (const { id } of contents.classGroups) {
    const subject = importedSubjects.get(id);
    if (subject) subjectNames.set(id, subject.name);
  }

  const importedGroups = contents.classGroups.filter(({ id }) => subjectNames.has(id));
  const series =
    importedGroups.length > 0
      ? suggestImportedSeries(importedGroups, target)
      : suggestNewGroups(contents.classGroups, target).flatMap((group) => group.series);

  const entryKinds = findStoredKinds(contents, target);
  const entries = suggestEntries(
    { ...contents, entries: applyEntryKinds(contents, { entryKinds }) },
    target,
  );
  const selectedIds = new Set([...series, ...entries].map(({ id }) => id));
  return { selectedIds, subjectNames, entryKinds };
}
