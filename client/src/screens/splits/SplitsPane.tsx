import {
  getUserBalance,
  listCurrentParticipants,
  type SplitGroup,
} from "@quadmate/common/splits/splitGroup";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { FloatingButton } from "../../components/buttons/FloatingButton";
import { EmptyState } from "../../components/feedback/EmptyState";
import { LoadingFallback } from "../../components/feedback/LoadingFallback";
import { SuspendedBanner } from "../../components/feedback/SuspendedBanner";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { SectionHeader } from "../../components/layout/SectionHeader";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { joinDetails } from "../../components/text/joinDetails";
import { useIsSuspended } from "../../hooks/useIsSuspended";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useOutboxItems } from "../../hooks/useOutboxItems";
import { useSession } from "../../providers/SessionProvider";
import { entryChangeHandler } from "../../services/splits/splitOutboxHandlers";
import { createSplitGroupsQuery } from "../../services/splits/splitQueries";
import { SummarySkeleton } from "../money/SummarySkeleton";
import { BalanceLabel } from "./BalanceLabel";
import { getBalancePosition } from "./balancePosition";
import { GroupIcon } from "./groups/GroupIcon";
import { OverallBalance } from "./OverallBalance";

export function SplitsPane() {
  const { t } = useTranslation("splits");
  const navigation = useNavigation();
  const isSuspended = useIsSuspended();
  const query = useLiveQuery(createSplitGroupsQuery(useSession()), useIsFocused());
  const groups = query.data;
  const createAction = {
    label: t("groups.new"),
    onPress: () => navigation.navigate("SplitGroupForm"),
  };
  const joinAction = {
    label: t("groups.join"),
    onPress: () => navigation.navigate("JoinSplitGroup"),
  };

  if (!groups) {
    return (
      <ScrollContent>
        <LoadingFallback query={query}>
          <SummarySkeleton />
        </LoadingFallback>
      </ScrollContent>
    );
  }

  const hasFloatingButton = groups.length > 0 && !isSuspended;
  return (
    <>
      <ScrollContent hasFloatingButton={hasFloatingButton}>
        <SuspendedBanner />
        {groups.length === 0 ? (
          <EmptyState
            icon="account-group-outline"
            title={t("groups.emptyTitle")}
            message={t("groups.emptyMessage")}
          >
            <Button {...createAction} icon="plus" isDisabled={isSuspended} />
            <Button {...joinAction} variant="secondary" isDisabled={isSuspended} />
          </EmptyState>
        ) : (
          <>
            <OverallBalance groups={groups} />
            <SectionHeader
              title={t("groups.title")}
              action={isSuspended ? undefined : joinAction}
            />
            <ListCard>
              {groups.map((group) => (
                <GroupRow key={group.id} group={group} />
              ))}
            </ListCard>
          </>
        )}
      </ScrollContent>
      {hasFloatingButton && <FloatingButton {...createAction} />}
    </>
  );
}

function GroupRow({ group }: { group: SplitGroup }) {
  const { t } = useTranslation("splits");
  const navigation = useNavigation();
  const pendingItems = useOutboxItems(entryChangeHandler, group.id);
  const hasFailure = pendingItems.some(({ failure }) => failure);
  const balance = getUserBalance(group, useSession().userId);

  return (
    <ListRow
      title={group.name}
      subtitle={joinDetails(
        t("peopleCount", { count: listCurrentParticipants(group).length }),
        pendingItems.length > 0 && t(hasFailure ? "groups.hasFailure" : "entry.pending"),
      )}
      leading={<GroupIcon groupName={group.name} />}
      trailing={
        <BalanceLabel
          caption={t(`groups.${getBalancePosition(balance)}`)}
          balance={balance}
          currency={group.currency}
        />
      }
      onPress={() => navigation.navigate("SplitGroup", { groupId: group.id })}
    />
  );
}
