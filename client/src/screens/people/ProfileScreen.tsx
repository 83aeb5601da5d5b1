import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ErrorState } from "../../components/feedback/ErrorState";
import { SuspendedBanner } from "../../components/feedback/SuspendedBanner";
import { Icon, type IconName } from "../../components/icons/Icon";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { ProfileHero } from "../../components/people/ProfileHero";
import { ProfileSkeleton } from "../../components/people/ProfileSkeleton";
import { Text } from "../../components/text/Text";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useOpenDirectChat } from "../../hooks/useOpenDirectChat";
import { useProfileRefresh } from "../../hooks/useProfileRefresh";
import { useProfile, type DisplayedProfile } from "../../hooks/useProfiles";
import { useSafetyActions } from "../../hooks/useSafetyActions";
import { useCurrentUser, useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { HiddenProfile } from "./HiddenProfile";

export function ProfileScreen({ navigation, route }: ScreenProps<"Profile">) {
  const { userId } = route.params;
  const { t } = useTranslation("people");
  const profile = useProfile(userId);
  const [openChat, isOpeningChat] = useAsyncAction(useOpenDirectChat());
  const isOwn = userId === useSession().userId;
  const { error, retry } = useProfileRefresh(userId);

  const mainButton = isOwn ? (
    <Button
      icon="pencil-outline"
      label={t("editProfile.title")}
      onPress={() => navigation.navigate("EditProfile")}
    />
  ) : (
    <Button
      icon="chat-outline"
      label={t("profile.message")}
      isLoading={isOpeningChat}
      onPress={() => openChat(userId)}
    />
  );

  return (
    <Screen title={t("profile.title")} footer={profile.status === "available" && mainButton}>
      <ScrollContent>
        <SuspendedBanner />
        {profile.status === "available" && <AvailableProfile userId={userId} profile={profile} />}
        {profile.status === "hidden" && <HiddenProfile userId={userId} />}
        {profile.status === "loading" &&
          (error ? <ErrorState error={error} onRetry={retry} /> : <ProfileSkeleton />)}
        {profile.status === "deleted" && (
          <EmptyState
            icon="account-off-outline"
            tone="neutral"
            title={t("profile.deleted.title")}
            message={t("profile.deleted.message")}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function AvailableProfile({ userId, profile }: { userId: string; profile: DisplayedProfile }) {
  const { t } = useTranslation("people");
  const currentUser = useCurrentUser();
  const { createSafetyMenuItems } = useSafetyActions();

  if (userId === currentUser.id) {
    return (
      <ProfileHero person={profile}>
        <HeroBadge icon="eye-outline" label={t("profile.you")} />
      </ProfileHero>
    );
  }

  const safetyItems = createSafetyMenuItems(
    { type: "user", userId },
    { id: userId, displayName: profile.displayName },
  );
  return (
    <>
      <ProfileHero person={profile}>
        {profile.collegeId === currentUser.collegeId && (
          <HeroBadge icon="school-outline" label={t("profile.sameCollege")} />
        )}
      </ProfileHero>
      <ListCard>
        {safetyItems.map(({ label, icon, onPress }) => (
          <ListRow
            key={label}
            isDestructive
            title={label}
            icon={icon}
            trailing={null}
            onPress={onPress}
          />
        ))}
      </ListCard>
    </>
  );
}

function HeroBadge({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View className="flex-row items-center gap-1.5 rounded-full bg-white/15 px-3 py-1.5">
      <Icon name={icon} size={16} color="on-hero" />
      <Text variant="caption" bold color="on-hero">
        {label}
      </Text>
    </View>
  );
}
