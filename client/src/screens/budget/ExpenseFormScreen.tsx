import { MAX_NOTE_LENGTH } from "@quadmate/common/budget/budgetRecords";
import { categorySchema } from "@quadmate/common/budget/categories";
import { toMonth } from "@quadmate/common/budget/months";
import { createLengthCheck, localDateSchema } from "@quadmate/common/validation/fieldSchemas";
import { useEffect, useState } from "react";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Toast from "react-native-toast-message";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { DeleteButton } from "../../components/buttons/DeleteButton";
import { showUndoToast } from "../../components/feedback/showToast";
import { DateField } from "../../components/inputs/DateTimeFields";
import { TextField } from "../../components/inputs/TextField";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useToday } from "../../hooks/useNow";
import { useRecord } from "../../hooks/useRecords";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { AmountField } from "../money/AmountField";
import { CategoryGrid } from "../money/CategoryGrid";
import { createMoneyInput, createMoneyInputSchema } from "../money/moneyInput";
import { useAmountFormatter, useAmountLocale } from "../money/useMoney";
import { useDeleteExpense } from "./useDeleteExpense";
import { useMonthSummary } from "./useMonthSummary";

function createExpenseFormSchema(locale: string) {
  return z.object({
    money: createMoneyInputSchema(locale),
    category: categorySchema,
    note: z.string().trim().check(createLengthCheck(MAX_NOTE_LENGTH)),
    date: localDateSchema,
  });
}

export function ExpenseFormScreen({ route }: ScreenProps<"ExpenseForm">) {
  const { t } = useTranslation("budget");
  const { records, services } = useSession();
  const locale = useAmountLocale();
  const today = useToday();
  const deleteExpense = useDeleteExpense();
  const expense = useRecord("expenses", route.params?.expenseId);
  // Fixed when the form opens, so that a double tap on Save adds one expense.
  const [id] = useState(() => route.params?.expenseId ?? services.generateId());
  const initialDate = expense?.date ?? route.params?.date ?? today;
  const defaultCurrency = useMonthSummary(toMonth(initialDate)).currency;

  const form = useSchemaForm(createExpenseFormSchema(locale), {
    money: createMoneyInput(expense?.amount, expense?.currency ?? defaultCurrency, locale),
    category: expense?.category ?? "food",
    note: expense?.note ?? "",
    date: initialDate,
  });
  const leaveForm = useDiscardGuard(form.formState.isDirty);
  const [{ currency }, selectedDate] = useWatch({ control: form.control, name: ["money", "date"] });
  const summary = useMonthSummary(toMonth(selectedDate));
  const formatAmount = useAmountFormatter(currency);
  const isForeign = summary.status !== null && currency !== summary.currency;

  // Above the keypad, the previous expense's Undo toast would cover the categories.
  useEffect(() => Toast.hide(), []);

  const saveExpense = form.handleSubmit(({ money, category, note, date }) => {
    const undo = records.saveRecord("expenses", {
      ...money,
      id,
      category,
      date,
      month: toMonth(date),
      note: note || null,
      source: null,
    });
    leaveForm();
    if (expense) return;
    const details = { amount: formatAmount(money.amount), category: t(`categories.${category}`) };
    showUndoToast(t("expense.added", details), undo);
  });

  function deleteAndLeave() {
    leaveForm();
    deleteExpense(id);
  }

  return (
    <Screen
      isModal
      title={t(route.params?.expenseId ? "expense.edit" : "expense.add")}
      actions={expense && <DeleteButton label={t("expense.delete")} onPress={deleteAndLeave} />}
      footer={<Button label={t("expense.save")} onPress={saveExpense} />}
    >
      <ScrollContent>
        <AmountField
          control={form.control}
          name="money"
          label={t("amount.label")}
          hint={isForeign ? t("expense.foreignHint", { currency: summary.currency }) : undefined}
          autoFocus={!expense}
          canChangeCurrency
        />
        <Controller
          control={form.control}
          name="category"
          render={({ field }) => <CategoryGrid value={field.value} onChange={field.onChange} />}
        />
        <TextField
          control={form.control}
          name="note"
          label={t("expense.note")}
          placeholder={t("expense.notePlaceholder")}
          returnKeyType="done"
        />
        <DateField
          control={form.control}
          name="date"
          label={t("expense.date")}
          maximumDate={today}
        />
      </ScrollContent>
    </Screen>
  );
}
