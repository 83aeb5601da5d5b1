import { applyEntryKinds, type CalendarTarget } from "./calendarSelection";
import type { EntryKind } from "./classifyOccurrence";
import { createEntryMatcher, type EntryMatch } from "./entryLog";
import { getClassDates, type CalendarContents, type CalendarEntry } from "./groupOccurrences";
import { listEntryDates } from "./planHolidays";

/** Moodle lists both the opening and the closing of a quiz. */
const OPENING_PATTERN = /\bopens\)?$/i;

function isTaskSuggested(entry: CalendarEntry, match: EntryMatch, target: CalendarTarget): boolean {
  const { taskId, task, logged, isUndone } = match;
  // Without a log, a different due time can be the student's edit, so the student decides.
  if (task) return logged !== undefined || task.dueAt === entry.dueAt;

  const isDeclined = logged !== undefined || (target.isDeleted("tasks", taskId) && !isUndone);
  return !isDeclined && entry.dueDate >= target.today && !OPENING_PATTERN.test(entry.title);
}

/** Returns the entries to preselect, and the kinds under which an earlier import stored entries. */
export function suggestEntries(contents: CalendarContents, target: CalendarTarget) {
  const matchEntry = createEntryMatcher(contents.entries, target);
  const holidayNamesByDate = new Map(target.holidays.map(({ date, name }) => [date, name]));
  const classDates = new Set([
    ...getClassDates(contents.classGroups),
    ...target.marks.map(({ date }) => date),
  ]);

  function isHolidaySuggested(entry: CalendarEntry, { logged, isUndone }: EntryMatch): boolean {
    const dates = listEntryDates(entry);
    if (logged?.hasSameDueTime) return dates.every((date) => holidayNamesByDate.has(date));

    const hidesClasses = dates.some((date) => classDates.has(date));
    const isDeleted = !isUndone && dates.some((date) => target.isDeleted("holidays", date));
    return !hidesClasses && !isDeleted;
  }

  const entryKinds = new Map<string, EntryKind>();
  for (const entry of contents.entries) {
    const isStoredHoliday = holidayNamesByDate.get(entry.startDate) === entry.title;
    const storedKind = isStoredHoliday ? "holiday" : matchEntry(entry).task?.type;
    if (storedKind) entryKinds.set(entry.id, storedKind);
  }

  const entries = applyEntryKinds(contents, { entryKinds }).filter((entry) =>
    entry.kind === "holiday"
      ? isHolidaySuggested(entry, matchEntry(entry))
      : isTaskSuggested(entry, matchEntry(entry), target),
  );
  return { entries, entryKinds };
}
