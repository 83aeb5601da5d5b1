import { editOccurrence, removeOccurrence } from "./editOccurrence";
import { createOccurrence } from "./expandClassSlots";
import { createEdit } from "./schedule";
import {
  CONTEXT,
  listClassDates,
  listClasses,
  listMarkDates,
  MARKED_SCHEDULE,
  MONDAY_SLOT,
} from "./test/scheduleFixtures";

const SECOND_CLASS = createOccurrence(MONDAY_SLOT, "2027-01-11");

function moveSecondClass(date: string) {
  const values = { date, start: "15:00", end: "16:00", room: null, attendanceWeight: 1 };
  return editOccurrence(MARKED_SCHEDULE, SECOND_CLASS, values, CONTEXT);
}

describe("editOccurrence", () => {
  it("changes the time of that class only", () => {
    const classes = listClasses(moveSecondClass("2027-01-11"), "2027-01-18");

    expect(classes.map(({ slot }) => slot.start)).toEqual(["09:00", "15:00", "09:00"]);
  });

  it("keeps the id of the mark when the date stays", () => {
    const { changes } = createEdit(MARKED_SCHEDULE, moveSecondClass("2027-01-11"));

    expect(changes.attendanceMarks?.removeIds).toEqual([]);
  });

  it("moves the mark with the class", () => {
    expect(listMarkDates(moveSecondClass("2027-01-14"))).toEqual([
      "2027-01-04",
      "2027-01-14",
      "2027-01-18",
      "2027-01-25",
    ]);
  });

  it("keeps both marks when the class moves to the day of the next one", () => {
    const { marks } = moveSecondClass("2027-01-18");

    expect(new Set(marks.map((mark) => mark.id)).size).toBe(4);
  });

  it("reports the mark as cleared when the class moves into the future", () => {
    expect(createEdit(MARKED_SCHEDULE, moveSecondClass("2027-03-03")).clearedMarkCount).toBe(1);
  });
});

describe("removeOccurrence", () => {
  const result = removeOccurrence(MARKED_SCHEDULE, SECOND_CLASS);

  it("removes that class only", () => {
    expect(listClassDates(result, "2027-01-18")).toEqual(["2027-01-04", "2027-01-18"]);
  });

  it("removes its mark only", () => {
    expect(listMarkDates(result)).toEqual(["2027-01-04", "2027-01-18", "2027-01-25"]);
  });
});
