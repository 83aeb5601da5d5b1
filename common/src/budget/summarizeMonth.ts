import { sumAmounts } from "../money/amount";
import type { Budget, Expense } from "./budgetRecords";
import { calculateBudgetStatus, type BudgetStatus } from "./calculateBudgetStatus";

export interface MonthSummary {
  currency: string;
  /** Null while the month has no limit. */
  status: BudgetStatus | null;
  spentAmount: number;
  /** The expenses in `currency`. */
  expenses: Expense[];
  /** The expenses in other currencies, which count towards no limit. */
  foreignExpenses: Expense[];
}

/** Without a budget, a month is in `deviceCurrency` unless all its spending is in another one. */
function getMonthCurrency(expenses: readonly Expense[], deviceCurrency: string): string {
  const [currency, ...otherCurrencies] = new Set(expenses.map((expense) => expense.currency));
  return currency && otherCurrencies.length === 0 ? currency : deviceCurrency;
}

export function summarizeMonth(
  budget: Budget | null,
  monthExpenses: readonly Expense[],
  deviceCurrency: string,
): MonthSummary {
  const currency = budget?.currency ?? getMonthCurrency(monthExpenses, deviceCurrency);
  const expenses = monthExpenses.filter((expense) => expense.currency === currency);
  const spentAmount = sumAmounts(expenses);
  return {
    currency,
    status: budget && calculateBudgetStatus(budget.limit, spentAmount),
    spentAmount,
    expenses,
    foreignExpenses: monthExpenses.filter((expense) => expense.currency !== currency),
  };
}
