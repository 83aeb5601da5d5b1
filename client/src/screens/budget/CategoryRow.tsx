import type { Category } from "@quadmate/common/budget/categories";
import type { ExpenseGroup } from "@quadmate/common/budget/groupExpenses";
import type { MonthSummary } from "@quadmate/common/budget/summarizeMonth";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "../../components/icons/Icon";
import { Text } from "../../components/text/Text";
import { useTheme } from "../../providers/ThemeProvider";
import { CategoryIcon } from "../money/CategoryIcon";
import { CATEGORY_STYLES } from "../money/categoryStyles";
import { useAmountFormatter } from "../money/useMoney";

interface CategoryRowProps {
  group: ExpenseGroup<Category>;
  summary: MonthSummary;
  isExpanded: boolean;
  onPress: () => void;
}

export function CategoryRow({ group, summary, isExpanded, onPress }: CategoryRowProps) {
  const { t } = useTranslation("budget");
  const formatAmount = useAmountFormatter(summary.currency);
  const { strong } = useTheme().getSubjectColors(CATEGORY_STYLES[group.key].colorIndex);
  const percentage = Math.round((100 * group.amount) / summary.spentAmount);

  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={onPress}
      className="gap-3 px-4 py-3 active:opacity-60"
    >
      <View className="flex-row items-center gap-3">
        <CategoryIcon category={group.key} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <View>
            <Text bold>{t(`categories.${group.key}`)}</Text>
            <Text variant="small" color="text-muted">
              {isExpanded
                ? t("spending.percentage", { percentage })
                : t("spending.expenseCount", { count: group.expenses.length })}
            </Text>
          </View>
          <Text bold>{formatAmount(group.amount)}</Text>
        </View>
        <View className="-ml-1.5">
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={22} color="text-muted" />
        </View>
      </View>
      {isExpanded && (
        <View className="h-2 rounded-full bg-surface-muted">
          <View
            className="h-2 min-w-2 rounded-full"
            style={{ width: `${percentage}%`, backgroundColor: strong }}
          />
        </View>
      )}
    </Pressable>
  );
}
