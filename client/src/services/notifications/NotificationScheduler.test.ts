import { DAY_MS, HOUR_MS, MINUTE_MS } from "@quadmate/common/dates/durations";
import {
  EMPTY_REMINDER_LOG,
  listUndeliveredTasks,
} from "@quadmate/common/notifications/reminderLog";
import { FakePushService } from "../../../../dev/fakes/FakePushService";
import { MemoryStorage } from "../../../../dev/fakes/MemoryStorage";
import { buildTask } from "../../../../dev/fixtures/buildTask";
import type { LocalNotification } from "../../interfaces/PushService";
import { AccountStorage } from "../storage/AccountStorage";
import { NotificationScheduler, type ScheduleInput } from "./NotificationScheduler";

const REMIND_AT = Date.UTC(2027, 1, 10, 12);
const task = buildTask({ remindAt: REMIND_AT, dueAt: REMIND_AT + DAY_MS });
const notification: LocalNotification = {
  id: "notification-1",
  kind: "taskReminder",
  triggerAt: REMIND_AT,
  title: task.title,
  body: "Due tomorrow",
  target: { type: "task", taskId: task.id },
};

let pushService: FakePushService;
let storage: AccountStorage;

beforeEach(() => {
  jest.useFakeTimers({ now: REMIND_AT - HOUR_MS });
  pushService = new FakePushService({ permission: "granted" });
  storage = new AccountStorage(new MemoryStorage(), "user-1");
});

afterEach(() => jest.useRealTimers());

function createInput(notifications = [notification]): ScheduleInput {
  return {
    tasks: [task],
    listNotifications: (instant) => notifications.filter(({ triggerAt }) => triggerAt > instant),
  };
}

/** Each call is one launch of the app. */
async function startScheduler(): Promise<NotificationScheduler> {
  const scheduler = new NotificationScheduler(pushService, storage);
  await scheduler.updateSchedule(createInput());
  return scheduler;
}

async function listInAppTasksAfterRelaunch() {
  jest.setSystemTime(REMIND_AT + 2 * HOUR_MS);
  const { reminderLog, permission } = (await startScheduler()).state.getState();
  return listUndeliveredTasks(
    reminderLog ?? EMPTY_REMINDER_LOG,
    [task],
    permission === "granted",
    Date.now(),
  );
}

describe("system notifications", () => {
  it("schedules a notification once across launches", async () => {
    await startScheduler();
    await startScheduler();

    expect(pushService.scheduledNotifications).toEqual([notification]);
  });

  it("replaces a notification whose id changed", async () => {
    const edited = { ...notification, id: "notification-2" };
    const scheduler = await startScheduler();

    await scheduler.updateSchedule(createInput([edited]));

    expect(pushService.scheduledNotifications).toEqual([edited]);
  });

  it("keeps a due notification that the system has yet to deliver", async () => {
    await startScheduler();
    jest.setSystemTime(REMIND_AT + MINUTE_MS);

    await startScheduler();

    expect(pushService.scheduledNotifications).toEqual([notification]);
  });

  it("does not reschedule a delivered notification", async () => {
    await startScheduler();
    jest.setSystemTime(REMIND_AT + MINUTE_MS);
    pushService.scheduledNotifications = [];

    await startScheduler();

    expect(pushService.scheduledNotifications).toEqual([]);
  });

  it("schedules nothing without permission", async () => {
    pushService.permission = "blocked";

    await startScheduler();

    expect(pushService.scheduledNotifications).toEqual([]);
  });

  it("leaves nothing scheduled when it is cleared during an update", async () => {
    const scheduler = new NotificationScheduler(pushService, storage);
    const update = scheduler.updateSchedule(createInput());
    await Promise.resolve();

    await Promise.all([scheduler.clearSchedule(), update]);

    expect(pushService.calls.slice(-2)).toEqual(["scheduleNotification", "clearNotifications"]);
  });

  it("ignores updates after it is cleared", async () => {
    const scheduler = await startScheduler();
    await scheduler.clearSchedule();

    await scheduler.updateSchedule(createInput());

    expect(pushService.scheduledNotifications).toEqual([]);
  });
});

describe("a reminder that fell due while the app was closed", () => {
  it("is not repeated in the app after the system delivered it", async () => {
    await startScheduler();

    expect(await listInAppTasksAfterRelaunch()).toEqual([]);
  });

  it("shows in the app when permission is denied", async () => {
    pushService.permission = "blocked";
    await startScheduler();

    expect(await listInAppTasksAfterRelaunch()).toEqual([task]);
  });

  it("shows in the app when permission was revoked after scheduling", async () => {
    await startScheduler();
    pushService.permission = "blocked";

    expect(await listInAppTasksAfterRelaunch()).toEqual([task]);
  });

  it("shows in the app when scheduling failed", async () => {
    jest
      .spyOn(pushService, "scheduleNotification")
      .mockRejectedValue(new Error("alarm limit reached"));
    await startScheduler();

    expect(await listInAppTasksAfterRelaunch()).toEqual([task]);
  });

  it("stays dismissed after a relaunch", async () => {
    pushService.permission = "blocked";
    jest.setSystemTime(REMIND_AT);
    (await startScheduler()).dismissReminders([task]);

    expect(await listInAppTasksAfterRelaunch()).toEqual([]);
  });
});
