import { DAY_MS, HOUR_MS } from "@quadmate/common/dates/durations";
import {
  addDaysToDate,
  getWeekday,
  toInstant,
  toLocalDate,
} from "@quadmate/common/dates/localDate";
import type { RecordChanges } from "@quadmate/common/records/syncedCollections";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { FakePushService, type PushScript } from "../../../../dev/fakes/FakePushService";
import { buildSlot, buildSubject } from "../../../../dev/fixtures/buildRecords";
import { buildTask } from "../../../../dev/fixtures/buildTask";
import { pressControl } from "../../../test/pressControl";
import { renderApp, type RenderOptions } from "../../../test/renderApp";

const TASKS_ROUTE = {
  name: "Tabs",
  params: { screen: "Academics", params: { pane: "tasks" } },
} as const;
const NOW = Date.now();
const YESTERDAY = addDaysToDate(toLocalDate(NOW), -1);
const IN_TWO_DAYS = addDaysToDate(toLocalDate(NOW), 2);
const task = buildTask({ dueAt: NOW + 3 * DAY_MS, remindAt: NOW + 2 * DAY_MS });
const taskRecords = { tasks: { save: [task] } };

function buildClassRecords(date: string): RecordChanges {
  const slot = buildSlot({ weekday: getWeekday(date), termStart: date, termEnd: date });
  return { subjects: { save: [buildSubject()] }, classSlots: { save: [slot] } };
}

async function renderWithPush(options: RenderOptions, script: PushScript = {}) {
  const pushService = new FakePushService(script);
  const { records } = await renderApp({ ...options, services: { pushService } });
  return { records, pushService };
}

describe("task lists", () => {
  it("offers to add a task on Today when nothing is due", async () => {
    await renderApp();

    expect(screen.getByText("No deadlines this week")).toBeOnTheScreen();
  });

  it("lists overdue tasks and the next 7 days on Today", async () => {
    const tasks = [9, 3, -2].map((dayOffset, index) =>
      buildTask({
        id: `task-${index}`,
        title: `Day ${dayOffset}`,
        dueAt: NOW + dayOffset * DAY_MS,
      }),
    );

    await renderApp({ records: { tasks: { save: tasks } } });

    expect(screen.getAllByText(/^Day /).map((title) => title.props.children)).toEqual([
      "Day -2",
      "Day 3",
    ]);
  });

  it("moves a checked task to the Done filter", async () => {
    await renderApp({ route: TASKS_ROUTE, records: taskRecords });

    await pressControl("checkbox", "Done, Problem set 4");
    await pressControl("radio", "Done");

    expect(screen.getByRole("checkbox", { name: "Done, Problem set 4" })).toBeChecked();
  });
});

describe("task form", () => {
  const route = { name: "TaskForm" } as const;

  it("requires a title", async () => {
    await renderApp({ route });

    await pressControl("button", "Save task");

    expect(screen.getByText("Fill this in.")).toBeOnTheScreen();
  });

  it.each([
    ["None", false],
    ["1 hour before", true],
  ])("with reminder %j, asks for permission: %s", async (reminder, isExpected) => {
    const { pushService } = await renderWithPush({ route });
    fireEvent.changeText(screen.getByLabelText("Title"), "Essay");

    await pressControl("radio", reminder);
    await pressControl("button", "Save task");

    expect(pushService.calls.includes("requestPermission")).toBe(isExpected);
  });

  it("explains a reminder in the past as soon as it is chosen", async () => {
    await renderApp({ route });

    await pressControl("radio", "1 week before");

    expect(screen.getByText(/reminder time has already passed/)).toBeOnTheScreen();
  });

  it("scrolls to a reminder that prevents saving", async () => {
    await renderApp({ route });
    fireEvent.changeText(screen.getByLabelText("Title"), "Essay");
    await pressControl("radio", "1 week before");

    await pressControl("button", "Save task");

    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
  });

  it("sets the due time to the subject's next class", async () => {
    const { records } = await renderApp({
      route: { ...route, params: { subjectId: "subject-1" } },
      records: buildClassRecords(IN_TWO_DAYS),
    });
    fireEvent.changeText(screen.getByLabelText("Title"), "Essay");

    await pressControl("radio", "Next class");
    await pressControl("button", "Save task");

    expect(records.listRecords("tasks")).toMatchObject([
      { dueAt: toInstant(IN_TWO_DAYS, "09:00").getTime() },
    ]);
  });

  it("explains that a task was deleted", async () => {
    await renderApp({ route: { ...route, params: { taskId: "deleted" } } });

    expect(screen.getByText("This task is gone")).toBeOnTheScreen();
  });
});

describe("notifications", () => {
  const route = { name: "NotificationSettings" } as const;

  it("cancels reminders when they are switched off", async () => {
    const { pushService } = await renderWithPush(
      { route, records: taskRecords },
      { permission: "granted" },
    );
    await waitFor(() => expect(pushService.scheduledNotifications).toHaveLength(1));

    await pressControl("switch", /Task reminders/);

    await waitFor(() => expect(pushService.scheduledNotifications).toEqual([]));
  });

  it("schedules the room before a class once that is switched on", async () => {
    const { pushService } = await renderWithPush({
      route,
      records: buildClassRecords(IN_TWO_DAYS),
    });

    await pressControl("switch", /Before class/);

    await waitFor(() =>
      expect(pushService.scheduledNotifications).toMatchObject([
        { title: "Algorithms", body: expect.stringContaining("Hall 2") },
      ]),
    );
  });

  it("opens the phone's settings when permission is blocked", async () => {
    const { pushService } = await renderWithPush({ route }, { permission: "blocked" });

    await pressControl("button", "Open phone settings");

    expect(pushService.calls).toContain("openSystemSettings");
  });

  it("opens the task whose reminder launched the app", async () => {
    await renderWithPush(
      { records: taskRecords },
      { launchResponse: { action: "open", target: { type: "task", taskId: task.id } } },
    );

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue(task.title);
  });

  it.each(["went", "bunked"] as const)(
    "marks a class %s from a notification button",
    async (action) => {
      const target = { type: "class", seriesId: "slot-1", date: YESTERDAY } as const;

      const { records } = await renderWithPush(
        { records: buildClassRecords(YESTERDAY) },
        { launchResponse: { action, target } },
      );

      expect(records.listRecords("attendanceMarks")).toMatchObject([
        { date: YESTERDAY, value: action },
      ]);
    },
  );

  it("does not mark a class whose date became a holiday", async () => {
    const target = { type: "class", seriesId: "slot-1", date: YESTERDAY } as const;
    const holidays = { save: [{ id: YESTERDAY, date: YESTERDAY, name: "Holi" }] };

    const { records } = await renderWithPush(
      { records: { ...buildClassRecords(YESTERDAY), holidays } },
      { launchResponse: { action: "went", target } },
    );

    expect(records.listRecords("attendanceMarks")).toEqual([]);
  });

  it("combines reminders that fell due while the app was closed", async () => {
    const tasks = ["Essay", "Quiz"].map((title) => ({
      ...task,
      id: title,
      title,
      remindAt: NOW - HOUR_MS,
    }));

    await renderWithPush({ records: { tasks: { save: tasks } } }, { permission: "blocked" });

    expect(await screen.findByLabelText("Reminder: 2 reminders. Essay · Quiz")).toBeOnTheScreen();
  });

  it("opens a task from its in-app reminder", async () => {
    const records = { tasks: { save: [{ ...task, remindAt: NOW - HOUR_MS }] } };
    await renderWithPush({ records }, { permission: "blocked" });

    await pressControl("button", /^Reminder: Problem set 4/);

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue(task.title);
  });
});
