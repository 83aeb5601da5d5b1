import { canRecordPayment } from "@quadmate/common/splits/canRecordPayment";
import type { Payment } from "@quadmate/common/splits/splitGroup";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Badge } from "../../components/feedback/Badge";
import { SectionHeader } from "../../components/layout/SectionHeader";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useGroup } from "./GroupProvider";
import { PersonAvatar } from "./PersonAvatar";
import { useEntryChanges } from "./useEntryChanges";
import { usePaymentText } from "./usePaymentText";

interface SuggestedPaymentsProps {
  maxCount?: number;
  action?: { label: string; onPress: () => void };
}

/** The payments that settle the group, the user's own first. */
export function SuggestedPayments({ maxCount, action }: SuggestedPaymentsProps) {
  const { t } = useTranslation("splits");
  const { group, ownParticipant } = useGroup();
  const isNarrow = useIsNarrowLayout();
  const { suggestions } = group;
  if (suggestions.length === 0) return null;

  const ownPayments = suggestions.filter(({ fromId, toId }) =>
    [fromId, toId].includes(ownParticipant.id),
  );
  const payments = [...new Set([...ownPayments, ...suggestions])].slice(0, maxCount);
  return (
    <>
      <SectionHeader
        title={t(isNarrow && action ? "suggestions.shortTitle" : "suggestions.title", {
          count: suggestions.length,
        })}
        action={action}
      />
      <ListCard>
        {payments.map((payment) => (
          <PaymentRow key={`${payment.fromId}/${payment.toId}`} payment={payment} />
        ))}
      </ListCard>
    </>
  );
}

function PaymentRow({ payment }: { payment: Payment }) {
  const { t } = useTranslation("splits");
  const navigation = useNavigation();
  const { group, ownParticipant, getPerson, formatAmount } = useGroup();
  const { queuedChanges } = useEntryChanges();
  const getPaymentText = usePaymentText();
  const { fromId, toId } = payment;
  const title = getPaymentText(payment, "due");
  const isPending = queuedChanges.some(
    ({ action, entry }) =>
      action === "recordSettlement" && entry.fromId === fromId && entry.toId === toId,
  );

  const recordButton = canRecordPayment(group, payment, ownParticipant.id) && (
    <Button
      variant="secondary"
      isCompact
      label={t("suggestions.record")}
      accessibilityLabel={t("suggestions.recordLabel", { payment: title })}
      onPress={() => navigation.navigate("SettlementForm", { groupId: group.id, fromId, toId })}
    />
  );
  return (
    <ListRow
      title={title}
      subtitle={formatAmount(payment.amount)}
      leading={<PersonAvatar person={getPerson(fromId === ownParticipant.id ? toId : fromId)} />}
      action={
        isPending ? (
          <Badge tone="warning" icon="clock-outline" label={t("entry.pending")} />
        ) : (
          recordButton
        )
      }
    />
  );
}
