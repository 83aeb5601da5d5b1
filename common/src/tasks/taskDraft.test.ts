import fc from "fast-check";
import { buildTask } from "../../../dev/fixtures/buildTask";
import { DAY_MS, HOUR_MS } from "../dates/durations";
import { toInstant } from "../dates/localDate";
import { createTaskDraft, findReminderError, resolveTaskTimes, toTaskDraft } from "./taskDraft";

const NOW = toInstant("2027-02-10", "11:30").getTime();
const DUE_AT = toInstant("2027-02-12", "17:00").getTime();

describe("resolveTaskTimes", () => {
  it("makes a new task due at the end of tomorrow, with no reminder", () => {
    expect(resolveTaskTimes(createTaskDraft(NOW))).toEqual({
      dueAt: toInstant("2027-02-11", "23:59").getTime(),
      remindAt: null,
    });
  });

  it("moves a preset reminder with the due date", () => {
    const task = buildTask({ dueAt: DUE_AT, remindAt: DUE_AT - HOUR_MS });

    const { remindAt } = resolveTaskTimes({ ...toTaskDraft(task), dueDate: "2027-02-15" }, task);

    expect(remindAt).toBe(toInstant("2027-02-15", "16:00").getTime());
  });

  it("keeps a custom reminder when the due date moves", () => {
    const task = buildTask({ dueAt: DUE_AT, remindAt: DUE_AT - 5 * HOUR_MS });

    const { remindAt } = resolveTaskTimes({ ...toTaskDraft(task), dueDate: "2027-02-15" }, task);

    expect(remindAt).toBe(task.remindAt);
  });

  it("keeps the exact instants of an unedited task", () => {
    const instantArbitrary = fc.integer({ min: NOW, max: NOW + 365 * DAY_MS });
    const property = fc.property(
      instantArbitrary,
      fc.option(instantArbitrary),
      (dueAt, remindAt) => {
        const task = buildTask({ dueAt, remindAt });

        expect(resolveTaskTimes(toTaskDraft(task), task)).toEqual({ dueAt, remindAt });
      },
    );

    fc.assert(property, { seed: 3 });
  });
});

describe("findReminderError", () => {
  const pastTimes = { dueAt: DUE_AT, remindAt: NOW - HOUR_MS };

  it("accepts a reminder at the due time", () => {
    expect(findReminderError({ dueAt: DUE_AT, remindAt: DUE_AT }, NOW)).toBeNull();
  });

  it("rejects a reminder after the due time", () => {
    expect(findReminderError({ dueAt: DUE_AT, remindAt: DUE_AT + 1 }, NOW)).toBe(
      "reminderAfterDue",
    );
  });

  it("rejects a new reminder in the past", () => {
    expect(findReminderError(pastTimes, NOW)).toBe("reminderInPast");
  });

  it("accepts an unchanged reminder in the past", () => {
    expect(findReminderError(pastTimes, NOW, pastTimes)).toBeNull();
  });
});
