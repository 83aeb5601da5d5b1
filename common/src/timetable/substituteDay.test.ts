import { buildMark, buildSlot } from "../../../dev/fixtures/buildRecords";
import { listRegularSlots } from "./regularSlots";
import { createEdit, type Schedule } from "./schedule";
import { substituteDay } from "./substituteDay";
import { listClasses, MARKED_SCHEDULE, MONDAY_SLOT } from "./test/scheduleFixtures";

const [MONDAY, THURSDAY, SATURDAY] = ["2027-01-11", "2027-01-14", "2027-01-16"];
const SCHEDULE: Schedule = {
  marks: MARKED_SCHEDULE.marks,
  slots: [
    MONDAY_SLOT,
    buildSlot({
      id: "lab",
      subjectId: "physics",
      weekday: 4,
      start: "14:00",
      end: "16:00",
      attendanceWeight: 2,
    }),
    buildSlot({ id: "odd-weeks", subjectId: "design", weekday: 4, intervalWeeks: 2 }),
  ],
};

function followDay(schedule: Schedule, date: string, sourceDate: string): Schedule {
  return substituteDay(schedule, date, listRegularSlots(schedule.slots, sourceDate));
}

function listDaySlots(schedule: Schedule, date: string) {
  return listClasses(schedule)
    .filter((occurrence) => occurrence.date === date)
    .map(({ slot }) => slot);
}

describe("a Saturday that follows Thursday's timetable", () => {
  const result = followDay(SCHEDULE, SATURDAY, THURSDAY);

  it("has the classes of that week's Thursday", () => {
    expect(listDaySlots(result, SATURDAY)).toMatchObject([
      { subjectId: "physics", start: "14:00", attendanceWeight: 2 },
    ]);
  });

  it("changes no other day", () => {
    expect(listClasses(result).filter(({ date }) => date !== SATURDAY)).toEqual(
      listClasses(SCHEDULE),
    );
  });

  it("keeps its classes and marks when applied twice", () => {
    const marks = listDaySlots(result, SATURDAY).map(({ seriesId }) =>
      buildMark({ seriesId, date: SATURDAY }),
    );
    const marked = { ...result, marks };

    expect(followDay(marked, SATURDAY, THURSDAY)).toEqual(marked);
  });
});

describe("a Monday that follows Thursday's timetable", () => {
  const result = followDay(SCHEDULE, MONDAY, THURSDAY);

  it("loses its own classes", () => {
    expect(listDaySlots(result, MONDAY).map((slot) => slot.subjectId)).toEqual(["physics"]);
  });

  it("reports the marks of its own classes as cleared", () => {
    expect(createEdit(SCHEDULE, result).clearedMarkCount).toBe(1);
  });

  it("is restored by following its own weekday", () => {
    expect(listClasses(followDay(result, MONDAY, MONDAY))).toEqual(listClasses(SCHEDULE));
  });
});
