import { z } from "zod";
import { DAY_MS } from "../dates/durations";
import type { Task } from "../tasks/task";

/** A reminder expires this long after its task was due, which bounds the log. */
const REMINDER_RETENTION_MS = 7 * DAY_MS;

/** What one device knows about its task reminders, by `getReminderKey`. */
export const reminderLogSchema = z.object({
  /** Accepted by the system for later delivery. */
  scheduledKeys: z.array(z.string()),
  /** Delivered by the system, or dismissed in the app. */
  deliveredKeys: z.array(z.string()),
});
export type ReminderLog = z.infer<typeof reminderLogSchema>;

export const EMPTY_REMINDER_LOG: ReminderLog = { scheduledKeys: [], deliveredKeys: [] };

/** Includes `remindAt`, so that a rescheduled reminder is delivered again. */
export function getReminderKey(task: Pick<Task, "id" | "remindAt">): string {
  return `${task.id}@${task.remindAt}`;
}

function isReminderDue({ dueAt, remindAt }: Task, now: number): boolean {
  return remindAt !== null && remindAt <= now && now < dueAt + REMINDER_RETENTION_MS;
}

/** Lists the due reminders that reached the user. Without permission the system delivers none. */
export function listDeliveredKeys(
  log: ReminderLog,
  tasks: readonly Task[],
  hasPermission: boolean,
  now: number,
): string[] {
  const deliveredKeys = new Set([
    ...log.deliveredKeys,
    ...(hasPermission ? log.scheduledKeys : []),
  ]);
  return tasks
    .filter((task) => isReminderDue(task, now))
    .map(getReminderKey)
    .filter((key) => deliveredKeys.has(key));
}

/** Lists the open tasks whose reminder is due and undelivered, earliest deadline first. */
export function listUndeliveredTasks(
  log: ReminderLog,
  tasks: readonly Task[],
  hasPermission: boolean,
  now: number,
): Task[] {
  const deliveredKeys = new Set(listDeliveredKeys(log, tasks, hasPermission, now));
  return tasks
    .filter((task) => !task.done && isReminderDue(task, now))
    .filter((task) => !deliveredKeys.has(getReminderKey(task)))
    .sort((left, right) => left.dueAt - right.dueAt);
}
