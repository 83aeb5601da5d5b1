import { groupBy } from "../collections/groupBy";
import type { LocalDate } from "../dates/localDate";
import { sumAmounts } from "../money/amount";
import type { Expense } from "./budgetRecords";
import type { Category } from "./categories";

export interface ExpenseGroup<Key> {
  key: Key;
  amount: number;
  /** Newest first. */
  expenses: Expense[];
}

/** The id breaks ties, so that every device shows the same order. */
function compareExpenses(left: Expense, right: Expense): number {
  if (left.date !== right.date) return left.date < right.date ? 1 : -1;
  return right.amount - left.amount || (left.id < right.id ? -1 : 1);
}

function groupExpenses<Key>(
  expenses: readonly Expense[],
  getKey: (expense: Expense) => Key,
): ExpenseGroup<Key>[] {
  const expensesByKey = groupBy([...expenses].sort(compareExpenses), getKey);
  return [...expensesByKey].map(([key, group]) => ({
    key,
    amount: sumAmounts(group),
    expenses: group,
  }));
}

/** Largest total first. `expenses` must share one currency. */
export function groupByCategory(expenses: readonly Expense[]): ExpenseGroup<Category>[] {
  return groupExpenses(expenses, (expense) => expense.category).sort(
    (left, right) => right.amount - left.amount,
  );
}

/** Newest first. `expenses` must share one currency. */
export function groupByDate(expenses: readonly Expense[]): ExpenseGroup<LocalDate>[] {
  return groupExpenses(expenses, (expense) => expense.date);
}

export function groupByCurrency(expenses: readonly Expense[]): ExpenseGroup<string>[] {
  return groupExpenses(expenses, (expense) => expense.currency);
}
