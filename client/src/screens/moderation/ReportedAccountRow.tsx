import type { ModeratedAccount } from "@quadmate/common/moderation/moderatedAccount";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "../../components/feedback/Skeleton";
import { ListRow } from "../../components/lists/ListRow";
import { PersonRow } from "../../components/people/PersonRow";
import { joinDetails } from "../../components/text/joinDetails";
import { useNow } from "../../hooks/useNow";
import { formatDuration } from "../../translations/formatDuration";

export function ReportedAccountRow({ account }: { account: ModeratedAccount | null | undefined }) {
  const { t } = useTranslation("moderation");
  const navigation = useNavigation();
  const now = useNow();

  if (account === undefined) {
    return (
      <Skeleton>
        <SkeletonBlock className="h-11 w-3/4 rounded-full" />
      </Skeleton>
    );
  }
  return (
    <View className="-mx-4 -my-3">
      {account === null ? (
        <ListRow icon="account-off-outline" title={t("deletedUser")} />
      ) : (
        <PersonRow
          person={account}
          subtitle={joinDetails(
            account.status === "active"
              ? t("account.joinedAgo", { duration: formatDuration(now - account.createdAt) })
              : t(`account.statuses.${account.status}`),
            t("account.penaltyCount", { count: account.penaltyCount }),
          )}
          onPress={() => navigation.navigate("ModeratedAccount", { userId: account.id })}
        />
      )}
    </View>
  );
}
