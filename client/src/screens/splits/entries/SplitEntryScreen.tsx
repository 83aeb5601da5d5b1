import type { Bill, Settlement, SplitEntry } from "@quadmate/common/splits/splitEntry";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { DeleteButton } from "../../../components/buttons/DeleteButton";
import { Banner } from "../../../components/feedback/Banner";
import { HeroCard } from "../../../components/layout/Card";
import { Screen } from "../../../components/layout/Screen";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { SectionHeader } from "../../../components/layout/SectionHeader";
import { ListCard } from "../../../components/lists/ListCard";
import { joinDetails } from "../../../components/text/joinDetails";
import { Text } from "../../../components/text/Text";
import { useIsSuspended } from "../../../hooks/useIsSuspended";
import { useDialogs } from "../../../providers/DialogProvider";
import { useLocale } from "../../../providers/LocaleProvider";
import { useSession } from "../../../providers/SessionProvider";
import type { ScreenProps } from "../../../routes/routeParams";
import type { ListedEntry } from "../../../services/splits/mergePendingChanges";
import { getFailureMessage } from "../../../translations/getErrorMessage";
import { HeroAmount } from "../../money/HeroAmount";
import { EntryPersonRow } from "../EntryPersonRow";
import { GroupLoader } from "../GroupLoader";
import { useGroup } from "../GroupProvider";
import { useEntryChanges } from "../useEntryChanges";
import { usePaymentText } from "../usePaymentText";
import { EntryIcon } from "./EntryIcon";
import { EntryLoader } from "./EntryLoader";
import { getPendingStatus } from "./pendingStatus";

export function SplitEntryScreen({ route }: ScreenProps<"SplitEntry">) {
  return (
    <GroupLoader groupId={route.params.groupId}>
      <EntryLoader
        entryId={route.params.entryId}
        renderEntry={(listedEntry) => <EntryDetails {...listedEntry} />}
      />
    </GroupLoader>
  );
}

function EntryDetails({ entry, pendingItem }: ListedEntry) {
  const { t } = useTranslation("splits");
  const creator = useGroup().getPerson(entry.creatorId);
  const failure = pendingItem?.failure;
  const canChange = creator.isCurrentUser && pendingItem?.payload.action !== "deleteEntry";
  const editButton = canChange && entry.kind === "bill" && <EditButton billId={entry.id} />;

  return (
    <Screen
      title={t(`entry.titles.${entry.kind}`)}
      actions={canChange && !failure && <DeleteEntryButton entry={entry} />}
      footer={editButton}
    >
      <ScrollContent>
        {pendingItem && (
          <Banner
            {...getPendingStatus(pendingItem)}
            title={getPendingStatus(pendingItem).label}
            message={failure ? getFailureMessage(failure) : t("entry.pendingMessage")}
          />
        )}
        {failure && <FailureActions itemId={pendingItem.id} />}
        <EntryHero entry={entry} />
        {entry.kind === "bill" ? (
          <BillShares bill={entry} />
        ) : (
          <SettlementParties settlement={entry} />
        )}
        <Text variant="small" color="text-muted" className="px-4 text-center">
          {t(creator.isCurrentUser ? "entry.addedByYou" : "entry.addedByOther", {
            name: creator.fullName,
          })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

function EntryHero({ entry }: { entry: SplitEntry }) {
  const { t } = useTranslation("splits");
  const { formatDate } = useLocale();
  const { group, getPerson, formatAmount } = useGroup();
  const getPaymentText = usePaymentText();
  const payer = entry.kind === "bill" && getPerson(entry.payerId);

  return (
    <HeroCard className="items-center gap-1 py-6">
      <EntryIcon entry={entry} size={52} />
      <Text role="heading" variant="heading" color="on-hero" className="pt-2 text-center">
        {entry.kind === "bill" ? entry.title : getPaymentText(entry, "made")}
      </Text>
      <HeroAmount text={formatAmount(entry.amount)} />
      <Text variant="small" color="on-hero-muted" className="text-center">
        {joinDetails(
          payer &&
            t(payer.isCurrentUser ? "bill.paidByYou" : "bill.paidByOther", {
              name: payer.shortName,
            }),
          formatDate(entry.date, "shortWithYear"),
          group.name,
        )}
      </Text>
    </HeroCard>
  );
}

function BillShares({ bill }: { bill: Bill }) {
  const { t } = useTranslation("splits");
  const { getPerson, formatAmount } = useGroup();
  return (
    <>
      <SectionHeader title={t(`entry.splitMethods.${bill.split.method}`)} />
      <ListCard>
        {bill.shares.map(({ participantId, amount }) => (
          <EntryPersonRow
            key={participantId}
            person={getPerson(participantId)}
            trailing={<Text bold>{formatAmount(amount)}</Text>}
          />
        ))}
      </ListCard>
    </>
  );
}

function SettlementParties({ settlement }: { settlement: Settlement }) {
  const { t } = useTranslation("splits");
  const { getPerson } = useGroup();
  return (
    <ListCard>
      <EntryPersonRow person={getPerson(settlement.fromId)} value={t("payment.paid")} />
      <EntryPersonRow person={getPerson(settlement.toId)} value={t("payment.received")} />
    </ListCard>
  );
}

function EditButton({ billId }: { billId: string }) {
  const { t } = useTranslation("splits");
  const navigation = useNavigation();
  const { group } = useGroup();
  return (
    <Button
      icon="pencil-outline"
      label={t("bill.edit")}
      isDisabled={useIsSuspended()}
      onPress={() => navigation.navigate("BillForm", { groupId: group.id, billId })}
    />
  );
}

function DeleteEntryButton({ entry }: { entry: SplitEntry }) {
  const { t } = useTranslation("splits");
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const { submitChange } = useEntryChanges();
  const label = t(`entry.delete.${entry.kind}`);

  async function deleteEntry() {
    const isConfirmed = await confirmAction({
      title: t(`entry.deleteTitle.${entry.kind}`),
      message: t("entry.deleteMessage"),
      confirmLabel: label,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    submitChange({ action: "deleteEntry", entry });
    navigation.goBack();
  }

  return <DeleteButton label={label} onPress={deleteEntry} />;
}

function FailureActions({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useSession();

  function discardChange() {
    navigation.goBack();
    void outbox.discardItem(itemId);
  }

  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        isCompact
        className="flex-1"
        label={t("actions.retry")}
        onPress={() => outbox.retryItem(itemId)}
      />
      <Button
        variant="danger"
        isCompact
        className="flex-1"
        label={t("actions.discard")}
        onPress={discardChange}
      />
    </View>
  );
}
