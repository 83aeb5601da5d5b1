import type { Expense } from "@quadmate/common/budget/budgetRecords";
import type { Category } from "@quadmate/common/budget/categories";
import {
  groupByCategory,
  groupByCurrency,
  groupByDate,
  type ExpenseGroup,
} from "@quadmate/common/budget/groupExpenses";
import type { MonthSummary } from "@quadmate/common/budget/summarizeMonth";

export type Grouping = "category" | "date" | "currency";

export interface SpendingHeaderRow {
  type: "header";
  key: string;
  grouping: "date" | "currency";
  amount: number;
}

export type SpendingRow =
  | SpendingHeaderRow
  | { type: "category"; key: string; group: ExpenseGroup<Category>; isExpanded: boolean }
  | { type: "expense"; key: string; expense: Expense; grouping: Grouping };

function listExpenseRows(expenses: Expense[], grouping: Grouping): SpendingRow[] {
  return expenses.map((expense) => ({ type: "expense", key: expense.id, expense, grouping }));
}

function listSectionRows(
  groups: ExpenseGroup<string>[],
  grouping: SpendingHeaderRow["grouping"],
): SpendingRow[] {
  return groups.flatMap(({ key, amount, expenses }) => [
    { type: "header", key, grouping, amount },
    ...listExpenseRows(expenses, grouping),
  ]);
}

function listCategoryRows(expenses: Expense[], expandedCategory: Category | null): SpendingRow[] {
  return groupByCategory(expenses).flatMap((group) => {
    const isExpanded = group.key === expandedCategory;
    return [
      { type: "category", key: group.key, group, isExpanded },
      ...listExpenseRows(isExpanded ? group.expenses : [], "category"),
    ];
  });
}

/** Flattens a month for a virtualised list. Other currencies follow in sections of their own. */
export function listSpendingRows(
  summary: MonthSummary,
  isGroupedByDate: boolean,
  expandedCategory: Category | null,
): SpendingRow[] {
  return [
    ...(isGroupedByDate
      ? listSectionRows(groupByDate(summary.expenses), "date")
      : listCategoryRows(summary.expenses, expandedCategory)),
    ...listSectionRows(groupByCurrency(summary.foreignExpenses), "currency"),
  ];
}
