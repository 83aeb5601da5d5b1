import type { Expense } from "@quadmate/common/budget/budgetRecords";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListRow } from "../../components/lists/ListRow";
import { joinDetails } from "../../components/text/joinDetails";
import { Text } from "../../components/text/Text";
import { useDayName } from "../../hooks/useDayName";
import { useDialogs } from "../../providers/DialogProvider";
import { CategoryIcon } from "../money/CategoryIcon";
import { useAmountFormatter } from "../money/useMoney";
import type { Grouping } from "./spendingRows";
import { useDeleteExpense } from "./useDeleteExpense";

interface ExpenseRowProps {
  expense: Expense;
  /** The row omits what its group's header shows. */
  grouping: Grouping;
}

export const ExpenseRow = memo(function ExpenseRow({ expense, grouping }: ExpenseRowProps) {
  const { t } = useTranslation("budget");
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const getDayName = useDayName();
  const formatAmount = useAmountFormatter(expense.currency);
  const deleteExpense = useDeleteExpense();
  const { id, note, source } = expense;
  const categoryName = t(`categories.${expense.category}`);
  const title = note ?? categoryName;

  function openExpense() {
    if (!source) navigation.navigate("ExpenseForm", { expenseId: id });
    else navigation.navigate("SplitEntry", { groupId: source.groupId, entryId: source.billId });
  }

  function openMenu() {
    showMenu({
      title,
      message: source ? t("expense.shareMessage", { groupName: source.groupName }) : undefined,
      items: [
        {
          label: t(source ? "expense.openBill" : "expense.edit"),
          icon: source ? "receipt-text-outline" : "pencil-outline",
          onPress: openExpense,
        },
        {
          label: t(source ? "expense.removeShare" : "expense.delete"),
          icon: "trash-can-outline",
          isDestructive: true,
          onPress: () => deleteExpense(id),
        },
      ],
    });
  }

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        grouping !== "date" && getDayName(expense.date),
        source
          ? t("spending.share", { groupName: source.groupName })
          : grouping !== "category" && note !== null && categoryName,
      )}
      leading={
        grouping === "category" ? (
          <View className="w-10" />
        ) : (
          <CategoryIcon category={expense.category} />
        )
      }
      trailing={<Text bold>{formatAmount(expense.amount)}</Text>}
      onPress={source ? openMenu : openExpense}
      onLongPress={openMenu}
    />
  );
});
