import { omitUnchanged } from "../records/diffRecords";
import type { RecordChanges } from "../records/syncedCollections";
import type { Subject } from "../timetable/timetableRecords";
import type { CalendarTarget } from "./calendarSelection";
import { createEntryLogSetting, createEntryMatcher } from "./entryLog";
import type { CalendarEntry } from "./groupOccurrences";
import { planHolidays } from "./planHolidays";
import { planTasks } from "./planTasks";

/** Turns the selected `entries` into tasks and holidays. */
export function planEntries(
  entries: readonly CalendarEntry[],
  selectedIds: ReadonlySet<string>,
  subjects: readonly Subject[],
  target: CalendarTarget,
) {
  const matchEntry = createEntryMatcher(entries, target);
  const selectedEntries = entries.filter(({ id }) => selectedIds.has(id));
  const holidayEntries = selectedEntries.filter(({ kind }) => kind === "holiday");
  const taskEntries = selectedEntries.filter(({ kind }) => kind !== "holiday");
  // A deselected entry is logged so that it stays deselected. A past task does so without a log.
  const logSettings = entries
    .filter(
      ({ id, kind, dueDate }) =>
        selectedIds.has(id) || kind === "holiday" || dueDate >= target.today,
    )
    .map((entry) => createEntryLogSetting(entry, matchEntry(entry)));

  return {
    tasks: { save: omitUnchanged(planTasks(taskEntries, matchEntry, subjects), target.tasks) },
    holidays: { save: planHolidays(holidayEntries, target) },
    settings: { save: omitUnchanged(logSettings, target.settings) },
  } satisfies RecordChanges;
}
