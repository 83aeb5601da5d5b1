import type { Expense } from "@quadmate/common/budget/budgetRecords";
import { shiftMonth, toMonth } from "@quadmate/common/budget/months";
import { toLocalDate } from "@quadmate/common/dates/localDate";
import { act, screen } from "@testing-library/react-native";
import Toast from "react-native-toast-message";
import { createStore } from "zustand/vanilla";
import { buildBudget, buildExpense } from "../../../../dev/fixtures/buildMoney";
import { fillField } from "../../../test/fillField";
import { pressControl } from "../../../test/pressControl";
import { renderApp, type RenderOptions } from "../../../test/renderApp";
import type { DateTimeDialogProps } from "../../interfaces/CoreServices";

const TODAY = toLocalDate(Date.now());
const MONEY_TAB = { name: "Tabs", params: { screen: "Money" } } as const;
const EXPENSE_EDIT_ROUTE = { name: "ExpenseForm", params: { expenseId: "expense-1" } } as const;

/** The limit of 1,000.00 is carried over from last month. */
function renderBudget(route: RenderOptions["route"], expense: Partial<Expense> = {}) {
  const budget = buildBudget({ month: shiftMonth(toMonth(TODAY), -1), limit: 100_000 });
  const expenses = { save: [buildExpense({ date: TODAY, ...expense })] };
  return renderApp({ route, records: { budgets: { save: [budget] }, expenses } });
}

describe("budget", () => {
  it.each([
    [79_999, /Budget left.*₹200\.01/],
    [80_000, /Running low.*₹200/],
    [100_001, /Over budget.*₹0\.01/],
  ])("shows spending of %d on Today as %s", async (amount, expectedName) => {
    await renderBudget({ name: "Tabs" }, { amount });

    expect(await screen.findByRole("button", { name: /budget|Running/i })).toHaveTextContent(
      expectedName,
    );
  });

  it("lists an expense in another currency apart from the budget", async () => {
    await renderBudget(MONEY_TAB, { currency: "EUR" });

    expect(await screen.findByText("In EUR, not counted above")).toBeOnTheScreen();
  });

  it("shows a skeleton while the limit has been downloaded but the expenses have not", async () => {
    const deviceState = createStore(() => ({ isOnline: true, isForeground: true }));
    const budgets = { save: [buildBudget({ month: toMonth(TODAY) })] };

    await renderApp({ route: MONEY_TAB, records: { budgets }, services: { deviceState } });

    expect(await screen.findAllByLabelText("Loading")).not.toHaveLength(0);
  });

  it("states why an amount is refused", async () => {
    await renderBudget({ name: "ExpenseForm" });

    await fillField("Amount", "12.345");
    await pressControl("button", "Save expense");

    expect(await screen.findByText("INR has only 2 decimals.")).toBeOnTheScreen();
  });

  it("hides the previous expense's Undo toast when the form opens again", async () => {
    await renderBudget({ name: "ExpenseForm" });
    await fillField("Amount", "12");
    await pressControl("button", "Save expense");
    const hideToast = jest.spyOn(Toast, "hide");

    await pressControl("button", "Add expense");

    expect(hideToast).toHaveBeenCalled();
  });

  it("compares an expense's currency with the budget of the month that is picked", async () => {
    const pastMonth = "2020-01";
    const budgets = {
      save: [
        buildBudget({ month: pastMonth, currency: "EUR" }),
        buildBudget({ month: toMonth(TODAY) }),
      ],
    };
    const DateTimeDialog = jest.fn<null, [DateTimeDialogProps]>(() => null);
    await renderApp({
      route: { name: "ExpenseForm" },
      records: { budgets },
      services: { DateTimeDialog },
    });

    await pressControl("button", /^Date/);
    act(() => DateTimeDialog.mock.lastCall?.[0].onConfirm(new Date(`${pastMonth}-15`)));

    expect(screen.getByText(/^Your budget is in EUR/)).toBeOnTheScreen();
  });

  it("deletes an expense", async () => {
    const { records } = await renderBudget(EXPENSE_EDIT_ROUTE);

    await pressControl("button", "Delete expense");

    expect(records.listRecords("expenses")).toEqual([]);
  });

  it("restores a deleted expense with Undo", async () => {
    const { records } = await renderBudget(EXPENSE_EDIT_ROUTE);
    await pressControl("button", "Delete expense");

    await pressControl("button", "Undo");

    expect(records.listRecords("expenses")).toEqual([buildExpense({ date: TODAY })]);
  });

  it("saves a month's limit", async () => {
    const month = toMonth(TODAY);
    const { records } = await renderBudget({ name: "BudgetLimitForm", params: { month } });

    await fillField("Monthly limit", "₹1,00,000");
    await pressControl("button", "Save limit");

    expect(records.getRecord("budgets", month)).toEqual(buildBudget({ month, limit: 10_000_000 }));
  });
});
