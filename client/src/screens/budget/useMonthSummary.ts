import type { Month } from "@quadmate/common/budget/months";
import { resolveBudget } from "@quadmate/common/budget/resolveBudget";
import { summarizeMonth, type MonthSummary } from "@quadmate/common/budget/summarizeMonth";
import { useMemo } from "react";
import { useRecordGroup, useRecords } from "../../hooks/useRecords";
import { useDeviceCurrency } from "../money/useMoney";

export function useMonthSummary(month: Month): MonthSummary {
  const budgets = useRecords("budgets");
  const expenses = useRecordGroup("expenses", month);
  const deviceCurrency = useDeviceCurrency();
  return useMemo(
    () => summarizeMonth(resolveBudget(budgets, month), expenses, deviceCurrency),
    [budgets, deviceCurrency, expenses, month],
  );
}
