import type { LocalDate } from "../dates/localDate";
import type { RecordChanges, SyncedRecord } from "../records/syncedCollections";
import type { ClassOccurrence } from "../timetable/expandClassSlots";
import type { Subject } from "../timetable/timetableRecords";

export type InitialCounts = Pick<Subject, "initialAttendedCount" | "initialSkippedCount">;

/** The setting that holds the date on which the subject's initial counts were saved. */
function getCutoffSettingId(subjectId: string): string {
  return `initialCountsDate-${subjectId}`;
}

export function sumInitialCounts(counts: InitialCounts): number {
  return counts.initialAttendedCount + counts.initialSkippedCount;
}

export function createInitialCountChanges(
  subject: Subject,
  counts: InitialCounts,
  today: LocalDate,
): RecordChanges {
  return {
    subjects: { save: [{ ...subject, ...counts }] },
    settings: { save: [{ id: getCutoffSettingId(subject.id), value: today }] },
  };
}

/**
 * Initial counts include the unmarked classes before the date on which they were saved. Omits
 * those from `classes`, because a mark would count them twice.
 */
export function omitCountedClasses(
  classes: readonly ClassOccurrence[],
  subjects: readonly Subject[],
  settings: readonly SyncedRecord<"settings">[],
): ClassOccurrence[] {
  const cutoffDates = new Map<string, LocalDate>();
  for (const subject of subjects) {
    const date = settings.find(({ id }) => id === getCutoffSettingId(subject.id))?.value;
    if (typeof date === "string" && sumInitialCounts(subject) > 0)
      cutoffDates.set(subject.id, date);
  }

  return classes.filter(({ date, slot }) => {
    const cutoffDate = cutoffDates.get(slot.subjectId);
    return cutoffDate === undefined || date >= cutoffDate;
  });
}
