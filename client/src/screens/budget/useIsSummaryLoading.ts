import type { MonthSummary } from "@quadmate/common/budget/summarizeMonth";
import { useIsFirstPullPending } from "../../hooks/useIsFirstPullPending";

/** True while a new device has yet to download the limit or the expenses that `summary` lacks. */
export function useIsSummaryLoading({ status, spentAmount }: MonthSummary): boolean {
  const areBudgetsPending = useIsFirstPullPending("budgets");
  const areExpensesPending = useIsFirstPullPending("expenses");
  return (areBudgetsPending && !status) || (areExpensesPending && spentAmount === 0);
}
