import { MINUTE_MS } from "../dates/durations";
import { addDaysToDate, toInstant, toLocalDate } from "../dates/localDate";
import type { Task } from "../tasks/task";
import { expandClassSlots, type ClassOccurrence } from "../timetable/expandClassSlots";
import type { ClassSlot, Holiday } from "../timetable/timetableRecords";

/** iOS discards pending notifications beyond this count. */
export const MAX_PENDING_NOTIFICATION_COUNT = 64;
const CLASS_LOOKAHEAD_DAY_COUNT = 28;

export type PlannedNotification =
  | { kind: "taskReminder"; triggerAt: number; task: Task }
  | { kind: "beforeClass" | "afterClass"; triggerAt: number; occurrence: ClassOccurrence };

export interface NotificationSources {
  tasks: readonly Task[];
  slots: readonly ClassSlot[];
  holidays: readonly Holiday[];
  isClassMarked: (occurrenceId: string) => boolean;
  enabledKinds: Record<PlannedNotification["kind"], boolean>;
  classLeadMinutes: number;
}

function listTaskReminders({ tasks }: NotificationSources): PlannedNotification[] {
  return tasks.flatMap((task) =>
    task.done || task.remindAt === null
      ? []
      : { kind: "taskReminder", triggerAt: task.remindAt, task },
  );
}

function listClassNotifications(sources: NotificationSources, now: number): PlannedNotification[] {
  if (!sources.enabledKinds.beforeClass && !sources.enabledKinds.afterClass) return [];

  const startDate = toLocalDate(now);
  const endDate = addDaysToDate(startDate, CLASS_LOOKAHEAD_DAY_COUNT);
  const leadMs = sources.classLeadMinutes * MINUTE_MS;
  return expandClassSlots(sources.slots, sources.holidays, { startDate, endDate })
    .filter((occurrence) => !sources.isClassMarked(occurrence.id))
    .flatMap((occurrence) => {
      const startAt = toInstant(occurrence.date, occurrence.slot.start).getTime();
      const endAt = toInstant(occurrence.date, occurrence.slot.end).getTime();
      return [
        { kind: "beforeClass", triggerAt: startAt - leadMs, occurrence },
        { kind: "afterClass", triggerAt: endAt, occurrence },
      ];
    });
}

/** Plans what triggers after `now`, in priority order: task reminders, then classes. */
export function planNotifications(
  sources: NotificationSources,
  now: number,
): PlannedNotification[] {
  function selectUpcoming(notifications: PlannedNotification[]): PlannedNotification[] {
    return notifications
      .filter(({ kind, triggerAt }) => sources.enabledKinds[kind] && triggerAt > now)
      .sort((left, right) => left.triggerAt - right.triggerAt);
  }

  return [
    ...selectUpcoming(listTaskReminders(sources)),
    ...selectUpcoming(listClassNotifications(sources, now)),
  ].slice(0, MAX_PENDING_NOTIFICATION_COUNT);
}
