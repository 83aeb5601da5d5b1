import { hasChanges } from "@quadmate/common/records/diffRecords";
import type { RecordChanges } from "@quadmate/common/records/syncedCollections";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { showErrorToast, showToast, showUndoToast } from "../../components/feedback/showToast";
import { playImpactHaptic } from "../../platform/haptics";
import { useSession } from "../../providers/SessionProvider";

/** Returns the function that saves an import, offers Undo and returns to the tabs. */
export function useApplyImport() {
  const { t } = useTranslation("imports");
  const { records } = useSession();
  const navigation = useNavigation();

  return function applyImport(changes: RecordChanges, message: string): void {
    // A second press can arrive while the screen is closing.
    if (!navigation.isFocused()) return;
    try {
      if (hasChanges(changes)) showUndoToast(message, records.applyChanges(changes));
      else showToast({ message: t("preview.upToDate"), icon: "check" });
      playImpactHaptic();
      navigation.dispatch(StackActions.popToTop());
    } catch (error) {
      showErrorToast(error);
    }
  };
}
