import { getMonthEndDate, toMonth, type Month } from "@quadmate/common/budget/months";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { FloatingButton } from "../../components/buttons/FloatingButton";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useToday } from "../../hooks/useNow";
import { SummarySkeleton } from "../money/SummarySkeleton";
import { MonthSwitcher } from "./MonthSwitcher";
import { SpendingList } from "./SpendingList";
import { useIsSummaryLoading } from "./useIsSummaryLoading";
import { useMonthSummary } from "./useMonthSummary";

export function BudgetPane() {
  const { t } = useTranslation("budget");
  const navigation = useNavigation();
  const currentMonth = toMonth(useToday());
  // Null follows the current month, also when a new one begins.
  const [pastMonth, setPastMonth] = useState<Month | null>(null);
  const month = pastMonth ?? currentMonth;
  const summary = useMonthSummary(month);
  const isLoading = useIsSummaryLoading(summary);
  const isBlank =
    !summary.status && summary.expenses.length === 0 && summary.foreignExpenses.length === 0;

  function addExpense() {
    navigation.navigate(
      "ExpenseForm",
      pastMonth ? { date: getMonthEndDate(pastMonth) } : undefined,
    );
  }

  return (
    <>
      <MonthSwitcher
        month={month}
        maximumMonth={currentMonth}
        onChange={(nextMonth) => setPastMonth(nextMonth === currentMonth ? null : nextMonth)}
      />
      {isLoading || (isBlank && !pastMonth) ? (
        <ScrollContent>
          {isLoading ? <SummarySkeleton /> : <BudgetEmptyState month={month} />}
        </ScrollContent>
      ) : (
        <>
          <SpendingList month={month} summary={summary} />
          <FloatingButton label={t("expense.add")} onPress={addExpense} />
        </>
      )}
    </>
  );
}

function BudgetEmptyState({ month }: { month: Month }) {
  const { t } = useTranslation("budget");
  const navigation = useNavigation();
  return (
    <EmptyState icon="wallet-outline" title={t("welcome.title")} message={t("welcome.message")}>
      <Button
        label={t("welcome.setBudget")}
        onPress={() => navigation.navigate("BudgetLimitForm", { month })}
      />
      <Button
        variant="secondary"
        label={t("expense.add")}
        onPress={() => navigation.navigate("ExpenseForm")}
      />
    </EmptyState>
  );
}
