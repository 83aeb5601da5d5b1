import { useTranslation } from "react-i18next";
import { showUndoToast } from "../../components/feedback/showToast";
import { useSession } from "../../providers/SessionProvider";

export function useDeleteExpense(): (expenseId: string) => void {
  const { t } = useTranslation("budget");
  const { records } = useSession();
  return (expenseId) =>
    showUndoToast(t("expense.deleted"), records.removeRecord("expenses", expenseId));
}
