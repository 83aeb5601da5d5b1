import {
  calculateUserTotals,
  type CurrencyTotal,
} from "@quadmate/common/splits/calculateUserTotals";
import type { SplitGroup } from "@quadmate/common/splits/splitGroup";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { HeroCard } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { useSession } from "../../providers/SessionProvider";
import { HeroAmount } from "../money/HeroAmount";
import { useAmountFormatter } from "../money/useMoney";
import { getBalancePosition, POSITION_COLORS } from "./balancePosition";

export function OverallBalance({ groups }: { groups: SplitGroup[] }) {
  const { t } = useTranslation("splits");
  const totals = calculateUserTotals(groups, useSession().userId);

  return (
    <HeroCard className="gap-4">
      {totals.map((total) => (
        <CurrencyBalance key={total.currency} {...total} />
      ))}
      {totals.length === 0 && (
        <View>
          <Text variant="small" color="on-hero-muted">
            {t("groups.overall.none")}
          </Text>
          <HeroAmount text={t("position.settled")} />
        </View>
      )}
    </HeroCard>
  );
}

function CurrencyBalance({ currency, credit, debt }: CurrencyTotal) {
  const { t } = useTranslation("splits");
  const formatAmount = useAmountFormatter(currency);
  const position = getBalancePosition(credit - debt);

  return (
    <View className="gap-3">
      <View>
        <Text variant="small" color="on-hero-muted">
          {t(`groups.overall.${position}`)}
        </Text>
        <HeroAmount
          text={formatAmount(Math.abs(credit - debt))}
          color={POSITION_COLORS[position].hero}
        />
      </View>
      {credit > 0 && debt > 0 && (
        <>
          <View className="h-3 flex-row gap-0.5 overflow-hidden rounded-full">
            <View className="min-w-1.5 bg-hero-success" style={{ flex: credit }} />
            <View className="min-w-1.5 bg-hero-danger" style={{ flex: debt }} />
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="small" color="on-hero-muted">
              {t("groups.overall.credit", { amount: formatAmount(credit) })}
            </Text>
            <Text variant="small" color="on-hero-muted">
              {t("groups.overall.debt", { amount: formatAmount(debt) })}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}
