import { getMonthStartDate, toMonth } from "@quadmate/common/budget/months";
import { findCarriedOverBudget } from "@quadmate/common/budget/resolveBudget";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { Banner } from "../../components/feedback/Banner";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useToday } from "../../hooks/useNow";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useLocale } from "../../providers/LocaleProvider";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { AmountField } from "../money/AmountField";
import { createMoneyInput, createMoneyInputSchema } from "../money/moneyInput";
import { useAmountLocale } from "../money/useMoney";
import { useMonthSummary } from "./useMonthSummary";

export function BudgetLimitFormScreen({ route }: ScreenProps<"BudgetLimitForm">) {
  const { month } = route.params;
  const { t } = useTranslation("budget");
  const { records } = useSession();
  const { formatDate } = useLocale();
  const locale = useAmountLocale();
  const currentMonth = toMonth(useToday());
  const { status, currency } = useMonthSummary(month);
  const monthName = formatDate(getMonthStartDate(month), "month");

  const form = useSchemaForm(z.object({ money: createMoneyInputSchema(locale) }), {
    money: createMoneyInput(status?.limit, currency, locale),
  });
  const leaveForm = useDiscardGuard(form.formState.isDirty);

  const saveLimit = form.handleSubmit(({ money }) => {
    const carriedOver = findCarriedOverBudget(records.listRecords("budgets"), month, currentMonth);
    if (carriedOver) records.saveDefaultRecord("budgets", carriedOver);
    records.saveRecord("budgets", {
      id: month,
      month,
      limit: money.amount,
      currency: money.currency,
    });
    leaveForm();
  });

  return (
    <Screen
      isModal
      title={t("limit.title", { month: monthName })}
      footer={<Button label={t("limit.save")} onPress={saveLimit} />}
    >
      <ScrollContent>
        <AmountField
          control={form.control}
          name="money"
          label={t("limit.label")}
          autoFocus
          canChangeCurrency
        />
        <Banner
          tone="accent"
          icon="calendar-sync-outline"
          message={t(month < currentMonth ? "limit.pastMonth" : "limit.carryOver", {
            month: monthName,
          })}
        />
      </ScrollContent>
    </Screen>
  );
}
