import { buildSlot } from "../../../dev/fixtures/buildRecords";
import { toClassTime, type ClassTime } from "./classTime";
import { editSeries } from "./editSeries";
import { createEdit, type Schedule } from "./schedule";
import {
  CONTEXT,
  listClassDates,
  listClasses,
  listMarkDates,
  MARKED_MONDAYS,
  MARKED_SCHEDULE,
  MONDAY_SLOT,
  WEEK_5_MONDAY,
} from "./test/scheduleFixtures";

function editLastSlot(
  schedule: Schedule,
  changes: Partial<ClassTime>,
  fromDate: string | null,
  context = CONTEXT,
) {
  const slot = schedule.slots.at(-1) ?? MONDAY_SLOT;
  const time = { ...toClassTime(slot, context.firstWeekday), ...changes };
  return editSeries(schedule, { slot, time, fromDate }, context);
}

describe("a Monday class with 4 marks that moves to Wednesday in week 5", () => {
  const moved = editLastSlot(MARKED_SCHEDULE, { weekday: 3 }, WEEK_5_MONDAY);

  it("keeps its 4 marks", () => {
    expect(moved.marks).toEqual(MARKED_SCHEDULE.marks);
  });

  it("gains no Wednesdays before week 5", () => {
    expect(listClassDates(moved, "2027-02-14")).toEqual([
      ...MARKED_MONDAYS,
      "2027-02-03",
      "2027-02-10",
    ]);
  });

  it("keeps both weekdays when the room of all classes changes", () => {
    const edited = editLastSlot(moved, { room: "Hall 9" }, null);

    expect(edited.slots).toMatchObject([
      { weekday: 1, room: "Hall 9" },
      { weekday: 3, room: "Hall 9" },
    ]);
  });
});

describe("editing from a date", () => {
  it("leaves the time of earlier classes", () => {
    const edited = editLastSlot(MARKED_SCHEDULE, { start: "08:00" }, "2027-01-18");

    const startTimes = listClasses(edited, "2027-01-31").map(({ slot }) => slot.start);

    expect(startTimes).toEqual(["09:00", "09:00", "08:00", "08:00"]);
  });

  it("keeps alternate weeks when the date is in an off week", () => {
    const schedule = { slots: [buildSlot({ intervalWeeks: 2 })], marks: [] };

    const edited = editLastSlot(schedule, { room: "Lab 1" }, "2027-01-11");

    expect(listClassDates(edited)).toEqual(listClassDates(schedule));
  });

  it("makes only the later marks of a lab count as 2", () => {
    const edited = editLastSlot(MARKED_SCHEDULE, { attendanceWeight: 2 }, "2027-01-18");

    expect(edited.marks.map((mark) => mark.attendanceWeight)).toEqual([1, 1, 2, 2]);
  });
});

describe("editing all classes", () => {
  it("moves each mark to the new weekday of its week", () => {
    const edited = editLastSlot(MARKED_SCHEDULE, { weekday: 2 }, null);

    expect(listMarkDates(edited)).toEqual(["2027-01-05", "2027-01-12", "2027-01-19", "2027-01-26"]);
  });

  it("reports a mark that would move into the future as cleared", () => {
    const edited = editLastSlot(MARKED_SCHEDULE, { weekday: 2 }, null, {
      ...CONTEXT,
      today: "2027-01-25",
    });

    expect(createEdit(MARKED_SCHEDULE, edited).clearedMarkCount).toBe(1);
  });

  it("reports a mark that would move onto a holiday as cleared", () => {
    const holidays = [{ id: "2027-01-26", date: "2027-01-26", name: "Republic Day" }];

    const edited = editLastSlot(MARKED_SCHEDULE, { weekday: 2 }, null, { ...CONTEXT, holidays });

    expect(createEdit(MARKED_SCHEDULE, edited).clearedMarkCount).toBe(1);
  });

  it("reports the marks of off weeks as cleared when the class becomes fortnightly", () => {
    const edited = editLastSlot(MARKED_SCHEDULE, { intervalWeeks: 2 }, null);

    expect(createEdit(MARKED_SCHEDULE, edited).clearedMarkCount).toBe(2);
  });

  it("keeps a removed week removed on the new weekday", () => {
    const schedule = { slots: [buildSlot({ excludedDates: ["2027-01-11"] })], marks: [] };

    const edited = editLastSlot(schedule, { weekday: 2 }, null);

    expect(listClassDates(edited, "2027-01-24")).toEqual(["2027-01-05", "2027-01-19"]);
  });

  it("adds no classes to the gap between two slots of an imported series", () => {
    const slots = [
      buildSlot({ termEnd: "2027-01-11" }),
      buildSlot({
        id: "slot-2",
        seriesId: MONDAY_SLOT.seriesId,
        termStart: "2027-02-01",
        termEnd: "2027-02-08",
      }),
    ];

    const edited = editLastSlot({ slots, marks: [] }, { weekday: 2 }, null);

    expect(listClassDates(edited)).toEqual([
      "2027-01-05",
      "2027-01-12",
      "2027-02-02",
      "2027-02-09",
    ]);
  });

  it("keeps a first class that an import stored as a one-off slot", () => {
    const slots = [
      buildSlot({ termEnd: "2027-01-04" }),
      buildSlot({
        id: "slot-2",
        seriesId: MONDAY_SLOT.seriesId,
        termStart: "2027-01-11",
        termEnd: "2027-01-18",
      }),
    ];

    const edited = editLastSlot({ slots, marks: [] }, { weekday: 2 }, null);

    expect(listClassDates(edited)).toEqual(["2027-01-05", "2027-01-12", "2027-01-19"]);
  });

  it("starts in week 1 when an even-week class becomes weekly", () => {
    const schedule = {
      slots: [buildSlot({ intervalWeeks: 2, termStart: "2027-01-11" })],
      marks: [],
    };

    const edited = editLastSlot(schedule, { intervalWeeks: 1 }, null);

    expect(listClassDates(edited, "2027-01-31")).toEqual(MARKED_MONDAYS);
  });

  it("keeps the weeks of a class that runs for part of the term", () => {
    const schedule = {
      slots: [buildSlot({ termStart: "2027-02-01", termEnd: "2027-02-08" })],
      marks: [],
    };

    expect(listClassDates(editLastSlot(schedule, { weekday: 5 }, null))).toEqual([
      "2027-02-05",
      "2027-02-12",
    ]);
  });
});
