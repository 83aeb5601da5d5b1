import { groupBy } from "../collections/groupBy";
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

/** `deviceCurrency` wins a tie. */
function findMostUsedCurrency(expenses: readonly Expense[], deviceCurrency: string): string {
  const expensesByCurrency = groupBy(expenses, (expense) => expense.currency);
  const countExpenses = (currency: string) => expensesByCurrency.get(currency)?.length ?? 0;

  let mostUsedCurrency = deviceCurrency;
  for (const currency of [...expensesByCurrency.keys()].sort()) {
    if (countExpenses(currency) > countExpenses(mostUsedCurrency)) mostUsedCurrency = currency;
  }
  return mostUsedCurrency;
}

export function summarizeMonth(
  budget: Budget | null,
  monthExpenses: readonly Expense[],
  deviceCurrency: string,
): MonthSummary {
  const currency = budget?.currency ?? findMostUsedCurrency(monthExpenses, deviceCurrency);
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
