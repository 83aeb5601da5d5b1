import { buildBudget, buildExpense } from "../../../dev/fixtures/buildMoney";
import { summarizeMonth } from "./summarizeMonth";

const INR_EXPENSE = buildExpense({ id: "inr", amount: 300 });
const EUR_EXPENSE = buildExpense({ id: "eur", amount: 50, currency: "EUR" });

it("subtracts only the expenses in the budget's currency", () => {
  const summary = summarizeMonth(buildBudget({ limit: 1000 }), [INR_EXPENSE, EUR_EXPENSE], "EUR");

  expect(summary.status?.remainingAmount).toBe(700);
});

it("lists the expenses in other currencies separately", () => {
  const summary = summarizeMonth(buildBudget(), [INR_EXPENSE, EUR_EXPENSE], "EUR");

  expect(summary.foreignExpenses).toEqual([EUR_EXPENSE]);
});

it("uses the device's currency for a blank month", () => {
  expect(summarizeMonth(null, [], "JPY")).toMatchObject({ currency: "JPY", status: null });
});

it("uses the currency of most expenses in a month without a budget", () => {
  expect(summarizeMonth(null, [EUR_EXPENSE, INR_EXPENSE, INR_EXPENSE], "JPY").currency).toBe("INR");
});

it("prefers the device's currency to one with as many expenses", () => {
  expect(summarizeMonth(null, [EUR_EXPENSE, INR_EXPENSE], "INR").currency).toBe("INR");
});
