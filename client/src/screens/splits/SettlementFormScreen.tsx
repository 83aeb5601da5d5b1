import { parseAmount } from "@quadmate/common/money/parseAmount";
import { canRecordPayment } from "@quadmate/common/splits/canRecordPayment";
import {
  findSuggestion,
  type PaymentParties,
  type SplitGroup,
} from "@quadmate/common/splits/splitGroup";
import { idSchema, localDateSchema } from "@quadmate/common/validation/fieldSchemas";
import { useState } from "react";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { DateField } from "../../components/inputs/DateTimeFields";
import { FieldError } from "../../components/inputs/Field";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { Text } from "../../components/text/Text";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useToday } from "../../hooks/useNow";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useServices } from "../../providers/ServicesProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { i18n } from "../../translations/i18n";
import { AmountField } from "../money/AmountField";
import { createMoneyInput, createMoneyInputSchema } from "../money/moneyInput";
import { useAmountLocale } from "../money/useMoney";
import { GroupLoader } from "./GroupLoader";
import { useGroup } from "./GroupProvider";
import { PartiesCard } from "./PartiesCard";
import { useEntryChanges } from "./useEntryChanges";

function createSettlementFormSchema(group: SplitGroup, recorderId: string, locale: string) {
  return z.object({
    money: createMoneyInputSchema(locale),
    parties: z
      .object({ fromId: idSchema, toId: idSchema })
      .refine(
        (parties) => canRecordPayment(group, parties, recorderId),
        i18n.t("splits:errors.notPaymentParty"),
      ),
    date: localDateSchema,
  });
}

export function SettlementFormScreen({ route }: ScreenProps<"SettlementForm">) {
  const { groupId, ...initialParties } = route.params;
  return (
    <GroupLoader groupId={groupId}>
      <SettlementForm initialParties={initialParties} />
    </GroupLoader>
  );
}

/** Compares the typed amount with the payment that is suggested between `parties`. */
function useRemainderHint(parties: PaymentParties, amountText: string): string | undefined {
  const { t } = useTranslation("splits");
  const locale = useAmountLocale();
  const { group, formatAmount } = useGroup();
  const suggestion = findSuggestion(group, parties);
  const result = parseAmount(amountText, group.currency, locale);
  if (!suggestion || !result.ok) return undefined;

  const remainder = suggestion.amount - result.amount;
  if (remainder === 0) return t("payment.full");
  const amount = formatAmount(Math.abs(remainder));
  return t(remainder > 0 ? "payment.partial" : "payment.excess", { amount });
}

function SettlementForm({ initialParties }: { initialParties: PaymentParties }) {
  const { t } = useTranslation(["splits", "budget"]);
  const { group, ownParticipant } = useGroup();
  const locale = useAmountLocale();
  const { submitChange } = useEntryChanges();
  const today = useToday();
  // Fixed when the form opens, so that a double tap on Save records one payment.
  const [id] = useState(useServices().generateId);
  const suggestedAmount = findSuggestion(group, initialParties)?.amount;

  const form = useSchemaForm(createSettlementFormSchema(group, ownParticipant.id, locale), {
    money: createMoneyInput(suggestedAmount, group.currency, locale),
    parties: initialParties,
    date: today,
  });
  const leaveForm = useDiscardGuard(form.formState.isDirty);
  const [parties, moneyInput] = useWatch({ control: form.control, name: ["parties", "money"] });
  const hint = useRemainderHint(parties, moneyInput.text);

  const saveSettlement = form.handleSubmit(({ money, date }) => {
    const entry = { ...parties, id, amount: money.amount, date };
    submitChange({ action: "recordSettlement", entry });
    leaveForm();
  });

  return (
    <Screen
      isModal
      title={t("payment.title")}
      footer={<Button label={t("payment.save")} onPress={saveSettlement} />}
    >
      <ScrollContent>
        <AmountField
          control={form.control}
          name="money"
          label={t("budget:amount.label")}
          hint={hint}
          autoFocus={suggestedAmount === undefined}
        />
        <Controller
          control={form.control}
          name="parties"
          render={({ field, fieldState }) => (
            <View className="gap-1.5">
              <PartiesCard parties={field.value} onChange={field.onChange} />
              <FieldError message={fieldState.error?.message} />
            </View>
          )}
        />
        <DateField control={form.control} name="date" label={t("bill.date")} maximumDate={today} />
        <Text variant="small" color="text-muted" className="px-1.5">
          {t("payment.note")}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
