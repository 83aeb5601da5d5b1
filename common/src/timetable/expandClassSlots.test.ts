import { buildSlot } from "../../../dev/fixtures/buildRecords";
import { expandClassSlots } from "./expandClassSlots";
import { evaluateInTimeZone } from "./test/evaluateInTimeZone";
import type { ClassSlot, Holiday } from "./timetableRecords";

const JANUARY = { startDate: "2027-01-01", endDate: "2027-01-31" };

function listDays(slots: ClassSlot[], holidays: Holiday[] = [], range = JANUARY): number[] {
  return expandClassSlots(slots, holidays, range).map(({ date }) => Number(date.slice(8)));
}

describe("expandClassSlots", () => {
  it("repeats a slot every week from the start of its term", () => {
    expect(listDays([buildSlot()])).toEqual([4, 11, 18, 25]);
  });

  it("keeps alternate weeks when the range starts in an off week", () => {
    const range = { ...JANUARY, startDate: "2027-01-11" };

    expect(listDays([buildSlot({ intervalWeeks: 2 })], [], range)).toEqual([18]);
  });

  it("alternates two classes that share a time", () => {
    const slots = [
      buildSlot({ id: "odd", intervalWeeks: 2 }),
      buildSlot({ id: "even", intervalWeeks: 2, termStart: "2027-01-11" }),
    ];

    const slotIds = expandClassSlots(slots, [], JANUARY).map(({ slot }) => slot.id);

    expect(slotIds).toEqual(["odd", "even", "odd", "even"]);
  });

  it("skips excluded dates", () => {
    expect(listDays([buildSlot({ excludedDates: ["2027-01-11"] })])).toEqual([4, 18, 25]);
  });

  it("skips holidays", () => {
    const holiday = { id: "2027-01-18", date: "2027-01-18", name: "Founders’ Day" };

    expect(listDays([buildSlot()], [holiday])).toEqual([4, 11, 25]);
  });

  it("uses the later slot where concurrent edits left a series with two on a date", () => {
    const laterSlot = buildSlot({ id: "later", seriesId: "slot-1", termStart: "2027-01-18" });

    const slotIds = expandClassSlots([laterSlot, buildSlot()], [], JANUARY).map(
      ({ slot }) => slot.id,
    );

    expect(slotIds).toEqual(["slot-1", "slot-1", "later", "later"]);
  });
});

describe("a 9:00 class across a DST change", () => {
  function listStartInstants(timeZone: string, startDate: string, endDate: string): unknown {
    return evaluateInTimeZone(
      timeZone,
      `const { toInstant } = require("./dates/localDate.ts");
      const { expandClassSlots } = require("./timetable/expandClassSlots.ts");
      const slots = ${JSON.stringify([buildSlot()])};
      const classes = expandClassSlots(slots, [], ${JSON.stringify({ startDate, endDate })});
      return classes.map(({ date, slot }) => toInstant(date, slot.start));`,
    );
  }

  it("stays at 9:00 when the clocks go forward in New York", () => {
    expect(listStartInstants("America/New_York", "2027-03-08", "2027-03-15")).toEqual([
      "2027-03-08T14:00:00.000Z",
      "2027-03-15T13:00:00.000Z",
    ]);
  });

  it("stays at 9:00 when the clocks go back in Auckland", () => {
    expect(listStartInstants("Pacific/Auckland", "2027-03-29", "2027-04-05")).toEqual([
      "2027-03-28T20:00:00.000Z",
      "2027-04-04T21:00:00.000Z",
    ]);
  });
});
