import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../components/buttons/Button";
import { Logo } from "../../components/icons/Logo";
import { Text } from "../../components/text/Text";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useAccountState } from "../../providers/AccountProvider";
import type { SignedOutScreenProps } from "../../routes/signedOutParams";
import { PolicyLinks } from "./PolicyLinks";
import { SignOutNoticeBanner } from "./SignOutNoticeBanner";
import { WelcomeIllustration } from "./WelcomeIllustration";

const LARGE_HEADLINE_STYLE = { fontSize: 34, lineHeight: 38 };

export function WelcomeScreen({ navigation }: SignedOutScreenProps<"Welcome">) {
  const { t } = useTranslation(["account", "common"]);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrowLayout();
  const account = useAccountState();
  const notice = account.status === "signedOut" ? account.notice : null;

  return (
    <View className="flex-1 bg-hero" style={{ paddingTop: insets.top }}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        className="bg-background"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + 4 }}
      >
        <View
          className={`grow rounded-b-[36px] bg-hero px-6 ${isNarrow ? "gap-2 py-4" : "gap-5 pb-9 pt-5"}`}
        >
          <View className="flex-row items-center gap-2.5">
            <Logo size={26} />
            <Text variant="heading" color="on-hero">
              {t("common:appName")}
            </Text>
          </View>
          <WelcomeIllustration />
        </View>
        <View className={`px-6 ${isNarrow ? "gap-1 py-4" : "gap-2.5 pb-8 pt-6"}`}>
          <Text role="heading" variant="title" style={!isNarrow && LARGE_HEADLINE_STYLE}>
            {t("welcome.headline")}
          </Text>
          {!notice && <Text color="text-muted">{t("welcome.tagline")}</Text>}
        </View>
        <View className="gap-3 px-4 pb-1">
          {notice && <SignOutNoticeBanner notice={notice} />}
          <Button
            label={t("welcome.createAccount")}
            onPress={() => navigation.navigate("CreateAccount")}
          />
          <Button
            variant="secondary"
            label={t("welcome.signIn")}
            onPress={() => navigation.navigate("SignIn")}
          />
        </View>
        <PolicyLinks />
      </ScrollView>
    </View>
  );
}
