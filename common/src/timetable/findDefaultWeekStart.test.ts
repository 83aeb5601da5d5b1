import { buildSlot, buildTerm } from "../../../dev/fixtures/buildRecords";
import { MONDAY, SATURDAY } from "../dates/weekdays";
import { findDefaultWeekStart } from "./findDefaultWeekStart";

it.each([
  ["the current week on a Friday", MONDAY, "2027-01-15", "2027-01-11"],
  ["the next week on a Saturday without classes", MONDAY, "2027-01-16", "2027-01-18"],
  ["the current week on a Saturday with a class", SATURDAY, "2027-01-16", "2027-01-11"],
  ["the first week before the term", MONDAY, "2026-12-01", "2027-01-04"],
  ["the last week on the Saturday after the term", MONDAY, "2027-05-01", "2027-04-26"],
])("returns %s", (_description, weekday, today, expectedWeekStart) => {
  const timetable = { term: buildTerm(), slots: [buildSlot({ weekday })], holidays: [] };

  expect(findDefaultWeekStart(timetable, today, MONDAY)).toBe(expectedWeekStart);
});
