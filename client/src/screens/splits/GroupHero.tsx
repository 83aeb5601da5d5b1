import { getBalance } from "@quadmate/common/splits/splitGroup";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "../../components/icons/Icon";
import { HeroCard } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { HeroAmount } from "../money/HeroAmount";
import { getBalancePosition, POSITION_COLORS } from "./balancePosition";
import { useGroup } from "./GroupProvider";
import { PersonAvatar } from "./PersonAvatar";
import { useEntryChanges } from "./useEntryChanges";

const MAX_AVATAR_COUNT = 4;

export function GroupHero() {
  const { t } = useTranslation("splits");
  const navigation = useNavigation();
  const { group, ownParticipant, formatAmount } = useGroup();
  const { queuedChanges } = useEntryChanges();
  const balance = getBalance(group, ownParticipant.id);
  const position = getBalancePosition(balance);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("SplitBalances", { groupId: group.id })}
      className="active:opacity-80"
    >
      <HeroCard className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <View className="max-w-full">
            <Text variant="small" color="on-hero-muted">
              {t(balance === 0 ? "group.yourBalance" : `position.${position}`)}
            </Text>
            <HeroAmount
              text={balance === 0 ? t("position.settled") : formatAmount(Math.abs(balance))}
              color={POSITION_COLORS[position].hero}
            />
          </View>
          <AvatarStack />
        </View>
        {queuedChanges.length > 0 && (
          <View className="flex-row items-center gap-1.5">
            <Icon name="clock-outline" size={16} color="hero-warning" />
            <Text variant="small" color="hero-warning" className="shrink">
              {t("group.pendingCount", { count: queuedChanges.length })}
            </Text>
          </View>
        )}
      </HeroCard>
    </Pressable>
  );
}

function AvatarStack() {
  const { people } = useGroup();
  const shownCount = people.length > MAX_AVATAR_COUNT ? MAX_AVATAR_COUNT - 1 : people.length;

  return (
    <View aria-hidden className="flex-row pl-2">
      {people.slice(0, shownCount).map((person) => (
        <View key={person.id} className="-ml-2 rounded-full border-2 border-hero">
          <PersonAvatar person={person} size={36} />
        </View>
      ))}
      {people.length > shownCount && (
        <View className="-ml-2 size-10 items-center justify-center rounded-full border-2 border-hero bg-surface-raised">
          <Text variant="caption" bold allowFontScaling={false}>
            +{people.length - shownCount}
          </Text>
        </View>
      )}
    </View>
  );
}
