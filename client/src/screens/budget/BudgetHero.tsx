import {
  calculateDailyAllowance,
  type BudgetLevel,
  type BudgetStatus,
} from "@quadmate/common/budget/calculateBudgetStatus";
import { countRemainingDays, toMonth, type Month } from "@quadmate/common/budget/months";
import type { MonthSummary } from "@quadmate/common/budget/summarizeMonth";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "../../components/icons/Icon";
import { HeroCard } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { useToday } from "../../hooks/useNow";
import type { ColorName } from "../../theme/theme";
import { HeroAmount } from "../money/HeroAmount";
import { useAmountFormatter } from "../money/useMoney";
import { SpendingBar } from "./SpendingBar";

const ALERT_COLORS: Record<BudgetLevel, ColorName | undefined> = {
  normal: undefined,
  warning: "hero-warning",
  over: "hero-danger",
};

function getHeadlineKey(status: BudgetStatus | null, isCurrentMonth: boolean) {
  if (!status) return "spent";
  if (status.level === "over") return "over";
  if (!isCurrentMonth) return "leftOver";
  return status.level === "warning" ? "warning" : "left";
}

export function BudgetHero({ month, summary }: { month: Month; summary: MonthSummary }) {
  const { t } = useTranslation("budget");
  const navigation = useNavigation();
  const formatAmount = useAmountFormatter(summary.currency);
  const isCurrentMonth = month === toMonth(useToday());
  const { status, spentAmount, currency } = summary;
  const headlineKey = getHeadlineKey(status, isCurrentMonth);
  const alertColor = status && headlineKey !== "leftOver" ? ALERT_COLORS[status.level] : undefined;

  return (
    <HeroCard className="gap-3">
      <View>
        <View className="flex-row items-center gap-1.5">
          {alertColor && <Icon name="alert-circle" size={16} color={alertColor} />}
          <Text
            variant="small"
            bold={alertColor !== undefined}
            color={alertColor ?? "on-hero-muted"}
            className="flex-1"
          >
            {t(`summary.${headlineKey}`, { percentage: status?.spentPct })}
          </Text>
          <Pressable
            role="button"
            onPress={() => navigation.navigate("BudgetLimitForm", { month })}
            className="-my-2 min-h-11 justify-center active:opacity-70"
          >
            <View className="rounded-full bg-white/15 px-3.5 py-1.5">
              <Text variant="small" bold color="on-hero">
                {t(status ? "summary.editLimit" : "summary.setLimit")}
              </Text>
            </View>
          </Pressable>
        </View>
        <HeroAmount
          text={formatAmount(status ? Math.abs(status.remainingAmount) : spentAmount)}
          color={alertColor}
        />
      </View>
      <SpendingBar summary={summary} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="small" color="on-hero-muted">
          {status
            ? t("summary.spentOfLimit", {
                spent: formatAmount(spentAmount),
                limit: formatAmount(status.limit),
              })
            : t(isCurrentMonth ? "summary.noLimit" : "summary.noPastLimit")}
        </Text>
        {status && isCurrentMonth && <DailyAllowance status={status} currency={currency} />}
      </View>
    </HeroCard>
  );
}

function DailyAllowance({ status, currency }: { status: BudgetStatus; currency: string }) {
  const { t } = useTranslation("budget");
  const formatAmount = useAmountFormatter(currency);
  const dayCount = countRemainingDays(useToday());
  const allowance = calculateDailyAllowance(status.remainingAmount, dayCount, currency);

  if (allowance === 0) {
    return (
      <Text variant="small" color="on-hero-muted">
        {t("summary.daysToGo", { count: dayCount })}
      </Text>
    );
  }
  return (
    <Text variant="small" bold color={ALERT_COLORS[status.level] ?? "hero-success"}>
      {t("summary.allowance", { amount: formatAmount(allowance), count: dayCount })}
    </Text>
  );
}
