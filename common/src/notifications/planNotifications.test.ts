import { buildSlot } from "../../../dev/fixtures/buildRecords";
import { buildTask } from "../../../dev/fixtures/buildTask";
import { DAY_MS } from "../dates/durations";
import { toInstant } from "../dates/localDate";
import { planNotifications, type NotificationSources } from "./planNotifications";

const MONDAY = "2027-02-08";
const NEXT_MONDAY = "2027-02-15";
const NOW = toInstant(MONDAY, "08:00").getTime();

function createPlan(overrides: Partial<NotificationSources>, now = NOW) {
  const sources: NotificationSources = {
    tasks: [],
    slots: [],
    holidays: [],
    isClassMarked: () => false,
    enabledKinds: { taskReminder: true, beforeClass: true, afterClass: true },
    classLeadMinutes: 10,
    ...overrides,
  };
  return planNotifications(sources, now);
}

function buildDailyTasks(taskCount: number) {
  return Array.from({ length: taskCount }, (_, index) =>
    buildTask({ id: `task-${index}`, remindAt: NOW + (index + 1) * DAY_MS }),
  );
}

it.each([{ remindAt: null }, { remindAt: NOW }, { remindAt: NOW + 1, done: true }])(
  "plans no reminder for a task with %j",
  (fields) => {
    expect(createPlan({ tasks: [buildTask(fields)] })).toEqual([]);
  },
);

it("keeps the earliest 64 task reminders", () => {
  const tasks = buildDailyTasks(70);

  const plan = createPlan({ tasks: [...tasks].reverse() });

  expect(plan.map(({ triggerAt }) => triggerAt)).toEqual(
    tasks.slice(0, 64).map(({ remindAt }) => remindAt),
  );
});

it("gives earlier classes only the capacity that task reminders leave", () => {
  const plan = createPlan({ tasks: buildDailyTasks(63), slots: [buildSlot()] });

  expect(plan.map(({ kind }) => kind)).toEqual([...Array(63).fill("taskReminder"), "beforeClass"]);
});

it("notifies before a class starts and when it ends", () => {
  expect(createPlan({ slots: [buildSlot()] }).slice(0, 2)).toMatchObject([
    { kind: "beforeClass", triggerAt: toInstant(MONDAY, "08:50").getTime() },
    { kind: "afterClass", triggerAt: toInstant(MONDAY, "10:00").getTime() },
  ]);
});

it("still notifies at the end of a class in progress", () => {
  const [first] = createPlan({ slots: [buildSlot()] }, toInstant(MONDAY, "09:30").getTime());

  expect(first).toMatchObject({ kind: "afterClass", occurrence: { date: MONDAY } });
});

it("skips a class on a holiday", () => {
  const [first] = createPlan({
    slots: [buildSlot()],
    holidays: [{ id: MONDAY, date: MONDAY, name: "Holi" }],
  });

  expect(first).toMatchObject({ occurrence: { date: NEXT_MONDAY } });
});

it("skips a marked class", () => {
  const [first] = createPlan({
    slots: [buildSlot()],
    isClassMarked: (id) => id === `slot-1_${MONDAY}`,
  });

  expect(first).toMatchObject({ occurrence: { date: NEXT_MONDAY } });
});

it.each(["taskReminder", "beforeClass", "afterClass"])(
  "plans only %s when the other kinds are disabled",
  (kind) => {
    const enabledKinds = {
      taskReminder: false,
      beforeClass: false,
      afterClass: false,
      [kind]: true,
    };

    const plan = createPlan({ tasks: buildDailyTasks(1), slots: [buildSlot()], enabledKinds });

    expect(new Set(plan.map((planned) => planned.kind))).toEqual(new Set([kind]));
  },
);
