import { groupBy } from "../collections/groupBy";
import { toInstant } from "../dates/localDate";
import { getMatchKey } from "../imports/importedSubject";
import { omitUnchanged } from "../records/diffRecords";
import type { Task } from "../tasks/task";
import type { Subject } from "../timetable/timetableRecords";
import { END_OF_DAY, type CalendarEntry } from "./groupOccurrences";

const COURSE_CODE_PATTERN = /\b[A-Z]{2,5} ?\d{3,4}\b/;
/** A shorter name, such as "Art", occurs within unrelated words. */
const MIN_KEYWORD_LENGTH = 5;

export function getDueAt({ dueDate, dueTime = END_OF_DAY }: CalendarEntry): number {
  return Math.max(0, toInstant(dueDate, dueTime).getTime());
}

/** Returns the function that finds the subject whose name or code an entry mentions. */
function createSubjectFinder(subjects: readonly Subject[]) {
  const keywords = subjects
    .flatMap(({ id, name, code }) =>
      [name, code ?? COURSE_CODE_PATTERN.exec(name)?.[0] ?? ""].map((text) => ({
        subjectId: id,
        key: getMatchKey(text),
      })),
    )
    .filter(({ key }) => key.length >= MIN_KEYWORD_LENGTH)
    .sort((left, right) => right.key.length - left.key.length);

  return ({ title, category = "" }: CalendarEntry): string | null => {
    const entryKey = getMatchKey(`${title}|${category}`);
    return keywords.find(({ key }) => entryKey.includes(key))?.subjectId ?? null;
  };
}

/**
 * Returns the function that finds an entry's task. It also matches by title and time, because some
 * exporters generate new UIDs for every download.
 */
export function createTaskFinder(allEntries: readonly CalendarEntry[], tasks: readonly Task[]) {
  const entryIds = new Set(allEntries.map(({ id }) => id));
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  const otherTasks = tasks.filter((task) => !entryIds.has(task.id));
  const otherTasksByTitle = groupBy(otherTasks, (task) => task.title);

  return (entry: CalendarEntry): Task | undefined =>
    tasksById.get(entry.id) ??
    otherTasksByTitle.get(entry.title)?.find((task) => task.dueAt === getDueAt(entry));
}

/** A stored task keeps its title, done flag, type and subject, and its reminder keeps its lead time. */
export function planTasks(
  allEntries: readonly CalendarEntry[],
  taskEntries: readonly CalendarEntry[],
  subjects: readonly Subject[],
  storedTasks: readonly Task[],
): Task[] {
  const findTask = createTaskFinder(allEntries, storedTasks);
  const findSubjectId = createSubjectFinder(subjects);

  const tasks = taskEntries.map((entry): Task => {
    const { id, title } = entry;
    const dueAt = getDueAt(entry);
    const task = findTask(entry);
    if (task) {
      const remindAt = task.remindAt === null ? null : task.remindAt + dueAt - task.dueAt;
      return { ...task, dueAt, remindAt };
    }
    const type = entry.kind === "exam" ? "exam" : "assignment";
    return { id, title, type, dueAt, subjectId: findSubjectId(entry), remindAt: null, done: false };
  });
  return omitUnchanged(tasks, storedTasks);
}
