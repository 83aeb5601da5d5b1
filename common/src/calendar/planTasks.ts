import { getMatchKey } from "../imports/importedSubject";
import type { Task } from "../tasks/task";
import type { Subject } from "../timetable/timetableRecords";
import type { EntryMatch, MatchEntry } from "./entryLog";
import type { CalendarEntry } from "./groupOccurrences";

const COURSE_CODE_PATTERN = /\b[A-Z]{2,5} ?\d{3,4}\b/;
/** A shorter name, such as "Art", occurs within unrelated words. */
const MIN_KEYWORD_LENGTH = 5;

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

/** Applies only what changed in the file. An edited title and the reminder's lead time stay. */
function updateTask(task: Task, entry: CalendarEntry, logged: EntryMatch["logged"]): Task {
  const title = task.title === logged?.title ? entry.title : task.title;
  const dueAt = logged?.hasSameDueTime ? task.dueAt : entry.dueAt;
  const remindAt = task.remindAt === null ? null : task.remindAt + dueAt - task.dueAt;
  return { ...task, title, dueAt, remindAt };
}

export function planTasks(
  entries: readonly CalendarEntry[],
  matchEntry: MatchEntry,
  subjects: readonly Subject[],
): Task[] {
  const findSubjectId = createSubjectFinder(subjects);

  return entries.map((entry) => {
    const { taskId, task, logged } = matchEntry(entry);
    const type = entry.kind === "exam" ? "exam" : "assignment";
    if (task) return { ...updateTask(task, entry, logged), type };
    return {
      id: taskId,
      title: entry.title,
      type,
      dueAt: entry.dueAt,
      subjectId: findSubjectId(entry),
      remindAt: null,
      done: false,
    };
  });
}
