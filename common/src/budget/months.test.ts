import { countRemainingDays, listMonthDates, shiftMonth } from "./months";

it("shifts across a year", () => {
  expect(shiftMonth("2027-01", -1)).toBe("2026-12");
});

it.each([
  ["2027-02-10", 19],
  ["2027-12-31", 1],
])("counts the days left on %s as %d", (date, expectedCount) => {
  expect(countRemainingDays(date)).toBe(expectedCount);
});

it("lists a leap day", () => {
  expect(listMonthDates("2028-02").at(-1)).toBe("2028-02-29");
});
