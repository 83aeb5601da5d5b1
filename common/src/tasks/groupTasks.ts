import { addDaysToDate, toInstant, toLocalDate } from "../dates/localDate";
import type { Task } from "./task";

const UPCOMING_DAY_COUNT = 7;
const OPEN_GROUP_NAMES = ["overdue", "today", "nextSevenDays", "later"] as const;

export const TASK_FILTERS = ["all", "assignment", "exam", "done"] as const;
/** Every filter except `done` selects open tasks only. */
export type TaskFilter = (typeof TASK_FILTERS)[number];

type OpenGroupName = (typeof OPEN_GROUP_NAMES)[number];

export interface TaskGroup {
  name: OpenGroupName | "done";
  tasks: Task[];
}

function compareByDueTime(left: Task, right: Task): number {
  return left.dueAt - right.dueAt || (left.id < right.id ? -1 : 1);
}

/** Groups the open tasks by due date in the device's time zone, earliest first. */
export function groupOpenTasks(tasks: readonly Task[], now: number): Record<OpenGroupName, Task[]> {
  const today = toLocalDate(now);
  const tomorrowStart = toInstant(addDaysToDate(today, 1)).getTime();
  const laterStart = toInstant(addDaysToDate(today, UPCOMING_DAY_COUNT + 1)).getTime();
  const openTasks = tasks.filter((task) => !task.done).sort(compareByDueTime);

  return {
    overdue: openTasks.filter(({ dueAt }) => dueAt < now),
    today: openTasks.filter(({ dueAt }) => dueAt >= now && dueAt < tomorrowStart),
    nextSevenDays: openTasks.filter(({ dueAt }) => dueAt >= tomorrowStart && dueAt < laterStart),
    later: openTasks.filter(({ dueAt }) => dueAt >= laterStart),
  };
}

/** Lists the non-empty groups that match `filter`. Done tasks are ordered latest first. */
export function listTaskGroups(
  tasks: readonly Task[],
  filter: TaskFilter,
  now: number,
): TaskGroup[] {
  if (filter === "done") {
    const doneTasks = tasks.filter((task) => task.done).sort(compareByDueTime);
    return doneTasks.length > 0 ? [{ name: "done", tasks: doneTasks.reverse() }] : [];
  }

  const matchingTasks = tasks.filter((task) => filter === "all" || task.type === filter);
  const tasksByGroup = groupOpenTasks(matchingTasks, now);
  const groups = OPEN_GROUP_NAMES.map((name) => ({ name, tasks: tasksByGroup[name] }));
  return groups.filter((group) => group.tasks.length > 0);
}
