import { buildBudget } from "../../../dev/fixtures/buildMoney";
import { findCarriedOverBudget, resolveBudget } from "./resolveBudget";

const BUDGETS = [
  buildBudget({ month: "2026-09", limit: 100 }),
  buildBudget({ month: "2027-03", limit: 300 }),
  buildBudget({ month: "2026-11", limit: 200 }),
];

it("starts a new month with the last limit", () => {
  expect(resolveBudget(BUDGETS, "2027-02")).toEqual(buildBudget({ month: "2027-02", limit: 200 }));
});

it("prefers a month's own limit", () => {
  expect(resolveBudget(BUDGETS, "2027-03")?.limit).toBe(300);
});

it("returns null before the first limit", () => {
  expect(resolveBudget(BUDGETS, "2026-08")).toBeNull();
});

it("keeps the following month's limit when a past month is edited", () => {
  expect(findCarriedOverBudget(BUDGETS, "2026-11", "2027-01")).toEqual(
    buildBudget({ month: "2026-12", limit: 200 }),
  );
});

it("lets an edit of the current month carry over", () => {
  expect(findCarriedOverBudget(BUDGETS, "2027-01", "2027-01")).toBeNull();
});
