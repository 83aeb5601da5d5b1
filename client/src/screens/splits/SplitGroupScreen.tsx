import { getMonthStartDate, toMonth, type Month } from "@quadmate/common/budget/months";
import { groupBy } from "@quadmate/common/collections/groupBy";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { EmptyState } from "../../components/feedback/EmptyState";
import { LoadingFallback } from "../../components/feedback/LoadingFallback";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { StatusBanner } from "../../components/feedback/StatusBanner";
import { SuspendedBanner } from "../../components/feedback/SuspendedBanner";
import { Screen } from "../../components/layout/Screen";
import { SectionHeader } from "../../components/layout/SectionHeader";
import { SectionedList, type ListSection } from "../../components/lists/SectionedList";
import { useIsSuspended } from "../../hooks/useIsSuspended";
import { useToday } from "../../hooks/useNow";
import { useLocale } from "../../providers/LocaleProvider";
import type { ScreenProps } from "../../routes/routeParams";
import type { ListedEntry } from "../../services/splits/mergePendingChanges";
import { EntryRow } from "./entries/EntryRow";
import { GroupHero } from "./GroupHero";
import { GroupLoader } from "./GroupLoader";
import { useGroup } from "./GroupProvider";
import { SuggestedPayments } from "./SuggestedPayments";
import { useGroupEntries } from "./useGroupEntries";
import { useHasRoomForIcons } from "./useHasRoomForIcons";

const MAX_SUGGESTION_COUNT = 4;

export function SplitGroupScreen({ route }: ScreenProps<"SplitGroup">) {
  return (
    <GroupLoader groupId={route.params.groupId}>
      <GroupOverview />
    </GroupLoader>
  );
}

function listMonthSections(entries: ListedEntry[]): ListSection<ListedEntry>[] {
  return [...groupBy(entries, ({ entry }) => toMonth(entry.date))].map(([month, items]) => ({
    key: month,
    header: <MonthHeader month={month} />,
    items,
  }));
}

function GroupOverview() {
  const { t } = useTranslation("splits");
  const navigation = useNavigation();
  const isSuspended = useIsSuspended();
  const { group, people } = useGroup();
  const { entries, query } = useGroupEntries();
  const hasIcons = useHasRoomForIcons(entries.map(({ entry }) => entry.amount));
  const groupId = group.id;
  const isEmpty = query.items !== undefined && entries.length === 0;

  return (
    <Screen
      title={group.name}
      actions={
        <IconButton
          icon="cog-outline"
          label={t("group.settings")}
          onPress={() => navigation.navigate("SplitGroupSettings", { groupId })}
        />
      }
      footer={
        isSuspended ? (
          <SuspendedBanner />
        ) : (
          <Button
            variant={people.length > 1 ? "primary" : "secondary"}
            icon="plus"
            label={t("bill.add")}
            onPress={() => navigation.navigate("BillForm", { groupId })}
          />
        )
      }
    >
      <StatusBanner offlineMessage={t("offlineMessage")} />
      <SectionedList
        sections={listMonthSections(entries)}
        renderItem={(listedEntry) => <EntryRow {...listedEntry} hasIcon={hasIcons} />}
        header={
          isEmpty ? (
            <GroupEmptyState />
          ) : (
            <View className="gap-3">
              <GroupHero />
              <SuggestedPayments
                maxCount={MAX_SUGGESTION_COUNT}
                action={{
                  label: t("group.allBalances"),
                  onPress: () => navigation.navigate("SplitBalances", { groupId }),
                }}
              />
            </View>
          )
        }
        footer={
          <View className="pt-3">
            {query.isLoading && (
              <LoadingFallback query={query}>
                <ListSkeleton rowCount={3} />
              </LoadingFallback>
            )}
            {query.hasMore && (
              <Button variant="link" label={t("group.showEarlier")} onPress={query.loadMore} />
            )}
          </View>
        }
      />
    </Screen>
  );
}

function MonthHeader({ month }: { month: Month }) {
  const { formatDate } = useLocale();
  const isThisYear = useToday().slice(0, 4) === month.slice(0, 4);
  const title = formatDate(getMonthStartDate(month), isThisYear ? "month" : "monthWithYear");
  return <SectionHeader title={title} />;
}

function GroupEmptyState() {
  const { t } = useTranslation("splits");
  const navigation = useNavigation();
  const isSuspended = useIsSuspended();
  const { group, people } = useGroup();

  if (people.length > 1) {
    return (
      <View className="gap-3">
        <GroupHero />
        <EmptyState
          icon="receipt-text-outline"
          title={t("group.emptyTitle")}
          message={t("group.emptyMessage")}
        />
      </View>
    );
  }
  return (
    <EmptyState
      icon="account-plus-outline"
      title={t("group.aloneTitle")}
      message={t("group.aloneMessage")}
    >
      <Button
        label={t("settings.addPeople")}
        isDisabled={isSuspended}
        onPress={() => navigation.navigate("AddSplitPeople", { groupId: group.id })}
      />
    </EmptyState>
  );
}
