import { groupByDate } from "@quadmate/common/budget/groupExpenses";
import {
  getMonthEndDate,
  getMonthStartDate,
  listMonthDates,
  type Month,
} from "@quadmate/common/budget/months";
import type { MonthSummary } from "@quadmate/common/budget/summarizeMonth";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../components/layout/Card";
import { joinDetails } from "../../components/text/joinDetails";
import { Text } from "../../components/text/Text";
import { useLocale } from "../../providers/LocaleProvider";
import { useAmountFormatter } from "../money/useMoney";

export function DailySpendingChart({ month, summary }: { month: Month; summary: MonthSummary }) {
  const { t } = useTranslation("budget");
  const { formatDate } = useLocale();
  const formatAmount = useAmountFormatter(summary.currency);
  const days = groupByDate(summary.expenses).sort((left, right) => right.amount - left.amount);
  const amountsByDate = new Map(days.map(({ key, amount }) => [key, amount]));
  const [largestDay] = days;
  if (!largestDay) return null;

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="small" color="text-muted">
          {t("spending.biggestDay")}
        </Text>
        <Text variant="small" bold>
          {joinDetails(formatDate(largestDay.key), formatAmount(largestDay.amount))}
        </Text>
      </View>
      <View className="h-16 flex-row items-end gap-[3px]">
        {listMonthDates(month).map((date) => {
          const amount = amountsByDate.get(date) ?? 0;
          return (
            <View
              key={date}
              className={`min-h-1 flex-1 rounded-full ${amount > 0 ? "bg-accent" : "bg-surface-muted"}`}
              style={{ height: `${(100 * amount) / largestDay.amount}%` }}
            />
          );
        })}
      </View>
      <View aria-hidden className="flex-row justify-between">
        {[getMonthStartDate(month), getMonthEndDate(month)].map((date) => (
          <Text key={date} variant="caption" color="text-muted">
            {formatDate(date, "short")}
          </Text>
        ))}
      </View>
    </Card>
  );
}
