import type { Page } from "@playwright/test";
import { DAY_MS, HOUR_MS } from "@quadmate/common/dates/durations";
import { buildSubject } from "../../dev/fixtures/buildRecords";
import { buildTask } from "../../dev/fixtures/buildTask";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import { fillField, getVisibleText, pressButton, selectTab } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { restartWithPushScript } from "../support/pushService";

async function openTasks(page: Page): Promise<void> {
  await selectTab(page, "Academics");
  await selectTab(page, "Tasks");
}

test("tasks in mid-term", async ({ openDevice }) => {
  const page = await openDevice("asha");
  await getVisibleText(page, "Midterm").scrollIntoViewIfNeeded();
  await captureScreen(page, "tasks-upcoming");
  await pressButton(page, "All tasks");
  await captureScreen(page, "tasks-permission-prompt");
  await pressButton(page, "Turn on");
  await captureScreen(page, "tasks-list");
  await pressButton(page, /^Optics lab report/);
  await captureScreen(page, "tasks-edit");
  await pressButton(page, "Close");
  await page.getByRole("radio", { name: "Done" }).click();
  await page.getByRole("button", { name: /^ER diagram/ }).click({ delay: 900 });
  await captureScreen(page, "tasks-done-menu");
});

test("the first task", async ({ openDevice }) => {
  const page = await openDevice((await createTestAccount()).id);
  await restartWithPushScript(page, {
    permission: "blocked",
    launchResponse: { action: "open", target: { type: "task", taskId: "deleted" } },
  });
  await getVisibleText(page, "This task is gone").waitFor();
  await captureScreen(page, "tasks-missing");
  await pressButton(page, "Back");
  await openTasks(page);
  await getVisibleText(page, "Never miss a deadline").waitFor();
  await captureScreen(page, "tasks-empty");
  await pressButton(page, "Add task");
  await page.getByRole("radio", { name: "Pick a time" }).click();
  await captureScreen(page, "tasks-form-permission-denied");
  await page.getByRole("radio", { name: "1 week before" }).click();
  await pressButton(page, "Save task");
  await captureScreen(page, "tasks-form-errors");
  await fillField(page, "Title", "Lab report");
  await page.setViewportSize({ width: 320, height: 568 });
  await pressButton(page, "Save task");
  await captureScreen(page, "tasks-form-reminder-error");
});

test("overdue tasks with long names", async ({ openDevice }) => {
  const { id } = await createTestAccount();
  const now = Date.now();
  const subject = buildSubject({
    name: "Thermodynamics and Statistical Mechanics II",
    colorIndex: 3,
  });
  const tasks = [
    {
      title:
        "Literature review on the second law and its consequences for information theory, with annotated sources",
      dueAt: now - 2 * DAY_MS,
      remindAt: now - 3 * DAY_MS,
    },
    { title: "熱力学の期末試験", dueAt: now + 3 * DAY_MS, remindAt: now + 2 * DAY_MS },
    { title: "تقرير المختبر الأسبوعي", dueAt: now + 20 * HOUR_MS, remindAt: now + 19 * HOUR_MS },
  ].map((task, index) => buildTask({ ...task, id: `task-${index}`, subjectId: subject.id }));
  await writeSyncedRecords(id, "subjects", [subject], now);
  await writeSyncedRecords(id, "tasks", tasks, now);

  const page = await openDevice(id);
  await page.getByRole("button", { name: /^Reminder:/ }).waitFor();
  await captureScreen(page, "tasks-in-app-reminder");
  await pressButton(page, "Dismiss reminder");
  await openTasks(page);
  await captureScreen(page, "tasks-long-names");
  await page.getByRole("radio", { name: "Exams" }).click();
  await captureScreen(page, "tasks-empty-filter");
});

test("notification settings", async ({ openDevice }) => {
  const page = await openDevice((await createTestAccount()).id);
  await pressButton(page, "Profile and settings");
  await pressButton(page, /^Notifications/);
  await captureScreen(page, "notifications-requestable");
  await page.getByRole("switch", { name: "Before class" }).click();
  await captureScreen(page, "notifications-granted");

  await restartWithPushScript(page, { permission: "blocked" });
  await pressButton(page, "Profile and settings");
  await pressButton(page, /^Notifications/);
  await captureScreen(page, "notifications-blocked");
});
