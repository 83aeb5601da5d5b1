import { getBalance } from "@quadmate/common/splits/splitGroup";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { ConfirmOptions } from "../../../components/sheets/ConfirmSheet";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useDialogs } from "../../../providers/DialogProvider";
import { useServices } from "../../../providers/ServicesProvider";
import { toApiError } from "../../../services/backend/apiErrors";
import { useGroup, type GroupPerson } from "../GroupProvider";

/** Returns the action that removes a person, or leaves the group if that person is the user. */
export function useParticipantRemoval() {
  const { t } = useTranslation("splits");
  const navigation = useNavigation();
  const { backend } = useServices();
  const { confirmAction } = useDialogs();
  const { group, formatAmount } = useGroup();
  const groupId = group.id;

  async function explainBalance({ isCurrentUser, shortName }: GroupPerson, balance: number) {
    const owner = isCurrentUser ? "ownBalance" : "otherBalance";
    const details = { name: shortName, amount: formatAmount(Math.abs(balance)) };
    const opensBalances = await confirmAction({
      title: t("settings.settleFirst"),
      message: t(`settings.${owner}.${balance > 0 ? "owed" : "owing"}`, details),
      confirmLabel: t("settings.seeBalances"),
    });
    if (opensBalances) navigation.navigate("SplitBalances", { groupId });
  }

  function getConfirmation({ isCurrentUser, fullName }: GroupPerson): ConfirmOptions {
    if (!isCurrentUser) {
      return {
        title: t("settings.removeTitle", { name: fullName }),
        message: t("settings.removeMessage"),
        confirmLabel: t("settings.remove"),
      };
    }
    const isLastMember = group.memberIds.length === 1;
    return {
      title: t("settings.leaveTitle", { groupName: group.name }),
      message: t(isLastMember ? "settings.leaveLastMessage" : "settings.leaveMessage"),
      confirmLabel: t("settings.leave"),
    };
  }

  return useAsyncAction(async (person: GroupPerson) => {
    const balance = getBalance(group, person.id);
    if (balance !== 0) return explainBalance(person, balance);
    if (!(await confirmAction({ ...getConfirmation(person), isDestructive: true }))) return;

    try {
      await backend.callApi("removeSplitParticipant", { groupId, participantId: person.id });
    } catch (error) {
      // A bill can arrive while the user confirms.
      const { reason, params } = toApiError(error);
      if (reason !== "balanceNotSettled") throw error;
      return explainBalance(person, Number(params.balance));
    }
    if (person.isCurrentUser) navigation.dispatch(StackActions.popToTop());
  });
}
