import type { Subject } from "../timetable/timetableRecords";
import type { CalendarTarget, ImportedGroup } from "./calendarSelection";
import { getGroupId } from "./groupOccurrences";

/** Lists the subjects that a merge leaves with no classes, marks, initial counts or tasks. */
export function listEmptiedSubjects(
  importedGroups: readonly ImportedGroup[],
  target: CalendarTarget,
): Subject[] {
  const groupIds = new Set(importedGroups.map(({ group }) => group.id));
  const usedSubjectIds = new Set([
    ...importedGroups.map(({ subject }) => subject.id),
    ...target.tasks.map(({ subjectId }) => subjectId),
    ...[...target.slots, ...target.marks]
      .filter(({ seriesId }) => !groupIds.has(getGroupId(seriesId)))
      .map(({ subjectId }) => subjectId),
  ]);
  const scheduledSubjectIds = new Set(target.slots.map(({ subjectId }) => subjectId));

  return target.subjects.filter(
    ({ id, initialAttendedCount, initialSkippedCount }) =>
      scheduledSubjectIds.has(id) &&
      !usedSubjectIds.has(id) &&
      initialAttendedCount + initialSkippedCount === 0,
  );
}
