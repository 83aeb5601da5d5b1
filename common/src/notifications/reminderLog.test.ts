import { buildTask } from "../../../dev/fixtures/buildTask";
import { DAY_MS, HOUR_MS } from "../dates/durations";
import {
  EMPTY_REMINDER_LOG,
  getReminderKey,
  listDeliveredKeys,
  listUndeliveredTasks,
} from "./reminderLog";

const NOW = Date.UTC(2027, 1, 10);
const task = buildTask({ dueAt: NOW + DAY_MS, remindAt: NOW - HOUR_MS });
const deliveredLog = { scheduledKeys: [], deliveredKeys: [getReminderKey(task)] };

it("omits the reminder of a done task", () => {
  expect(listUndeliveredTasks(EMPTY_REMINDER_LOG, [{ ...task, done: true }], false, NOW)).toEqual(
    [],
  );
});

it("lists a delivered reminder again after it is rescheduled", () => {
  const rescheduledTask = { ...task, remindAt: NOW };

  expect(listUndeliveredTasks(deliveredLog, [rescheduledTask], false, NOW)).toEqual([
    rescheduledTask,
  ]);
});

it("drops a key 7 days after its task was due", () => {
  expect(listDeliveredKeys(deliveredLog, [task], true, task.dueAt + 7 * DAY_MS)).toEqual([]);
});
