import { HOUR_MS } from "@quadmate/common/dates/durations";
import { MAX_PENDING_NOTIFICATION_COUNT } from "@quadmate/common/notifications/planNotifications";
import {
  EMPTY_REMINDER_LOG,
  getReminderKey,
  listDeliveredKeys,
  reminderLogSchema,
  type ReminderLog,
} from "@quadmate/common/notifications/reminderLog";
import type { Task } from "@quadmate/common/tasks/task";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type {
  LocalNotification,
  NotificationPermission,
  PushService,
} from "../../interfaces/PushService";
import { RetryingTask } from "../retry/RetryingTask";
import { createSessionResource } from "../session/createSessionResource";
import type { AccountStorage } from "../storage/AccountStorage";
import { applySchedule } from "./applySchedule";

const REMINDER_LOG_KEY = "reminderLog";
/** Android can deliver an inexact alarm this late. Cancelling it earlier would lose it. */
const DELIVERY_GRACE_MS = HOUR_MS;

export interface ScheduleInput {
  tasks: readonly Task[];
  /** Lists what triggers after `instant`, in priority order. */
  listNotifications: (instant: number) => LocalNotification[];
}

/** Both fields are null until the first update. */
interface SchedulerState {
  permission: NotificationPermission | null;
  reminderLog: ReminderLog | null;
}

function listReminderKeys(notifications: LocalNotification[]): string[] {
  return notifications.flatMap(({ target, triggerAt }) =>
    target.type === "task" ? getReminderKey({ id: target.taskId, remindAt: triggerAt }) : [],
  );
}

/** Keeps the system's pending notifications equal to the plan, and logs what was delivered. */
export class NotificationScheduler {
  readonly state = createStore<SchedulerState>(() => ({ permission: null, reminderLog: null }));
  private readonly updateTask = new RetryingTask(() => this.runUpdate());
  private input: ScheduleInput | null = null;

  constructor(
    private readonly pushService: PushService,
    private readonly storage: AccountStorage,
  ) {}

  updateSchedule(input: ScheduleInput): Promise<void> {
    this.input = input;
    return this.updateTask.requestRun();
  }

  /** Shows the system prompt, if the system still allows one. */
  async requestPermission(): Promise<NotificationPermission> {
    const current = await this.pushService.getPermission();
    if (current !== "requestable") return current;

    const permission = await this.pushService.requestPermission();
    this.state.setState({ permission });
    void this.updateTask.requestRun();
    return permission;
  }

  dismissReminders(tasks: readonly Task[]): void {
    const deliveredKeys = this.state.getState().reminderLog?.deliveredKeys ?? [];
    this.saveLogKeys("deliveredKeys", [...deliveredKeys, ...tasks.map(getReminderKey)]);
  }

  async clearSchedule(): Promise<void> {
    this.updateTask.stop();
    // Waits for an update in progress, which could otherwise schedule after the clearing.
    await this.updateTask.requestRun();
    await this.pushService.clearNotifications();
  }

  private async runUpdate(): Promise<void> {
    if (!this.input) return;
    const permission = await this.pushService.getPermission();
    const pendingIds = new Set(await this.pushService.listScheduledIds());
    const log = this.state.getState().reminderLog ?? (await this.loadLog());
    const { tasks, listNotifications } = this.input;
    const hasPermission = permission === "granted";
    const now = Date.now();

    this.state.setState({ permission, reminderLog: log });
    this.saveLogKeys("deliveredKeys", listDeliveredKeys(log, tasks, hasPermission, now));

    const expected = hasPermission ? listExpected(listNotifications, pendingIds, now) : [];
    const scheduled = await applySchedule(this.pushService, pendingIds, expected);
    this.saveLogKeys("scheduledKeys", listReminderKeys(scheduled));
  }

  private async loadLog(): Promise<ReminderLog> {
    return (
      (await this.storage.readValue(REMINDER_LOG_KEY, reminderLogSchema)) ?? EMPTY_REMINDER_LOG
    );
  }

  private saveLogKeys(field: keyof ReminderLog, keys: string[]): void {
    const previous = this.state.getState().reminderLog;
    if (!previous || shallow(previous[field], keys)) return;

    const reminderLog = { ...previous, [field]: keys };
    this.state.setState({ reminderLog });
    // A failed write only repeats a reminder after a restart; the record store reports full storage.
    void Promise.allSettled([this.storage.writeValue(REMINDER_LOG_KEY, reminderLog)]);
  }
}

/** Lists the upcoming notifications, after those that are due but still pending. */
function listExpected(
  listNotifications: ScheduleInput["listNotifications"],
  pendingIds: ReadonlySet<string>,
  now: number,
): LocalNotification[] {
  const upcoming = listNotifications(now);
  const upcomingIds = new Set(upcoming.map(({ id }) => id));
  if ([...pendingIds].every((id) => upcomingIds.has(id))) return upcoming;

  const awaitingDelivery = listNotifications(now - DELIVERY_GRACE_MS).filter(
    ({ id, triggerAt }) => triggerAt <= now && pendingIds.has(id),
  );
  return [...awaitingDelivery, ...upcoming].slice(0, MAX_PENDING_NOTIFICATION_COUNT);
}

export const getNotificationScheduler = createSessionResource((session) => {
  const scheduler = new NotificationScheduler(session.services.pushService, session.storage);
  session.eraseTasks.add(() => scheduler.clearSchedule());
  return scheduler;
});
