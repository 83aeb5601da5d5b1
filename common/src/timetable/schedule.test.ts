import fc from "fast-check";
import { addDaysToDate } from "../dates/localDate";
import { changeTermDates } from "../terms/changeTermDates";
import { toClassTime } from "./classTime";
import { editOccurrence, removeOccurrence } from "./editOccurrence";
import { editSeries } from "./editSeries";
import { listAllSlotDates } from "./recurrence";
import { listRegularSlots } from "./regularSlots";
import { createEdit, type Schedule } from "./schedule";
import { removeSeries } from "./splitSeries";
import { substituteDay } from "./substituteDay";
import { CONTEXT, listClasses, MARKED_SCHEDULE, TERM } from "./test/scheduleFixtures";
import { classSlotSchema } from "./timetableRecords";

const stepArbitrary = fc.record({
  kind: fc.constantFrom(
    "move",
    "remove",
    "editRoom",
    "reschedule",
    "end",
    "substitute",
    "resizeTerm",
  ),
  classIndex: fc.nat(6),
  dayOffset: fc.integer({ min: -7, max: 7 }),
  weekday: fc.nat(6),
  intervalWeeks: fc.integer({ min: 1, max: 2 }),
  appliesToAll: fc.boolean(),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyStep(schedule: Schedule, step: Step): Schedule {
  const occurrence = listClasses(schedule)[step.classIndex];
  if (!occurrence) return schedule;

  const { slot, date } = occurrence;
  const { weekday, intervalWeeks } = step;
  const otherDate = addDaysToDate(date, step.dayOffset);
  const fromDate = step.appliesToAll ? null : otherDate;
  const time = toClassTime(slot, CONTEXT.firstWeekday);
  switch (step.kind) {
    case "move":
      return editOccurrence(schedule, occurrence, { ...time, date: otherDate }, CONTEXT);
    case "remove":
      return removeOccurrence(schedule, occurrence);
    case "editRoom":
      return editSeries(schedule, { slot, fromDate, time: { ...time, room: otherDate } }, CONTEXT);
    case "reschedule":
      return editSeries(
        schedule,
        { slot, fromDate, time: { ...time, weekday, intervalWeeks } },
        CONTEXT,
      );
    case "end":
      return removeSeries(schedule, slot.seriesId, otherDate);
    case "substitute":
      return substituteDay(
        schedule,
        date,
        listRegularSlots(schedule.slots, addDaysToDate(date, weekday)),
      );
    case "resizeTerm":
      return changeTermDates(schedule, TERM, { ...TERM, startDate: otherDate });
  }
}

function checkEditedSchedules(assertSchedule: (schedule: Schedule) => void): void {
  const property = fc.property(fc.array(stepArbitrary, { maxLength: 6 }), (steps) =>
    assertSchedule(steps.reduce(applyStep, MARKED_SCHEDULE)),
  );
  fc.assert(property, { seed: 2027, numRuns: 500 });
}

describe("any sequence of edits", () => {
  it("leaves every mark on a class of its own", () => {
    checkEditedSchedules((schedule) => {
      const markIds = schedule.marks.map(({ id }) => id);

      expect(listClasses(schedule).filter(({ id }) => markIds.includes(id))).toHaveLength(
        markIds.length,
      );
    });
  });

  it("never gives a series two classes on one date", () => {
    checkEditedSchedules((schedule) => {
      expect(schedule.slots.flatMap(listAllSlotDates)).toHaveLength(listClasses(schedule).length);
    });
  });

  it("produces valid slots with distinct ids", () => {
    checkEditedSchedules(({ slots }) => {
      expect(new Set(slots.map((slot) => classSlotSchema.parse(slot).id)).size).toBe(slots.length);
    });
  });
});

describe("createEdit", () => {
  it("writes nothing for an unchanged schedule", () => {
    expect(createEdit(MARKED_SCHEDULE, MARKED_SCHEDULE).changes).toEqual({
      classSlots: { save: [], removeIds: [] },
      attendanceMarks: { save: [], removeIds: [] },
    });
  });
});
