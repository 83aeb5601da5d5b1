import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "../../components/avatars/Avatar";
import { StatusBanner } from "../../components/feedback/StatusBanner";
import { SuspendedBanner } from "../../components/feedback/SuspendedBanner";
import { Logo } from "../../components/icons/Logo";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { joinDetails } from "../../components/text/joinDetails";
import { Text } from "../../components/text/Text";
import { useCurrentUser, useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { discardTabCapture } from "../../services/support/tabCapture";
import { AccountCard } from "./AccountCard";
import { AppearanceRow } from "./AppearanceRow";
import { HelpCard } from "./HelpCard";
import { PrivacyCard } from "./PrivacyCard";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation("settings");
  const session = useSession();
  const user = useCurrentUser();

  useEffect(() => () => discardTabCapture(session), [session]);

  return (
    <Screen title={t("title")}>
      <StatusBanner offlineMessage={t("offline")} />
      <ScrollContent>
        <SuspendedBanner />
        <ListCard>
          <ListRow
            aria-label={t("editProfile")}
            leading={<Avatar name={user.displayName} photoUrl={user.photoUrl} size={48} />}
            title={user.displayName}
            subtitle={joinDetails(user.course, user.collegeName)}
            onPress={() => navigation.navigate("EditProfile")}
          />
          {user.role === "moderator" && (
            <ListRow
              icon="shield-check-outline"
              title={t("moderation")}
              onPress={() => navigation.navigate("Moderation")}
            />
          )}
        </ListCard>

        <PrivacyCard />

        <ListCard title={t("app.title")}>
          <ListRow
            icon="bell-outline"
            title={t("app.notifications")}
            onPress={() => navigation.navigate("NotificationSettings")}
          />
          <AppearanceRow />
          <ListRow
            icon="laptop"
            title={t("app.pairComputer")}
            onPress={() => navigation.navigate("PairComputer")}
          />
        </ListCard>

        <HelpCard />

        <AccountCard />

        <ListCard title={t("data.title")}>
          <ListRow
            icon="tray-arrow-down"
            title={t("data.export")}
            onPress={() => navigation.navigate("ExportData")}
          />
          <ListRow
            isDestructive
            icon="trash-can-outline"
            title={t("data.delete")}
            onPress={() => navigation.navigate("DeleteData")}
          />
        </ListCard>

        <View className="flex-row items-center justify-center gap-2 py-2">
          <Logo size={16} />
          <Text variant="small" color="text-muted">
            {t("version", { version: session.services.appVersion })}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}
