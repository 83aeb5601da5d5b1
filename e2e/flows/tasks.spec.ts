import { DAY_MS, HOUR_MS } from "@quadmate/common/dates/durations";
import { addDaysToDate, toInstant, toLocalDate } from "@quadmate/common/dates/localDate";
import type { Task } from "@quadmate/common/tasks/task";
import { buildTask } from "../../dev/fixtures/buildTask";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import { getUserReference } from "../../server/src/users/userDocuments";
import { fillField, getVisibleText, pickDateOrTime, pressButton } from "../support/actions";
import { expect, test } from "../support/fixtures";
import { listScheduledNotifications, restartWithPushScript } from "../support/pushService";

function writeTask(userId: string, overrides: Partial<Task>): Promise<void> {
  const task = buildTask({ dueAt: Date.now() + 2 * DAY_MS, ...overrides });
  return writeSyncedRecords(userId, "tasks", [task], Date.now());
}

async function countPushTokens(userId: string): Promise<number> {
  return (await getUserReference(userId).collection("pushTokens").get()).size;
}

test("a reminder follows its task through editing, completion and deletion", async ({
  openDevice,
}) => {
  const page = await openDevice((await createTestAccount()).id);
  const dueDate = addDaysToDate(toLocalDate(Date.now()), 3);
  const expectSchedule = () => expect.poll(() => listScheduledNotifications(page));

  await pressButton(page, /No deadlines this week/);
  await fillField(page, "Title", "Lab report");
  await pickDateOrTime(page, "Due date", dueDate);
  await page.getByRole("radio", { name: "1 hour before" }).click();
  await pressButton(page, "Save task");
  await expectSchedule().toMatchObject([
    { title: "Lab report", triggerAt: toInstant(dueDate, "22:59").getTime() },
  ]);

  await pressButton(page, /^Lab report/);
  await pickDateOrTime(page, "Due time", "17:00");
  await pressButton(page, "Save task");
  await expectSchedule().toMatchObject([{ triggerAt: toInstant(dueDate, "16:00").getTime() }]);

  await page.getByRole("checkbox", { name: "Done, Lab report" }).click();
  await expectSchedule().toEqual([]);
  await pressButton(page, "Undo");
  await expectSchedule().toHaveLength(1);

  await pressButton(page, /^Lab report/);
  await pressButton(page, "Delete task");
  await expectSchedule().toEqual([]);
});

test("a synced reminder is scheduled on a device that has no push token", async ({
  openDevice,
}) => {
  const account = await createTestAccount();
  const page = await openDevice(account.id);
  await restartWithPushScript(page, { permission: "granted", token: null });
  await expect(getVisibleText(page, "No deadlines this week")).toBeVisible();

  await writeTask(account.id, { remindAt: Date.now() + DAY_MS });

  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(1);
});

test("signing out removes the reminders and the push token", async ({ openDevice }) => {
  const account = await createTestAccount();
  await writeTask(account.id, { remindAt: Date.now() + DAY_MS });
  const page = await openDevice(account.id);
  await pressButton(page, "Profile and settings");
  await pressButton(page, /^Notifications/);
  await pressButton(page, "Allow notifications");
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(1);
  await expect.poll(() => countPushTokens(account.id)).toBe(1);

  await pressButton(page, "Back");
  await pressButton(page, "Sign out");
  await pressButton(page.getByRole("dialog"), "Sign out");

  await expect.poll(() => listScheduledNotifications(page)).toEqual([]);
  await expect.poll(() => countPushTokens(account.id)).toBe(0);
});

test("with permission denied, a reminder shows in the app until it is dismissed", async ({
  openDevice,
}) => {
  const account = await createTestAccount();
  await writeTask(account.id, { remindAt: Date.now() + HOUR_MS / 2 });
  const page = await openDevice(account.id);
  const reminder = page.getByRole("button", { name: /^Reminder: Problem set 4/ });
  await page.clock.install();
  await restartWithPushScript(page, { permission: "blocked" });
  await expect(getVisibleText(page, "Problem set 4")).toBeVisible();
  await expect(reminder).toBeHidden();

  await page.clock.fastForward(HOUR_MS / 2);
  await expect(reminder).toBeVisible();

  await pressButton(page, "Dismiss reminder");
  await expect(reminder).toBeHidden();
});
