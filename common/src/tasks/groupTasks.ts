import { DEVICE_CLOCK } from "../dates/localClock";
import { addDaysToDate } from "../dates/localDate";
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

/** Groups the open tasks by their due date on `clock`, earliest first. */
export function groupOpenTasks(
  tasks: readonly Task[],
  now: number,
  clock = DEVICE_CLOCK,
): Record<OpenGroupName, Task[]> {
  const today = clock.toLocalDate(now);
  const tomorrowStart = clock.toInstant(addDaysToDate(today, 1)).getTime();
  const laterStart = clock.toInstant(addDaysToDate(today, UPCOMING_DAY_COUNT + 1)).getTime();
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
  clock = DEVICE_CLOCK,
): TaskGroup[] {
  if (filter === "done") {
    const doneTasks = tasks.filter((task) => task.done).sort(compareByDueTime);
    return doneTasks.length > 0 ? [{ name: "done", tasks: doneTasks.reverse() }] : [];
  }

  const matchingTasks = tasks.filter((task) => filter === "all" || task.type === filter);
  const tasksByGroup = groupOpenTasks(matchingTasks, now, clock);
  const groups = OPEN_GROUP_NAMES.map((name) => ({ name, tasks: tasksByGroup[name] }));
  return groups.filter((group) => group.tasks.length > 0);
}
