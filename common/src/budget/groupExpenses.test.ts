import { buildExpense } from "../../../dev/fixtures/buildMoney";
import { groupByCategory, groupByDate } from "./groupExpenses";

const EXPENSES = [
  buildExpense({ id: "1", date: "2027-02-01", category: "food", amount: 40 }),
  buildExpense({ id: "2", date: "2027-02-03", category: "fun", amount: 50 }),
  buildExpense({ id: "3", date: "2027-02-03", category: "food", amount: 20 }),
];

it("orders categories by their total", () => {
  expect(groupByCategory(EXPENSES)).toMatchObject([
    { key: "food", amount: 60 },
    { key: "fun", amount: 50 },
  ]);
});

it("orders dates from the newest", () => {
  expect(groupByDate(EXPENSES)).toMatchObject([
    { key: "2027-02-03", amount: 70 },
    { key: "2027-02-01", amount: 40 },
  ]);
});
