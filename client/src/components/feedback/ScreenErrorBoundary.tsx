import { useNavigation, useRoute } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAccountState } from "../../providers/AccountProvider";
import { useServices } from "../../providers/ServicesProvider";
import { recordCrash } from "../../services/support/crashLog";
import { Button } from "../buttons/Button";
import { EmptyState } from "./EmptyState";

export function ScreenErrorBoundary(props: PropsWithChildren<{ screenName: string }>) {
  const services = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={(error) => void recordCrash(services, error, props.screenName)}
    >
      {props.children}
    </ErrorBoundary>
  );
}

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation(["common", "settings"]);
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const canReport = useAccountState().status === "signedIn" && route.name !== "ReportBug";

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: "center", padding: 16 }}>
        <EmptyState
          icon="alert-outline"
          tone="danger"
          title={t("states.crashTitle")}
          message={t("states.crashMessage")}
        >
          <Button label={t("actions.retry")} onPress={resetErrorBoundary} />
          {navigation.canGoBack() && (
            <Button
              variant="secondary"
              label={t("actions.back")}
              onPress={() => navigation.goBack()}
            />
          )}
          {canReport && (
            <Button
              variant="link"
              label={t("settings:crashes.report")}
              onPress={() => navigation.navigate("ReportBug")}
            />
          )}
        </EmptyState>
      </ScrollView>
    </View>
  );
}
