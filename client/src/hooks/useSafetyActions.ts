import type { ReportTarget } from "@quadmate/common/moderation/report";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../components/feedback/showToast";
import type { MenuItem } from "../components/sheets/MenuSheet";
import { useDialogs } from "../providers/DialogProvider";
import { useSession } from "../providers/SessionProvider";
import { enqueueBlockChange } from "../services/people/blocks";

/** Reporting and blocking. Both work offline and while suspended. */
export function useSafetyActions() {
  const { t } = useTranslation("people");
  const navigation = useNavigation();
  const session = useSession();
  const { confirmAction } = useDialogs();

  return useMemo(() => {
    async function confirmBlockChange(userId: string, displayName: string, isBlocked: boolean) {
      const changeName = isBlocked ? "block" : "unblock";
      const isConfirmed = await confirmAction({
        title: t(`${changeName}.title`, { name: displayName }),
        message: t(`${changeName}.message`),
        confirmLabel: t(`${changeName}.confirm`),
        isDestructive: isBlocked,
      });
      if (!isConfirmed) return;
      enqueueBlockChange(session, { userId, displayName, isBlocked });
      showToast({ message: t(`${changeName}.done`, { name: displayName }) });
    }

    const unblockUser = (userId: string, name: string) => confirmBlockChange(userId, name, false);

    function createSafetyMenuItems(
      target: ReportTarget,
      author: { id: string; displayName: string },
    ): MenuItem[] {
      return [
        {
          label: t(`report.titles.${target.type}`),
          icon: "flag-outline",
          isDestructive: true,
          onPress: () => navigation.navigate("Report", { target, authorId: author.id }),
        },
        {
          label: t("block.action", { name: author.displayName }),
          icon: "cancel",
          isDestructive: true,
          onPress: () => void confirmBlockChange(author.id, author.displayName, true),
        },
      ];
    }

    return { unblockUser, createSafetyMenuItems };
  }, [confirmAction, navigation, session, t]);
}
