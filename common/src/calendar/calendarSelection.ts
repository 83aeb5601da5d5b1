import type { AttendanceMark } from "../attendance/attendanceMark";
import type { LocalDate } from "../dates/localDate";
import type { ImportTarget } from "../imports/importTarget";
import type { CollectionName, SyncedRecord } from "../records/syncedCollections";
import type { Task } from "../tasks/task";
import type { Holiday, Subject } from "../timetable/timetableRecords";
import type { EntryKind } from "./classifyOccurrence";
import type { CalendarContents, CalendarEntry, ClassGroup } from "./groupOccurrences";

/** The stored records that a calendar import reads. */
export interface CalendarTarget extends ImportTarget {
  today: LocalDate;
  marks: readonly AttendanceMark[];
  tasks: readonly Task[];
  holidays: readonly Holiday[];
  settings: readonly SyncedRecord<"settings">[];
  isDeleted: (name: CollectionName, id: string) => boolean;
}

/** The student's choices in the preview. */
export interface CalendarSelection {
  /** Ids of series and entries. */
  selectedIds: ReadonlySet<string>;
  /** Replaces titles, by group id. Groups with the same name form one subject. */
  subjectNames: ReadonlyMap<string, string>;
  /** Replaces the classified kinds, by entry id. */
  entryKinds: ReadonlyMap<string, EntryKind>;
}

/** A group with at least one selected series. */
export interface ImportedGroup {
  group: ClassGroup;
  subject: Subject;
}

export function applyEntryKinds(
  { entries }: CalendarContents,
  { entryKinds }: Pick<CalendarSelection, "entryKinds">,
): CalendarEntry[] {
  return entries.map((entry) => ({ ...entry, kind: entryKinds.get(entry.id) ?? entry.kind }));
}

/** This setting exists if the student imported a title without the series `seriesId`. */
export function getExclusionSettingId(seriesId: string): string {
  return `excludedSeries-${seriesId}`;
}
