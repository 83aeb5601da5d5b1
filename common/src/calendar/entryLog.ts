import { groupBy } from "../collections/groupBy";
import type { SyncedRecord } from "../records/syncedCollections";
import type { Task } from "../tasks/task";
import type { CalendarTarget } from "./calendarSelection";
import type { CalendarEntry } from "./groupOccurrences";

// The entry log holds how the last imported file listed each task and day off, so that the next
// import can tell a change in the file from a student's edit. Each entry is one setting:
//   id     due_<task id>
//   value  <due key> <title>

/** A task's id leaves only four characters of the length that an id can have. */
const ID_PREFIX = "due_";

/** What the student's records hold for an entry of the file. */
export interface EntryMatch {
  taskId: string;
  task: Task | undefined;
  /** Undefined if no earlier import logged the entry. */
  logged: { title: string; hasSameDueTime: boolean } | undefined;
  /** Whether the student undid the import that logged the entry. */
  isUndone: boolean;
}

export type MatchEntry = (entry: CalendarEntry) => EntryMatch;

/** Stays the same when the phone's zone changes. */
function getDueKey(entry: CalendarEntry): string {
  return entry.dueTime === undefined ? entry.dueDate : String(entry.dueAt);
}

function formatLogValue(entry: CalendarEntry): string {
  return `${getDueKey(entry)} ${entry.title}`;
}

function compareLogValue(value: string, entry: CalendarEntry): EntryMatch["logged"] {
  const [dueKey, ...titleWords] = value.split(" ");
  return { title: titleWords.join(" "), hasSameDueTime: dueKey === getDueKey(entry) };
}

export function createEntryLogSetting(
  entry: CalendarEntry,
  { taskId }: EntryMatch,
): SyncedRecord<"settings"> {
  return { id: ID_PREFIX + taskId, value: formatLogValue(entry) };
}

/**
 * An entry matches by id, or else by title and time: some exporters generate new UIDs for every
 * download, and the student may have typed the task.
 */
export function createEntryMatcher(
  allEntries: readonly CalendarEntry[],
  { tasks, settings, isDeleted }: CalendarTarget,
): MatchEntry {
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  const logValuesById = new Map(
    settings
      .filter(({ id }) => id.startsWith(ID_PREFIX))
      .map(({ id, value }) => [id.slice(ID_PREFIX.length), String(value)]),
  );

  const entryIds = new Set(allEntries.map(({ id }) => id));
  const unmatchedIdsByLogValue = new Map(
    [...logValuesById].filter(([id]) => !entryIds.has(id)).map(([id, value]) => [value, id]),
  );
  const unmatchedTasksByTitle = groupBy(
    tasks.filter(({ id }) => !entryIds.has(id)),
    ({ title }) => title,
  );

  function findTaskId(entry: CalendarEntry): string | undefined {
    if (tasksById.has(entry.id) || logValuesById.has(entry.id)) return entry.id;
    return (
      unmatchedIdsByLogValue.get(formatLogValue(entry)) ??
      unmatchedTasksByTitle.get(entry.title)?.find(({ dueAt }) => dueAt === entry.dueAt)?.id
    );
  }

  return (entry) => {
    const taskId = findTaskId(entry) ?? entry.id;
    const logValue = logValuesById.get(taskId);
    return {
      taskId,
      task: tasksById.get(taskId),
      logged: logValue === undefined ? undefined : compareLogValue(logValue, entry),
      isUndone: isDeleted("settings", ID_PREFIX + taskId),
    };
  };
}
