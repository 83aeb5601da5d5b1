import type { Budget } from "./budgetRecords";
import { shiftMonth, type Month } from "./months";

/** A month without a limit of its own takes the last one that was set before it. */
export function resolveBudget(budgets: readonly Budget[], month: Month): Budget | null {
  const [latestBudget] = budgets
    .filter((budget) => budget.month <= month)
    .sort((left, right) => (left.month < right.month ? 1 : -1));
  return latestBudget ? { ...latestBudget, id: month, month } : null;
}

/**
 * Returns the limit that the month after `editedMonth` started with. Storing it keeps an edit of a
 * past month from changing the months since.
 */
export function findCarriedOverBudget(
  budgets: readonly Budget[],
  editedMonth: Month,
  currentMonth: Month,
): Budget | null {
  return editedMonth < currentMonth ? resolveBudget(budgets, shiftMonth(editedMonth, 1)) : null;
}
