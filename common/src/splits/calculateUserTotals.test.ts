import { buildSplitGroup } from "../../../dev/fixtures/buildMoney";
import { calculateUserTotals } from "./calculateUserTotals";

function buildGroupWithBalance(balance: number, currency: string) {
  return { ...buildSplitGroup(), currency, balances: { a: balance, b: -balance } };
}

it("totals each currency separately", () => {
  const groups = [
    buildGroupWithBalance(500, "INR"),
    buildGroupWithBalance(7, "JPY"),
    buildGroupWithBalance(-200, "INR"),
  ];

  expect(calculateUserTotals(groups, "user-1")).toEqual([
    { currency: "INR", credit: 500, debt: 200 },
    { currency: "JPY", credit: 7, debt: 0 },
  ]);
});

it("omits a currency in which the user is settled up", () => {
  expect(calculateUserTotals([buildGroupWithBalance(500, "INR")], "user-3")).toEqual([]);
});
