import type { BudgetLevel, BudgetStatus } from "@quadmate/common/budget/calculateBudgetStatus";
import { toMonth } from "@quadmate/common/budget/months";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Skeleton, SkeletonBlock } from "../../components/feedback/Skeleton";
import { Icon } from "../../components/icons/Icon";
import { IconTile } from "../../components/icons/IconTile";
import { Text } from "../../components/text/Text";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useToday } from "../../hooks/useNow";
import { useTheme } from "../../providers/ThemeProvider";
import { FONT_FAMILIES, type ColorName, type TextVariant } from "../../theme/theme";
import { useAmountFormatter } from "../money/useMoney";
import { useIsSummaryLoading } from "./useIsSummaryLoading";
import { useMonthSummary } from "./useMonthSummary";

const ICON_COLOR_INDEX = 3;

const ALERT_COLORS: Record<BudgetLevel, ColorName | undefined> = {
  normal: undefined,
  warning: "warning",
  over: "danger",
};

/** Today's tile: what remains of this month's budget, and the button that adds an expense. */
export function BudgetTile({ isFullWidth = false }: { isFullWidth?: boolean }) {
  const { t } = useTranslation("budget");
  const navigation = useNavigation();
  const { getSubjectColors } = useTheme();
  const isNarrow = useIsNarrowLayout() && !isFullWidth;
  const month = toMonth(useToday());
  const summary = useMonthSummary(month);
  const isLoading = useIsSummaryLoading(summary);
  const { status, currency } = summary;

  function openBudget() {
    if (status) navigation.navigate("Tabs", { screen: "Money", params: { pane: "budget" } });
    else navigation.navigate("BudgetLimitForm", { month });
  }

  return (
    <View className="flex-1">
      <View className="min-h-[70px] grow flex-row rounded-card bg-surface">
        {isLoading ? (
          <TileSkeleton />
        ) : (
          <Pressable
            role="button"
            onPress={openBudget}
            className={`flex-1 flex-row items-center gap-3 py-3 active:opacity-70 ${isNarrow ? "pl-3" : "pl-4"}`}
          >
            {isFullWidth && (
              <IconTile icon="wallet-outline" colors={getSubjectColors(ICON_COLOR_INDEX)} />
            )}
            <View className="flex-1">
              {status ? (
                <RemainingAmount
                  status={status}
                  currency={currency}
                  isNarrow={isNarrow}
                  isFullWidth={isFullWidth}
                />
              ) : (
                <BudgetPrompt isNarrow={isNarrow} />
              )}
            </View>
          </Pressable>
        )}
        <Pressable
          role="button"
          aria-label={t("expense.add")}
          onPress={() => navigation.navigate("ExpenseForm")}
          className={`justify-center pl-1 active:opacity-60 ${isNarrow ? "pr-2" : "pr-3"}`}
        >
          <View
            className={`items-center justify-center rounded-full bg-accent-soft ${isNarrow ? "size-8" : "size-10"}`}
          >
            <Icon name="plus" size={22} color="accent" />
          </View>
        </Pressable>
      </View>
    </View>
  );
}

function getAmountVariant(amountText: string, isNarrow: boolean): TextVariant {
  const maxHeadingLength = isNarrow ? 7 : 9;
  if (amountText.length <= maxHeadingLength) return "heading";
  return amountText.length <= maxHeadingLength + 4 ? "small" : "caption";
}

interface RemainingAmountProps {
  status: BudgetStatus;
  currency: string;
  isNarrow: boolean;
  isFullWidth: boolean;
}

function RemainingAmount({ status, currency, isNarrow, isFullWidth }: RemainingAmountProps) {
  const { t } = useTranslation("budget");
  const formatAmount = useAmountFormatter(currency);
  const amountText = formatAmount(Math.abs(status.remainingAmount));
  const alertColor = ALERT_COLORS[status.level];

  return (
    <>
      <Text
        variant={isNarrow ? "caption" : "small"}
        bold={alertColor !== undefined}
        color={alertColor ?? "text-muted"}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t(`tile.${status.level}`)}
      </Text>
      <Text
        variant={isFullWidth ? "heading" : getAmountVariant(amountText, isNarrow)}
        color={alertColor}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontFamily: FONT_FAMILIES.display }}
      >
        {amountText}
      </Text>
    </>
  );
}

function BudgetPrompt({ isNarrow }: { isNarrow: boolean }) {
  const { t } = useTranslation("budget");
  return (
    <>
      <Text variant={isNarrow ? "small" : "body"} bold>
        {t("tile.setTitle")}
      </Text>
      <Text variant={isNarrow ? "caption" : "small"} color="text-muted">
        {t("tile.setMessage")}
      </Text>
    </>
  );
}

function TileSkeleton() {
  return (
    <View className="flex-1 justify-center pl-4">
      <Skeleton>
        <SkeletonBlock className="h-3 w-16 rounded-full" />
        <SkeletonBlock className="h-4 w-20 rounded-full" />
      </Skeleton>
    </View>
  );
}
