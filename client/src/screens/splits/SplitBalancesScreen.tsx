import { getBalance } from "@quadmate/common/splits/splitGroup";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { StatusBanner } from "../../components/feedback/StatusBanner";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { Text } from "../../components/text/Text";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useServices } from "../../providers/ServicesProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { BalanceLabel } from "./BalanceLabel";
import { getBalancePosition } from "./balancePosition";
import { GroupLoader } from "./GroupLoader";
import { useGroup, type GroupPerson } from "./GroupProvider";
import { PersonAvatar } from "./PersonAvatar";
import { SuggestedPayments } from "./SuggestedPayments";
import { useBalancesText } from "./useBalancesText";
import { useHasRoomForIcons } from "./useHasRoomForIcons";

export function SplitBalancesScreen({ route }: ScreenProps<"SplitBalances">) {
  return (
    <GroupLoader groupId={route.params.groupId}>
      <GroupBalances />
    </GroupLoader>
  );
}

function GroupBalances() {
  const { t } = useTranslation("splits");
  const navigation = useNavigation();
  const { group, ownParticipant, people } = useGroup();
  const { shareText } = useServices();
  const message = useBalancesText();
  const [shareBalances] = useAsyncAction(() => shareText(message));
  const hasAvatars = useHasRoomForIcons(Object.values(group.balances).map(Math.abs));
  const otherPerson = people.find((person) => !person.isCurrentUser);

  return (
    <Screen
      title={t("balances.title")}
      footer={
        <Button icon="share-variant-outline" label={t("balances.share")} onPress={shareBalances} />
      }
    >
      <StatusBanner offlineMessage={t("offlineMessage")} />
      <ScrollContent>
        <ListCard>
          {people.map((person) => (
            <BalanceRow key={person.id} person={person} hasAvatar={hasAvatars} />
          ))}
        </ListCard>
        <SuggestedPayments />
        {otherPerson && (
          <ListCard>
            <ListRow
              icon="swap-horizontal"
              title={t("payment.title")}
              onPress={() =>
                navigation.navigate("SettlementForm", {
                  groupId: group.id,
                  fromId: ownParticipant.id,
                  toId: otherPerson.id,
                })
              }
            />
          </ListCard>
        )}
      </ScrollContent>
    </Screen>
  );
}

function BalanceRow({ person, hasAvatar }: { person: GroupPerson; hasAvatar: boolean }) {
  const { t } = useTranslation("splits");
  const { group } = useGroup();
  const balance = getBalance(group, person.id);
  const position = getBalancePosition(balance);
  const largestBalance = Math.max(...Object.values(group.balances).map(Math.abs));

  return (
    <View accessible className="gap-2.5 px-4 py-3">
      <View className="flex-row items-center gap-3">
        {hasAvatar && <PersonAvatar person={person} />}
        <View className="flex-1">
          <Text bold>{person.isCurrentUser ? person.shortName : person.fullName}</Text>
          {person.isGuest && (
            <Text variant="small" color="text-muted">
              {t("guest")}
            </Text>
          )}
        </View>
        <BalanceLabel
          caption={t(person.isCurrentUser ? `groups.${position}` : `balances.${position}`)}
          balance={balance}
          currency={group.currency}
        />
      </View>
      {balance !== 0 && (
        <View className="h-1.5 rounded-full bg-surface-muted">
          <View
            className={`h-1.5 min-w-1.5 rounded-full ${balance > 0 ? "bg-success" : "bg-danger"}`}
            style={{ width: `${(100 * Math.abs(balance)) / largestBalance}%` }}
          />
        </View>
      )}
    </View>
  );
}
