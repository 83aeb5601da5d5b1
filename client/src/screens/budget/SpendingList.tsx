import type { Category } from "@quadmate/common/budget/categories";
import { getMonthStartDate, type Month } from "@quadmate/common/budget/months";
import type { MonthSummary } from "@quadmate/common/budget/summarizeMonth";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FLOATING_BUTTON_INSET } from "../../components/buttons/FloatingButton";
import { EmptyState } from "../../components/feedback/EmptyState";
import { SectionHeader } from "../../components/layout/SectionHeader";
import { ListCell } from "../../components/lists/ListCard";
import { VirtualList } from "../../components/lists/VirtualList";
import { Text } from "../../components/text/Text";
import { useDayName } from "../../hooks/useDayName";
import { useLocale } from "../../providers/LocaleProvider";
import { useAmountFormatter } from "../money/useMoney";
import { BudgetHero } from "./BudgetHero";
import { CategoryRow } from "./CategoryRow";
import { DailySpendingChart } from "./DailySpendingChart";
import { ExpenseRow } from "./ExpenseRow";
import { listSpendingRows, type SpendingHeaderRow, type SpendingRow } from "./spendingRows";

function isCardRow(row: SpendingRow | undefined): boolean {
  return row !== undefined && row.type !== "header";
}

export function SpendingList({ month, summary }: { month: Month; summary: MonthSummary }) {
  const { t } = useTranslation("budget");
  const { formatDate } = useLocale();
  const [isGroupedByDate, setIsGroupedByDate] = useState(false);
  const [expandedCategory, setExpandedCategory] = useState<Category | null>(null);
  const rows = useMemo(
    () => listSpendingRows(summary, isGroupedByDate, expandedCategory),
    [expandedCategory, isGroupedByDate, summary],
  );

  function renderRow({ item: row, index }: { item: SpendingRow; index: number }) {
    if (row.type === "header") return <GroupHeader row={row} monthCurrency={summary.currency} />;
    return (
      <ListCell isFirst={!isCardRow(rows[index - 1])} isLast={!isCardRow(rows[index + 1])}>
        {row.type === "expense" ? (
          <ExpenseRow expense={row.expense} grouping={row.grouping} />
        ) : (
          <CategoryRow
            group={row.group}
            summary={summary}
            isExpanded={row.isExpanded}
            onPress={() => setExpandedCategory(row.isExpanded ? null : row.group.key)}
          />
        )}
      </ListCell>
    );
  }

  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => `${row.type}/${row.key}`}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_INSET }}
      ListHeaderComponent={
        <>
          <View className="gap-3 pb-3">
            <BudgetHero month={month} summary={summary} />
            {summary.expenses.length > 0 && (
              <SectionHeader
                title={t("spending.title")}
                action={{
                  label: t(isGroupedByDate ? "spending.byCategory" : "spending.byDate"),
                  onPress: () => setIsGroupedByDate(!isGroupedByDate),
                }}
              />
            )}
          </View>
          {isGroupedByDate && <DailySpendingChart month={month} summary={summary} />}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="receipt-text-outline"
          title={t("spending.emptyTitle", { month: formatDate(getMonthStartDate(month), "month") })}
          message={t("spending.emptyMessage")}
        />
      }
    />
  );
}

function GroupHeader({ row, monthCurrency }: { row: SpendingHeaderRow; monthCurrency: string }) {
  const { t } = useTranslation("budget");
  const getDayName = useDayName();
  const isDate = row.grouping === "date";
  const formatAmount = useAmountFormatter(isDate ? monthCurrency : row.key);
  return (
    <View className="flex-row gap-3 pb-1.5 pl-1.5 pr-4 pt-3.5">
      <Text role="heading" variant="small" bold color="text-muted" className="flex-1">
        {isDate ? getDayName(row.key) : t("spending.foreign", { currency: row.key })}
      </Text>
      <Text variant="small" bold color="text-muted">
        {formatAmount(row.amount)}
      </Text>
    </View>
  );
}
