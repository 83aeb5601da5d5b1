import { addDaysToDate } from "../dates/localDate";
import {
  getExclusionSettingId,
  type CalendarSelection,
  type CalendarTarget,
} from "./calendarSelection";
import { groupClassLog } from "./classLog";
import { findImportedSubjects } from "./createSubjectDrafts";
import {
  getSlotSeriesId,
  listPatterns,
  type CalendarContents,
  type ClassGroup,
} from "./groupOccurrences";
import { suggestEntries } from "./suggestEntries";

/** A file with more titles covers a whole department, so the student picks from it. */
const MAX_PRESELECTED_GROUP_COUNT = 100;
const TERM_LENGTH_DAYS = 120;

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
  const removedSeriesIds = new Set(groupClassLog(settings).keys());
  for (const { seriesId } of slots) removedSeriesIds.delete(seriesId);

  return groups
    .flatMap((group) => group.series)
    .filter((series) => !settingIds.has(getExclusionSettingId(series.id)))
    .filter((series) => !term || !removedSeriesIds.has(getSlotSeriesId(series, term.id)));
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

  const { entries, entryKinds } = suggestEntries(contents, target);
  const selectedIds = new Set([...series, ...entries].map(({ id }) => id));
  return { selectedIds, subjectNames, entryKinds };
}
