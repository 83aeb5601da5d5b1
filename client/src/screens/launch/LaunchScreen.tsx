import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Logo } from "../../components/icons/Logo";
import { useAccountController } from "../../providers/AccountProvider";

/** Continues the native splash screen while the account is read. */
export function LaunchScreen() {
  const { t } = useTranslation();
  return (
    <View
      role="progressbar"
      aria-label={t("states.loading")}
      className="flex-1 items-center justify-center bg-hero"
    >
      <StatusBar style="light" />
      <Logo size={88} />
    </View>
  );
}

export function LaunchFailedScreen({ cause }: { cause: "storage" | "network" }) {
  const { t } = useTranslation();
  const accountController = useAccountController();
  return (
    <View className="flex-1 justify-center bg-background p-4">
      <EmptyState
        icon={cause === "storage" ? "database-alert-outline" : "cloud-off-outline"}
        tone="warning"
        title={t(`launch.${cause}.title`)}
        message={t(`launch.${cause}.message`)}
      >
        <Button label={t("actions.retry")} onPress={() => accountController.start()} />
        {cause === "network" && (
          <Button
            variant="link"
            label={t("signOut.confirm", { ns: "account" })}
            onPress={() => accountController.signOut()}
          />
        )}
      </EmptyState>
    </View>
  );
}
