import { buildSlot } from "../../../dev/fixtures/buildRecords";
import type { DateRange } from "../dates/localDate";
import { createEdit } from "../timetable/schedule";
import { listClassDates, MARKED_SCHEDULE, TERM } from "../timetable/test/scheduleFixtures";
import type { ClassSlot } from "../timetable/timetableRecords";
import { changeTermDates } from "./changeTermDates";

const LONGER_TERM = { startDate: "2026-12-14", endDate: "2027-05-14" };

function listChangedDates(slot: ClassSlot, dates: Partial<DateRange>) {
  return listClassDates(changeTermDates({ slots: [slot], marks: [] }, TERM, { ...TERM, ...dates }));
}

describe("changeTermDates", () => {
  it("extends a full-term class at both ends", () => {
    const dates = listChangedDates(buildSlot(), LONGER_TERM);

    expect([dates[0], dates.at(-1)]).toEqual(["2026-12-14", "2027-05-10"]);
  });

  it.each([
    ["2026-12-28", "2027-01-04"],
    ["2026-12-21", "2026-12-21"],
    ["2027-01-11", "2027-01-18"],
  ])("keeps alternate weeks when the term starts on %s", (startDate, expectedFirstDate) => {
    expect(listChangedDates(buildSlot({ intervalWeeks: 2 }), { startDate })[0]).toBe(
      expectedFirstDate,
    );
  });

  it("does not extend a class that runs for part of the term", () => {
    const slot = buildSlot({ termStart: "2027-02-01", termEnd: "2027-02-08" });

    expect(listChangedDates(slot, LONGER_TERM)).toEqual(["2027-02-01", "2027-02-08"]);
  });

  it("does not extend a one-off class in the first week", () => {
    expect(listChangedDates(buildSlot({ termEnd: "2027-01-04" }), LONGER_TERM)).toEqual([
      "2027-01-04",
    ]);
  });

  it("drops a one-off class before the new start", () => {
    expect(
      listChangedDates(buildSlot({ termEnd: "2027-01-04" }), { startDate: "2027-01-05" }),
    ).toEqual([]);
  });

  it("reports the marks outside the new dates as cleared", () => {
    const result = changeTermDates(MARKED_SCHEDULE, TERM, {
      startDate: "2027-01-11",
      endDate: "2027-01-24",
    });

    expect(createEdit(MARKED_SCHEDULE, result).clearedMarkCount).toBe(2);
  });
});
