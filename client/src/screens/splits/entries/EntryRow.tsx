import { getBalanceChange } from "@quadmate/common/splits/calculateBalances";
import type { Bill, SplitEntry } from "@quadmate/common/splits/splitEntry";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components/feedback/Badge";
import { ListRow } from "../../../components/lists/ListRow";
import { joinDetails } from "../../../components/text/joinDetails";
import { useLocale } from "../../../providers/LocaleProvider";
import type { ListedEntry } from "../../../services/splits/mergePendingChanges";
import { BalanceLabel } from "../BalanceLabel";
import { getBalancePosition } from "../balancePosition";
import { useGroup } from "../GroupProvider";
import { usePaymentText } from "../usePaymentText";
import { EntryIcon } from "./EntryIcon";
import { getPendingStatus } from "./pendingStatus";

export function EntryRow({ entry, pendingItem, hasIcon }: ListedEntry & { hasIcon: boolean }) {
  const { t } = useTranslation("splits");
  const navigation = useNavigation();
  const { formatDate } = useLocale();
  const { group, getPerson, formatAmount } = useGroup();
  const getPaymentText = usePaymentText();

  function describePayer({ payerId, amount }: Bill): string {
    const { isCurrentUser, shortName } = getPerson(payerId);
    const details = { name: shortName, amount: formatAmount(amount) };
    return t(isCurrentUser ? "entry.youPaid" : "entry.otherPaid", details);
  }

  return (
    <ListRow
      title={entry.kind === "bill" ? entry.title : getPaymentText(entry, "made")}
      subtitle={joinDetails(
        formatDate(entry.date, "short"),
        entry.kind === "bill" && describePayer(entry),
      )}
      leading={hasIcon && <EntryIcon entry={entry} />}
      trailing={
        pendingItem ? <Badge {...getPendingStatus(pendingItem)} /> : <EntryAmount entry={entry} />
      }
      onPress={() => navigation.navigate("SplitEntry", { groupId: group.id, entryId: entry.id })}
    />
  );
}

function EntryAmount({ entry }: { entry: SplitEntry }) {
  const { t } = useTranslation("splits");
  const { group, ownParticipant } = useGroup();

  if (entry.kind === "settlement") {
    return (
      <BalanceLabel
        caption={t("entry.payment")}
        balance={entry.amount}
        currency={group.currency}
        color="text"
      />
    );
  }
  const balanceChange = getBalanceChange(entry, ownParticipant.id);
  return (
    <BalanceLabel
      caption={t(`entry.${getBalancePosition(balanceChange)}`)}
      balance={balanceChange}
      currency={group.currency}
    />
  );
}
