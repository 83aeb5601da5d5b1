import { calculateBudgetStatus, calculateDailyAllowance } from "./calculateBudgetStatus";

it.each([
  [7999, "normal"],
  [8000, "warning"],
  [10_000, "warning"],
  [10_001, "over"],
])("rates %d of 10000 as %s", (spentAmount, expectedLevel) => {
  expect(calculateBudgetStatus(10_000, spentAmount).level).toBe(expectedLevel);
});

it("returns a negative remaining amount above the limit", () => {
  expect(calculateBudgetStatus(400_000, 458_000).remainingAmount).toBe(-58_000);
});

it.each([
  [742_000, 19, "INR", 39_000],
  [10_000, 3, "EUR", 3333],
  [1000, 3, "JPY", 333],
  [-100, 3, "EUR", 0],
])("spreads %d over %d days in %s as %d", (remainingAmount, dayCount, currency, expected) => {
  expect(calculateDailyAllowance(remainingAmount, dayCount, currency)).toBe(expected);
});
