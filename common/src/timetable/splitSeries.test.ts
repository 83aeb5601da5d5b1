import { createEdit, EMPTY_SCHEDULE } from "./schedule";
import { removeSeries } from "./splitSeries";
import {
  listClassDates,
  MARKED_MONDAYS,
  MARKED_SCHEDULE,
  MONDAY_SLOT,
  WEEK_5_MONDAY,
} from "./test/scheduleFixtures";

describe("removeSeries", () => {
  it("keeps the classes before the date", () => {
    const result = removeSeries(MARKED_SCHEDULE, MONDAY_SLOT.seriesId, WEEK_5_MONDAY);

    expect(listClassDates(result)).toEqual(MARKED_MONDAYS);
  });

  it("reports the marks from the date onward as cleared", () => {
    const result = removeSeries(MARKED_SCHEDULE, MONDAY_SLOT.seriesId, "2027-01-18");

    expect(createEdit(MARKED_SCHEDULE, result).clearedMarkCount).toBe(2);
  });

  it("removes every class and mark without a date", () => {
    expect(removeSeries(MARKED_SCHEDULE, MONDAY_SLOT.seriesId, null)).toEqual(EMPTY_SCHEDULE);
  });

  it("leaves other series", () => {
    expect(removeSeries(MARKED_SCHEDULE, "other-series", null)).toEqual(MARKED_SCHEDULE);
  });
});
